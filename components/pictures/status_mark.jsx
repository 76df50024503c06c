import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faMountain } from '@fortawesome/free-solid-svg-icons/faMountain';
import { View } from 'react-native';
import { useWording } from '../../state/use_wording';
import { Icon } from '../controls/icon';

export function StatusMark({ climbed, ...rest }) {
  const { t } = useWording();
  if (!climbed) return <Icon shape={faMountain} size={24} colour="rock" />;
  return (
    <View role="img" aria-label={t('peak.climbed')} {...rest}>
      <Icon shape={faCircleCheck} size={24} colour="green" />
    </View>
  );
}

import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../state/use_wording';
import { Icon } from '../controls/icon';
import { AppText } from '../controls/app_text';

export function ClimbedMark() {
  const { t } = useWording();
  return (
    <View style={styles.mark}>
      <Icon shape={faCircleCheck} size={24} colour="green" />
      <AppText kind="strong" colour="greenInk">
        {t('peak.climbed')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});

import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useLogClimb } from '../../state/diary_hooks';
import { useWording } from '../../state/use_wording';
import { Button } from './button';

export function LogButton({ peakId }) {
  const { t } = useWording();
  const logClimb = useLogClimb();
  return <Button testID="log-climb" label={t('climb.log')} icon={faPlus} onPress={() => logClimb(peakId)} />;
}

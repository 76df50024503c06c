import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { openDirections } from '../../device/directions';
import { showToast } from '../../state/overlays';
import { useWording } from '../../state/use_wording';
import { Button } from './button';

/** Hands a peak or a place to the phone's maps app. */
export function DirectionsButton({ to, ...rest }) {
  const { t, localText } = useWording();
  const open = () => openDirections(to, localText(to, 'name')).catch(() => showToast(t('peak.no_maps_app')));
  return <Button kind="outline" icon={faDiamondTurnRight} onPress={open} {...rest} />;
}

import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../components/controls/button';
import { useWording } from '../state/use_wording';

// The navigator's own arrow has an English name, and is a picture that a browser cannot fetch with no connection.
function BackArrow() {
  const { t } = useWording();
  return <IconButton testID="back" label={t('common.back')} icon={faChevronLeft} onPress={useNavigation().goBack} />;
}

export const backArrow = () => <BackArrow />;

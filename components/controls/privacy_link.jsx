import { Linking } from 'react-native';
import { apiAddress } from '../../device/api_address';
import { showToast } from '../../state/overlays';
import { useWording } from '../../state/use_wording';
import { Button } from './button';

export function PrivacyLink({ testID }) {
  const { t, language } = useWording();
  const open = () =>
    Linking.openURL(`${apiAddress}/privacy?language=${language}`).catch(() => showToast(t('about.no_browser')));
  return <Button testID={testID} role="link" kind="link" label={t('about.privacy')} onPress={open} />;
}

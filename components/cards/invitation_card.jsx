import { useNavigation } from '@react-navigation/native';
import { useWording } from '../../state/use_wording';
import { EmptyCard } from './empty_card';

export function InvitationCard() {
  const { t } = useWording();
  const navigation = useNavigation();
  const action = { label: t('sign_in.title'), testID: 'sign-in', onPress: () => navigation.navigate('SignIn') };
  return <EmptyCard text={t('sign_in.invitation')} action={action} />;
}

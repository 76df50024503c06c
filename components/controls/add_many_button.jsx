import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { useNavigation } from '@react-navigation/native';
import { useWording } from '../../state/use_wording';
import { Button } from './button';

export function AddManyButton() {
  const { t } = useWording();
  const navigation = useNavigation();
  const open = () => navigation.navigate('AddMany');
  return <Button testID="add-many" kind="outline" label={t('many.title')} icon={faListCheck} onPress={open} />;
}

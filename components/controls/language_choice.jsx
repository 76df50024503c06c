import { changeSetting } from '../../state/settings';
import { useWording } from '../../state/use_wording';
import { ChipChoice } from './chip';

// Each language goes by its own name, so that it can be found from the other.
const OPTIONS = [
  { value: 'en', label: 'English', testID: 'language-en' },
  { value: 'bg', label: 'Български', testID: 'language-bg' },
];

export function LanguageChoice({ style }) {
  const { t, language } = useWording();
  const choose = (value) => changeSetting('language', value);
  return (
    <ChipChoice label={t('settings.language')} options={OPTIONS} value={language} onChoose={choose} style={style} />
  );
}

import { isGuess } from '../../rules/search.js';
import { useWording } from '../../state/use_wording';
import { AppText } from './app_text';

/** Goes over the peaks found for `query`, and says so when they are only guesses. */
export function GuessNote({ query, style }) {
  const { t } = useWording();
  if (!isGuess(query)) return null;
  return (
    <AppText testID="peak-guesses" aria-live="polite" kind="smallStrong" colour="amberInk" style={style}>
      {t('peaks.guesses')}
    </AppText>
  );
}

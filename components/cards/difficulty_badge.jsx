import { StyleSheet } from 'react-native';
import { DIFFICULTIES } from '../../rules/catalogue.js';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { difficultyColours } from '../theme';

export function DifficultyBadge({ difficulty }) {
  const { t } = useWording();
  return (
    <AppText kind="tinyStrong" style={styles[difficulty]}>
      {t(`difficulty.${difficulty}`)}
    </AppText>
  );
}

const pill = { flexShrink: 1, borderRadius: 12, overflow: 'hidden', paddingHorizontal: 9, paddingVertical: 3 };
const tinted = ({ fill, ink }) => ({ ...pill, backgroundColor: fill, color: ink });

const styles = StyleSheet.create(
  Object.fromEntries(DIFFICULTIES.map((difficulty) => [difficulty, tinted(difficultyColours[difficulty])])),
);

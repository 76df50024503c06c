import { StyleSheet, View } from 'react-native';
import { useWording } from '../../state/use_wording';
import { Words } from '../controls/words';
import { difficultyColours } from '../theme';

export function DifficultyBadge({ difficulty }) {
  const { t } = useWording();
  const { fill, ink } = difficultyColours[difficulty];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Words kind="tinyStrong" style={{ color: ink }}>
        {t(`difficulty.${difficulty}`)}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, borderRadius: 12, paddingHorizontal: 9, paddingVertical: 3 },
});

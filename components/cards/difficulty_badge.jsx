import { StyleSheet, View } from 'react-native';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { difficultyColours } from '../theme';

export function DifficultyBadge({ difficulty }) {
  const { t } = useWording();
  const { fill, ink } = difficultyColours[difficulty];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <AppText kind="tinyStrong" style={{ color: ink }}>
        {t(`difficulty.${difficulty}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, borderRadius: 12, paddingHorizontal: 9, paddingVertical: 3 },
});

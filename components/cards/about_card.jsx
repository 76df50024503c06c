import { StyleSheet, View } from 'react-native';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { surfaces } from '../theme';

const ABOUT = ['independent', 'stores', 'estimates', 'peak_credit', 'map_credit', 'art_credit'];

export function AboutCard() {
  const { t } = useWording();
  return (
    <View style={styles.card}>
      {ABOUT.map((topic) => (
        <AppText
          key={topic}
          {...(topic.endsWith('credit') ? { kind: 'small', colour: 'muted' } : { kind: 'paragraph' })}
        >
          {t(`about.${topic}`)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.tile, gap: 10 },
});

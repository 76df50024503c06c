import { StyleSheet, View } from 'react-native';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { PrivacyLink } from '../controls/privacy_link';
import { surfaces } from '../theme';

const STATEMENTS = ['independent', 'estimates', 'stores'];
const CREDITS = ['peak_credit', 'map_credit', 'art_credit'];

export function AboutCard() {
  const { t } = useWording();
  return (
    <View style={styles.card}>
      {STATEMENTS.map((topic) => (
        <AppText key={topic} kind="paragraph">
          {t(`about.${topic}`)}
        </AppText>
      ))}
      <PrivacyLink testID="about-privacy" />
      {CREDITS.map((topic) => (
        <AppText key={topic} kind="small" colour="muted">
          {t(`about.${topic}`)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.tile, gap: 10 },
});

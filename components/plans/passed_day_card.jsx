import { StyleSheet, View } from 'react-native';
import { capitalised, dayName } from '../../state/core/plan_wording.js';
import { openSheet, showToast } from '../../state/overlays';
import { useChangePlans } from '../../state/plan_hooks';
import { useDiaryIsPartial } from '../../state/diary_hooks';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { Button } from '../controls/button';
import { ButtonRow } from '../controls/button_row';
import { colours, surfaces } from '../theme';

/** Asks what became of an outing whose day has passed. In the plan's list, which names its peaks, it is `bare`. */
export function PassedDayCard({ outing: { day, peaks }, today, bare }) {
  const wording = useWording();
  const { t, fullName } = wording;
  const changePlans = useChangePlans();
  // The climbs that answer the question may be among those that have not arrived.
  if (useDiaryIsPartial()) return null;

  async function keep() {
    const ids = peaks.map(({ id }) => id);
    if (await changePlans((diary) => diary.planPeaks(ids, null))) showToast(t('plans.kept'));
  }

  return (
    <View testID="passed-day" style={styles.card}>
      <AppText kind="strong">{t('plans.did_you_go')}</AppText>
      {!bare && (
        <AppText kind="small">
          {`${capitalised(dayName(day, today, wording))}: ${peaks.map(fullName).join(', ')}`}
        </AppText>
      )}
      <ButtonRow>
        <Button
          testID="log-outing"
          label={t('plans.log', { count: peaks.length })}
          onPress={() => openSheet('outing', { day })}
        />
        <Button testID="keep-outing" kind="outline" label={t('plans.keep')} onPress={keep} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.row, gap: 8, padding: 10, backgroundColor: colours.sky },
});

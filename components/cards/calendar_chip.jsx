import { StyleSheet, View } from 'react-native';
import { precisionOf } from '../../rules/climb_date.js';
import { dayParts } from '../../rules/days.js';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { colours, surfaces } from '../theme';

function facesOf(climb, { t, shortMonth }) {
  const { year, month, date } = dayParts(climb.climbed_on);
  const precision = precisionOf(climb);
  if (precision === 'day') return { head: shortMonth(month), body: date, year };
  if (precision === 'month') return { head: shortMonth(month), body: year, isWide: true };
  return precision === 'year'
    ? { head: t('diary.chip_year'), body: year, isWide: true }
    : { head: t('diary.chip_date'), body: '?' };
}

/** As much of a climb's date as is known. `underYear`: a heading above gives the year. */
export function CalendarChip({ climb, underYear }) {
  const wording = useWording();
  const { head, body, year, isWide } = facesOf(climb, wording);
  const foot = !underYear && year;
  return (
    <View role="img" aria-label={wording.climbDate(climb)} style={styles.chip}>
      <AppText kind="tinyStrong" colour="white" centred style={styles.head}>
        {head}
      </AppText>
      <AppText kind={isWide ? 'smallStrong' : 'name'} centred style={isWide ? styles.wide : !foot && styles.alone}>
        {body}
      </AppText>
      {foot && (
        <AppText kind="tiny" colour="muted" centred>
          {foot}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { ...surfaces.row, borderRadius: 6, minWidth: 50 },
  head: { backgroundColor: colours.navy, paddingHorizontal: 4, paddingVertical: 1 },
  alone: { paddingVertical: 2 },
  wide: { paddingHorizontal: 2, paddingVertical: 4.5 },
});

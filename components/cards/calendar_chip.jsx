import { StyleSheet, View } from 'react-native';
import { dayParts } from '../../rules/days.js';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { colours, surfaces } from '../theme';

export function CalendarChip({ day, withYear }) {
  const { shortMonth } = useWording();
  const { year, month, date } = dayParts(day);
  return (
    <View style={styles.chip}>
      <AppText kind="tinyStrong" colour="white" centred style={styles.head}>
        {shortMonth(month)}
      </AppText>
      <AppText kind="name" centred style={!withYear && styles.alone}>
        {date}
      </AppText>
      {withYear && (
        <AppText kind="tiny" colour="muted" centred>
          {year}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { ...surfaces.row, borderRadius: 6, minWidth: 48 },
  head: { backgroundColor: colours.navy, paddingHorizontal: 4, paddingVertical: 1 },
  alone: { paddingVertical: 2 },
});

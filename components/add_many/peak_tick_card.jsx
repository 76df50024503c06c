import { StyleSheet, View } from 'react-native';
import { mountainOf } from '../../rules/catalogue.js';
import { reviewTicks } from '../../rules/climb_list/review.js';
import { useFormState } from '../../state/add_many_hooks';
import { useDiary } from '../../state/diary_hooks';
import { openSheet } from '../../state/overlays';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { Tappable } from '../controls/tappable';
import { useTextWidth } from '../hooks/use_text_width';
import { CARD_NAME_SCALE, colours, surfaces } from '../theme';
import { TickSheet } from './row_sheet';
import { TickBox } from './tick_box';

function DateButton({ form, peak, tick, today }) {
  const { t, climbDate, fullName } = useWording();
  const [{ climb, problem }] = reviewTicks({ [peak.id]: tick }, today);
  const label = problem
    ? t('many.correct')
    : climb.date_precision === 'unknown'
      ? t('many.add_date')
      : climbDate(climb);
  const maxWidth = useTextWidth(96);
  const open = () => openSheet('content', { Content: TickSheet, form, peakId: peak.id });
  return (
    <Tappable
      testID={`many-date-${peak.id}`}
      aria-label={`${fullName(peak)}: ${label}`}
      onPress={open}
      style={[styles.date, { maxWidth }]}
    >
      <AppText kind="smallStrong" colour={problem ? 'darkRed' : 'navy'} style={styles.dateLabel}>
        {label}
      </AppText>
    </Tappable>
  );
}

/** One of the 39. A tick makes it a climb, whose date and notes may be added. */
export function PeakTickCard({ form, peak, isListed, today }) {
  const { t, localText, metres, language } = useWording();
  const tick = useFormState(form, ({ ticks }) => ticks[peak.id]);
  const isClimbed = useDiary(({ climbed }) => climbed.has(peak.id));
  const flexBasis = useTextWidth(180);
  const facts = [mountainOf(peak, language), metres(peak.elevation_m)].filter(Boolean).join(' · ');
  return (
    <View style={[styles.card, tick && styles.ticked]}>
      <Tappable
        testID={`many-peak-${peak.id}`}
        role="checkbox"
        aria-checked={Boolean(tick)}
        onPress={() => form.togglePeak(peak.id)}
        style={[styles.peak, { flexBasis }]}
      >
        <TickBox isTicked={Boolean(tick)} />
        <View style={styles.lines}>
          <AppText kind="name" maxScale={CARD_NAME_SCALE}>
            {localText(peak, 'name')}
          </AppText>
          <AppText kind="small" colour="muted">
            {facts}
          </AppText>
          {(isClimbed || isListed) && (
            <AppText kind="small" colour="greenInk">
              {t(isClimbed ? 'many.reasons.in_diary' : 'many.in_list')}
            </AppText>
          )}
        </View>
      </Tappable>
      {tick && <DateButton form={form} peak={peak} tick={tick} today={today} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.row, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', marginTop: 8 },
  ticked: { borderColor: colours.green },
  peak: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 10,
    paddingVertical: 6,
  },
  lines: { flex: 1 },
  date: { justifyContent: 'center', paddingRight: 10, paddingLeft: 4 },
  dateLabel: { textAlign: 'right' },
});

import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { StyleSheet, View } from 'react-native';
import { findPeak } from '../../rules/catalogue.js';
import { guessFor } from '../../rules/climb_list/name_lookup.js';
import { isDay } from '../../rules/days.js';
import { openSheet } from '../../state/overlays';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { Chip, ChipRow } from '../controls/chip';
import { dateProblemKey } from '../controls/climb_date_field';
import { Icon } from '../controls/icon';
import { Tappable } from '../controls/tappable';
import { CARD_NAME_SCALE, colours, surfaces } from '../theme';
import { EntrySheet } from './row_sheet';
import { TickBox } from './tick_box';

const LONGEST_QUOTE = 60;
const LONGEST_PREVIEW = 200;

const shorten = (text) => (text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text);
const preview = (text) => text.slice(0, LONGEST_PREVIEW).replace(/\s+/g, ' ');
const openEntry = (form, entry) => openSheet('content', { Content: EntrySheet, form, entry });

/** A line that has no peak yet: it asks which is meant, or says that it is left out. Guesses are only ever offered. */
function PeakQuestionCard({ form, entry }) {
  const { t, fullName } = useWording();
  const isOutside = entry.choices.length === 0;
  const peaks = isOutside ? [entry.name && guessFor(entry.name)].filter(Boolean) : entry.choices.map(findPeak);
  const message = isOutside ? (entry.name ? 'not_a_peak' : 'no_name') : peaks.length > 1 ? 'which_peak' : 'this_peak';
  return (
    <View
      testID={isOutside ? 'many-left-out' : 'many-question'}
      style={[styles.question, isOutside ? styles.leftOut : styles.open]}
    >
      <AppText kind="strong" numberOfLines={3}>
        {preview(entry.source)}
      </AppText>
      <AppText kind="small" colour={isOutside ? 'muted' : 'amberInk'}>
        {t(`many.${message}`, { name: shorten(entry.name) })}
      </AppText>
      <ChipRow>
        {peaks.map((peak) => (
          <Chip
            key={peak.id}
            testID={`many-choice-${peak.id}`}
            label={isOutside ? t('many.guess', { peak: fullName(peak) }) : fullName(peak)}
            onPress={() => form.changeRow(entry.key, { peak_id: peak.id })}
          />
        ))}
        <Chip
          testID="many-pick"
          label={t(peaks.length > 0 ? 'many.other_peak' : 'many.pick')}
          onPress={() => openEntry(form, entry)}
        />
      </ChipRow>
    </View>
  );
}

function problemText({ entry, climb, problem }, t) {
  if (problem === 'which_order') return t('many.order_needed', { text: entry.readings.text });
  if (problem === 'no_such_day') return t('many.no_such_day', { text: entry.impossibleDate });
  return t(dateProblemKey(problem, climb));
}

function ClimbRowCard({ form, row }) {
  const { t, fullName, climbDate } = useWording();
  const { key, entry, climb, problem, reason, remark, isTicked } = row;
  const name = fullName(findPeak(climb.peak_id));
  const date = isDay(climb.climbed_on) && climbDate(climb);
  return (
    <View testID="many-row" style={[styles.card, problem ? styles.open : isTicked && styles.ticked]}>
      <Tappable
        testID="many-row-tick"
        role="checkbox"
        aria-label={[name, date].filter(Boolean).join(', ')}
        aria-checked={isTicked}
        disabled={Boolean(problem)}
        onPress={() => form.tickRow(key, !isTicked)}
        style={styles.tick}
      >
        <TickBox isTicked={isTicked} />
      </Tappable>
      <Tappable testID="many-row-edit" onPress={() => openEntry(form, entry)} style={styles.body}>
        <View style={styles.lines}>
          <AppText kind="name" maxScale={CARD_NAME_SCALE}>
            {name}
          </AppText>
          {date && <AppText kind="small">{date}</AppText>}
          {climb.notes !== '' && (
            <AppText kind="small" colour="muted" numberOfLines={2}>
              {preview(climb.notes)}
            </AppText>
          )}
          {problem && (
            <AppText kind="smallStrong" colour="darkRed">
              {problemText(row, t)}
            </AppText>
          )}
          {remark && (
            <AppText kind="small" colour="amberInk">
              {t(`many.remarks.${remark.code}`, { text: shorten(remark.text) })}
            </AppText>
          )}
          {reason && (
            <AppText kind="smallStrong" colour="amberInk">
              {t(`many.reasons.${reason}`)}
            </AppText>
          )}
        </View>
        <Icon shape={faPen} size={15} colour="navy" />
      </Tappable>
    </View>
  );
}

/** One row of a pasted list. */
export function EntryCard({ form, row }) {
  return row.climb.peak_id ? (
    <ClimbRowCard form={form} row={row} />
  ) : (
    <PeakQuestionCard form={form} entry={row.entry} />
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.row, flexDirection: 'row', marginTop: 8 },
  question: { ...surfaces.row, marginTop: 8, paddingHorizontal: 10, paddingTop: 8, paddingBottom: 4, gap: 2 },
  ticked: { borderColor: colours.green },
  open: { borderColor: colours.amber, backgroundColor: colours.paleAmber },
  leftOut: { borderColor: colours.paleRock },
  tick: { justifyContent: 'center', paddingHorizontal: 10 },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 6, paddingRight: 12 },
  lines: { flex: 1 },
});

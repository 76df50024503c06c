import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { findPeak, mountainOf } from '../../rules/catalogue.js';
import { openSheet } from '../../state/overlays';
import { useWording } from '../../state/use_wording';
import { Icon } from '../controls/icon';
import { Tappable } from '../controls/tappable';
import { AppText } from '../controls/app_text';
import { CARD_NAME_SCALE, surfaces } from '../theme';
import { CalendarChip } from './calendar_chip';

const SYNC_MARKS = {
  synced: { shape: faCloud, colour: 'muted' },
  pending: { shape: faCloudArrowUp, colour: 'amberInk' },
  conflict: { shape: faTriangleExclamation, colour: 'darkRed' },
};

/** `underYear`: a heading above gives the year. `underPeak`: the page already names the peak. */
export const ClimbCard = memo(function ClimbCard({ climb, underYear, underPeak, testID }) {
  const { t, localText, day, language } = useWording();
  const peak = findPeak(climb.peak_id);
  const mountain = !underPeak && mountainOf(peak, language);
  const firstLine = climb.notes.split(/\r|\n/, 1)[0].slice(0, 200);
  const mark = SYNC_MARKS[climb.sync_state] ?? SYNC_MARKS.pending;
  const state = t(`sync.${climb.sync_state}`);
  const reason =
    climb.sync_state === 'conflict' &&
    t('sync.refused', { reason: t(`problems.${climb.refusal}`, { defaultValue: t('problems.other') }) });

  return (
    <Tappable testID={testID} onPress={() => openSheet('climb', { climbId: climb.id })} style={styles.card}>
      <CalendarChip day={climb.climbed_on} withYear={!underYear && !underPeak} />
      <View style={styles.entry}>
        <AppText kind="name" maxScale={CARD_NAME_SCALE}>
          {underPeak ? day(climb.climbed_on) : localText(peak, 'name')}
          {mountain && <AppText kind="small" colour="muted">{` ${mountain}`}</AppText>}
        </AppText>
        <View style={styles.line}>
          <AppText kind="small" colour="muted" numberOfLines={1} style={styles.notes}>
            {firstLine}
          </AppText>
          <View style={styles.state}>
            <Icon {...mark} size={14} />
            <AppText kind="tiny" colour={mark.colour}>
              {state}
            </AppText>
          </View>
        </View>
        {reason && (
          <AppText kind="small" colour="darkRed">
            {reason}
          </AppText>
        )}
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: { ...surfaces.row, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 9 },
  entry: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  // With large text the state moves to a line of its own, rather than leave the notes two letters.
  notes: { flexGrow: 1, flexBasis: '50%', minWidth: 0 },
  state: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});

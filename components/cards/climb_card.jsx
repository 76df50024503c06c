import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { findPeak, mountainOf } from '../../rules/catalogue.js';
import { openSheet } from '../../state/overlays';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { Icon } from '../controls/icon';
import { Tappable } from '../controls/tappable';
import { useTextWidth } from '../hooks/use_text_width';
import { CARD_NAME_SCALE, colours, surfaces } from '../theme';
import { CalendarChip } from './calendar_chip';

const SYNC_MARKS = {
  synced: { shape: faCloud, colour: 'muted' },
  pending: { shape: faCloudArrowUp, colour: 'amberInk' },
  conflict: { shape: faTriangleExclamation, colour: 'darkRed' },
};

function SyncMark({ state }) {
  const { t } = useWording();
  const { shape, colour } = SYNC_MARKS[state];
  return (
    <View testID="sync-mark" style={styles.mark}>
      <Icon shape={shape} size={14} colour={colour} />
      <AppText kind="tiny" colour={colour}>
        {t(`sync.${state}`)}
      </AppText>
    </View>
  );
}

function Notes({ notes, inFull, excerpt }) {
  if (inFull) return <AppText kind="paragraph">{notes}</AppText>;
  if (!excerpt) {
    return (
      <AppText kind="small" colour="muted" numberOfLines={1}>
        {notes.slice(0, 200).split(/\r|\n/, 1)[0]}
      </AppText>
    );
  }
  return (
    <AppText kind="small" colour="muted">
      {excerpt.map((piece, index) =>
        index % 2 === 0 ? (
          piece
        ) : (
          <AppText key={index} testID="matched-word" kind="smallStrong" style={styles.matched}>
            {piece}
          </AppText>
        ),
      )}
    </AppText>
  );
}

function Refusal({ code }) {
  const { t } = useWording();
  // A newer server may refuse for a reason that this version has no words for.
  const reason = t(`problems.${code}`, { defaultValue: t('problems.other') });
  return (
    <AppText kind="small" colour="darkRed">
      {t('sync.refused', { reason })}
    </AppText>
  );
}

/**
 * `underYear`: a heading above gives the year. `underPeak`: the page names the peak, so the date is the title.
 * The notes show their first line, or all of it with `fullNotes`, or the `excerpt` that a search found (see `excerptsFor`).
 */
export const ClimbCard = memo(function ClimbCard({ climb, underYear, underPeak, fullNotes, excerpt, style, testID }) {
  const { t, localText, climbDate, language } = useWording();
  const peak = findPeak(climb.peak_id);
  const mountain = !underPeak && mountainOf(peak, language);
  // With large text the sync mark moves to a line of its own, rather than break the name.
  const flexBasis = useTextWidth(112);
  const hasRivalNotes = climb.rival_notes?.length > 0;

  return (
    <Tappable
      testID={testID}
      onPress={() => openSheet('climb', { climbId: climb.id })}
      style={[styles.card, underPeak && styles.roomy, hasRivalNotes && styles.cautioned, style]}
    >
      {!underPeak && <CalendarChip climb={climb} underYear={underYear} />}
      <View style={styles.entry}>
        <View style={styles.heading}>
          <AppText kind="name" maxScale={CARD_NAME_SCALE} style={[styles.title, { flexBasis }]}>
            {underPeak ? climbDate(climb) : localText(peak, 'name')}
            {mountain && <AppText kind="small" colour="muted">{` ${mountain}`}</AppText>}
          </AppText>
          <SyncMark state={climb.sync_state in SYNC_MARKS ? climb.sync_state : 'pending'} />
        </View>
        {climb.notes !== '' && <Notes notes={climb.notes} inFull={fullNotes} excerpt={excerpt} />}
        {hasRivalNotes && (
          <AppText testID="rival-notes-mark" kind="smallStrong" colour="amberInk" style={styles.rival}>
            {t('sync.rival_notes')}
          </AppText>
        )}
        {climb.sync_state === 'conflict' && <Refusal code={climb.refusal} />}
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: { ...surfaces.row, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 9 },
  roomy: { paddingHorizontal: 12 },
  cautioned: { borderColor: colours.amber },
  entry: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: 8 },
  title: { flexGrow: 1, flexShrink: 1 },
  mark: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: 3 },
  matched: { backgroundColor: colours.paleAmber },
  rival: {
    marginTop: 2,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 6,
    backgroundColor: colours.paleAmber,
  },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { mountainOf } from '../../rules/catalogue.js';
import { waitingDrafts } from '../../rules/drafts.js';
import { matchPeaks, searchPeaks } from '../../rules/search.js';
import { useClimbed, useDiary } from '../../state/diary_hooks';
import { useWording } from '../../state/use_wording';
import { EmptyCard } from '../cards/empty_card';
import { AppText } from '../controls/app_text';
import { GuessNote } from '../controls/guess_note';
import { SearchBox } from '../controls/search_box';
import { Tappable } from '../controls/tappable';
import { RowList } from '../layout/row_list';
import { StatusMark } from '../pictures/status_mark';
import { colours, GUTTER } from '../theme';

/** Only what tells one peak from another: a dozen of these are drawn before the sheet can answer. */
function Choice({ peak, climbed, hasDraft, onChoose }) {
  const { t, localText, metres, language } = useWording();
  const facts = [mountainOf(peak, language), metres(peak.elevation_m), hasDraft && t('climb.has_draft')];
  return (
    <Tappable testID={`climb-peak-${peak.id}`} onPress={() => onChoose(peak)} style={styles.choice}>
      <StatusMark climbed={climbed} />
      <View style={styles.names}>
        <AppText kind="name">{localText(peak, 'name')}</AppText>
        <AppText kind="small" colour="muted">
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </Tappable>
  );
}

/** Goes in a tall `Sheet`. With `marksDrafts`, the peaks that have a draft come first, but for the `current` one. */
export function PeakPicker({ onChoose, marksDrafts, current }) {
  const { t } = useWording();
  const climbed = useClimbed();
  const drafted = useDiary(
    useShallow((diary) => (marksDrafts ? waitingDrafts(diary).map(({ peakId }) => peakId) : [])),
  );
  const [query, setQuery] = useState('');
  const hasDraft = (peak) => peak.id !== current && drafted.includes(peak.id);
  const found = searchPeaks(query);
  const peaks = query.trim() ? found : [...found].sort((a, b) => hasDraft(b) - hasDraft(a));

  /** Anything short of one sure peak is left to a tap. */
  function chooseIfSure() {
    const [best, ...others] = matchPeaks(query);
    if (best && best.match !== 'guess' && others.length === 0) onChoose(best.peak);
  }

  return (
    <>
      <View style={styles.search}>
        <SearchBox testID="climb-peak-search" value={query} onChangeText={setQuery} onSubmitEditing={chooseIfSure} />
        <GuessNote query={query} />
      </View>
      <RowList
        subject={query}
        items={peaks}
        rowsInView={12}
        contentContainerStyle={styles.list}
        header={peaks.length === 0 && <EmptyCard text={t('peaks.no_match')} />}
        renderRow={(peak) => (
          <Choice peak={peak} climbed={climbed.has(peak.id)} hasDraft={hasDraft(peak)} onChoose={onChoose} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 10, gap: 8 },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: colours.rule,
  },
  names: { flex: 1 },
  list: { paddingHorizontal: GUTTER },
});

import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { waitingDrafts } from '../../rules/drafts.js';
import { matchPeaks, searchPeaks } from '../../rules/search.js';
import { useClimbed, useDiary } from '../../state/diary_hooks';
import { useWording } from '../../state/use_wording';
import { EmptyCard } from '../cards/empty_card';
import { PeakRow } from '../cards/peak_row';
import { GuessNote } from '../controls/guess_note';
import { SearchBox } from '../controls/search_box';
import { GUTTER } from '../theme';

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
      <FlatList
        data={peaks}
        initialNumToRender={12}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={<EmptyCard text={t('peaks.no_match')} />}
        renderItem={({ item }) => (
          <PeakRow
            testID={`climb-peak-${item.id}`}
            peak={item}
            climbed={climbed.has(item.id)}
            note={hasDraft(item) && t('climb.has_draft')}
            onChoose={onChoose}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 10, gap: 8 },
  list: { paddingHorizontal: GUTTER },
});

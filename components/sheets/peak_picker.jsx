import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { searchPeaks } from '../../rules/search.js';
import { useClimbed, useDiary } from '../../state/diary_hooks';
import { peakDraftName } from '../../state/use_climb_editor';
import { useWording } from '../../state/use_wording';
import { EmptyCard } from '../cards/empty_card';
import { PeakRow } from '../cards/peak_row';
import { SearchBox } from '../controls/search_box';
import { GUTTER } from '../theme';

export function PeakPicker({ onChoose }) {
  const { t } = useWording();
  const climbed = useClimbed();
  const drafts = useDiary((diary) => diary.drafts);
  const [query, setQuery] = useState('');
  const hasDraft = (peak) => drafts.has(peakDraftName(peak.id));
  const found = searchPeaks(query);
  const peaks = query.trim() ? found : [...found].sort((a, b) => hasDraft(b) - hasDraft(a));

  return (
    <>
      <View style={styles.search}>
        <SearchBox
          testID="climb-peak-search"
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => query.trim() && peaks[0] && onChoose(peaks[0])}
        />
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
  search: { paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 10 },
  list: { paddingHorizontal: GUTTER },
});

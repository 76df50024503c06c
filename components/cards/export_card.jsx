import { faFileExport } from '@fortawesome/free-solid-svg-icons/faFileExport';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shareTextFile } from '../../device/sharing';
import { diaryCsv } from '../../rules/climb_list/write_csv.js';
import { localDay } from '../../rules/days.js';
import { useDiary, useDiaryIsPartial } from '../../state/diary_hooks';
import { openDialog, showToast } from '../../state/overlays';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { Button } from '../controls/button';
import { surfaces } from '../theme';

function shareDiary(diary, wording, isPartial) {
  return shareTextFile({
    name: `39-peaks-diary-${localDay(Date.now())}${isPartial ? '-partial' : ''}.csv`,
    mimeType: 'text/csv',
    text: diaryCsv(diary.store.getState().climbs, wording),
    title: wording.t('diary.title'),
  });
}

/** A diary that may be missing climbs leaves only after a question, and under a name that says so. */
export function ExportCard({ diary }) {
  const wording = useWording();
  const { t } = wording;
  const count = useDiary(({ climbs }) => climbs.length);
  const lacksRows = useDiary(({ damagedCount, unknownCount }) => damagedCount + unknownCount > 0);
  const isPartial = useDiaryIsPartial() || lacksRows;
  const [busy, setBusy] = useState(false);

  async function share() {
    setBusy(true);
    await shareDiary(diary, wording, isPartial).catch(() => showToast(t('csv.failed')));
    setBusy(false);
  }

  const askFirst = () =>
    openDialog('confirm', {
      title: t('csv.partial_title'),
      text: t('csv.partial_text', { count }),
      label: t('csv.export_anyway'),
      onConfirm: share,
    });

  const whyNot = count === 0 && t(isPartial ? 'csv.not_loaded' : 'csv.empty');
  return (
    <View style={styles.card}>
      <AppText kind="paragraph">{whyNot || t('csv.about')}</AppText>
      <Button
        testID="export-diary"
        kind="outline"
        icon={faFileExport}
        label={t('csv.export')}
        disabled={busy || count === 0}
        onPress={isPartial ? askFirst : share}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.tile, gap: 10 },
});

import { faFileExport } from '@fortawesome/free-solid-svg-icons/faFileExport';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shareTextFile } from '../../device/sharing';
import { peaksGpx } from '../../state/core/outing_texts.js';
import { useMap } from '../../state/map_hooks';
import { showToast } from '../../state/overlays';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { Button } from '../controls/button';
import { HeaderButton } from '../map/header_button';

/** The props of a button that shares the peaks under the chip. Android refuses a second share sheet. */
function useExportButton() {
  const wording = useWording();
  const { t } = wording;
  const map = useMap();
  const [isSharing, setIsSharing] = useState(false);

  async function share() {
    const { status, peaks, plans } = map.store.getState();
    const choice = status ?? 'all';
    const title = `${t('app.name')}: ${t(`status.${choice}`)}`;
    const text = peaksGpx({ title, peaks, plans }, wording);
    const file = { name: `39-peaks-${choice}.gpx`, mimeType: 'application/gpx+xml', text, title };
    setIsSharing(true);
    await shareTextFile(file).catch(() => showToast(t('plans.not_exported')));
    setIsSharing(false);
  }

  return { testID: 'export-gpx', icon: faFileExport, disabled: isSharing, onPress: share };
}

/** In the header of the plan. */
export function ExportGpxButton() {
  const { t } = useWording();
  return <HeaderButton label={t('plans.export')} {...useExportButton()} />;
}

/** Under the list of any other chip. */
export function ExportGpxFoot({ count }) {
  const { t } = useWording();
  return (
    <View style={styles.foot}>
      <Button kind="outline" label={t('plans.export_count', { count })} {...useExportButton()} />
      <AppText kind="small" colour="muted" centred>
        {t('plans.gpx_about')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { gap: 6, paddingTop: 8, paddingBottom: 14 },
});

import { faFileExport } from '@fortawesome/free-solid-svg-icons/faFileExport';
import { StyleSheet, View } from 'react-native';
import { shareTextFile } from '../../device/sharing';
import { peaksGpx } from '../../state/core/outing_texts.js';
import { useMap } from '../../state/map_hooks';
import { showToast } from '../../state/overlays';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { Button } from '../controls/button';
import { HeaderButton } from '../map/header_button';

/** Returns a function that shares the peaks under the chip. */
function useExport() {
  const wording = useWording();
  const { t } = wording;
  const map = useMap();
  return () => {
    const { status, peaks, plans } = map.store.getState();
    const choice = status ?? 'all';
    const title = `${t('app.name')}: ${t(`status.${choice}`)}`;
    const text = peaksGpx({ title, peaks, plans }, wording);
    shareTextFile({ name: `39-peaks-${choice}.gpx`, mimeType: 'application/gpx+xml', text, title }).catch(() =>
      showToast(t('plans.not_exported')),
    );
  };
}

/** In the header of the plan. */
export function ExportGpxButton() {
  const { t } = useWording();
  return <HeaderButton testID="export-gpx" icon={faFileExport} label={t('plans.export')} onPress={useExport()} />;
}

/** Under the list of any other chip. */
export function ExportGpxFoot({ count }) {
  const { t } = useWording();
  const share = useExport();
  return (
    <View style={styles.foot}>
      <Button
        testID="export-gpx"
        kind="outline"
        icon={faFileExport}
        label={t('plans.export_count', { count })}
        onPress={share}
      />
      <AppText kind="small" colour="muted" centred>
        {t('plans.gpx_about')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { gap: 6, paddingTop: 8, paddingBottom: 14 },
});

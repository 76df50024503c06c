import { faExpand } from '@fortawesome/free-solid-svg-icons/faExpand';
import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { StyleSheet, View } from 'react-native';
import { BUTTONS, CHIPS, NOTE_HEIGHT } from '../../rules/map/layout.js';
import { useMap, useMapState } from '../../state/map_hooks';
import { STATUSES } from '../../state/map_store.js';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { IconButton } from '../controls/button';
import { ChipChoice } from '../controls/chip';
import { colours, surfaces } from '../theme';

// Any larger, and the chips would wrap and cover a small phone's map.
const CHIP_SCALE = 1.15;
// The width that the four chips need in Bulgarian, at the usual text size.
const CHIPS_WIDTH = 320;

function Chips() {
  const { t } = useWording();
  const map = useMap();
  const [status, width] = useMapState((state) => [state.status, state.frame.width]);
  const options = STATUSES.map((value) => ({
    value,
    label: t(`status.${value ?? 'all'}`),
    testID: `map-${value ?? 'all'}`,
  }));
  const measure = ({ nativeEvent: { layout } }) => layout.height && map.measure({ chipsHeight: layout.height });
  return (
    <View onLayout={measure} style={styles.seeThrough}>
      <ChipChoice
        label={t('filters.status')}
        options={options}
        value={status}
        onChoose={map.filter}
        maxScale={Math.max(1, Math.min(CHIP_SCALE, width / CHIPS_WIDTH))}
        snug
        style={styles.chips}
      />
    </View>
  );
}

function RoundButton(props) {
  return <IconButton style={styles.round} {...props} />;
}

export function MapControls() {
  const { t } = useWording();
  const map = useMap();
  const [hasGoogle, renderer, statusBar, showsTrailsNote] = useMapState((state) => [
    state.hasGoogle,
    state.renderer,
    state.frame.statusBar,
    state.showsTrailsNote,
  ]);
  return (
    <>
      <View style={[styles.top, styles.seeThrough, { top: statusBar + CHIPS.top }]}>
        <Chips />
        {showsTrailsNote && (
          <View testID="no-trails" style={styles.note}>
            <AppText kind="tiny" colour="amberInk" maxScale={CHIP_SCALE}>
              {t('map.no_trails')}
            </AppText>
          </View>
        )}
      </View>
      <View style={[styles.buttons, styles.seeThrough]}>
        {hasGoogle && (
          <RoundButton
            testID="switch-map"
            label={t(`map.leave_${renderer}`)}
            icon={faLayerGroup}
            onPress={map.switchRenderer}
          />
        )}
        <RoundButton testID="fit-all" label={t('map.fit')} icon={faExpand} onPress={map.fit} />
        <RoundButton
          testID="my-location"
          label={t('map.my_location')}
          icon={faLocationCrosshairs}
          onPress={map.locate}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  seeThrough: { pointerEvents: 'box-none' },
  top: { position: 'absolute', left: CHIPS.side, right: CHIPS.side },
  chips: { columnGap: 4 },
  note: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    height: NOTE_HEIGHT,
    paddingHorizontal: 8,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colours.amber,
    backgroundColor: colours.paleAmber,
    pointerEvents: 'none',
  },
  buttons: { position: 'absolute', right: BUTTONS.right, bottom: BUTTONS.bottom, gap: BUTTONS.gap },
  round: { ...surfaces.row, ...surfaces.floating, borderRadius: BUTTONS.size / 2 },
});

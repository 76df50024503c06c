import { faExpand } from '@fortawesome/free-solid-svg-icons/faExpand';
import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWording } from '../../state/use_wording';
import { IconButton } from '../controls/button';
import { ChipChoice } from '../controls/chip';
import { surfaces } from '../theme';
import { BUTTONS, CHIPS } from './control_layout';

const STATUSES = [null, 'unclimbed', 'climbed'];
// Any larger, and the chips would wrap and cover a small phone's map.
const CHIP_SCALE = 1.15;

export function MapControls({ plan, renderer, onSwitch }) {
  const { t } = useWording();
  const { top } = useSafeAreaInsets();
  const options = STATUSES.map((value) => ({
    value,
    label: t(`status.${value ?? 'all'}`),
    testID: `map-${value ?? 'all'}`,
  }));
  return (
    <>
      <ChipChoice
        label={t('filters.status')}
        options={options}
        value={plan.status}
        onChoose={plan.filter}
        maxScale={CHIP_SCALE}
        style={[styles.chips, { top: top + CHIPS.top }]}
      />
      <View style={styles.buttons}>
        {onSwitch && (
          <IconButton
            testID="switch-map"
            label={t(`map.leave_${renderer}`)}
            icon={faLayerGroup}
            onPress={onSwitch}
            style={styles.round}
          />
        )}
        <IconButton testID="fit-all" label={t('map.fit')} icon={faExpand} onPress={plan.fitAll} style={styles.round} />
        <IconButton
          testID="my-location"
          label={t('map.my_location')}
          icon={faLocationCrosshairs}
          onPress={plan.locate}
          style={styles.round}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { position: 'absolute', left: CHIPS.side, right: CHIPS.side },
  buttons: { position: 'absolute', ...BUTTONS, pointerEvents: 'box-none' },
  round: { ...surfaces.row, ...surfaces.floating, borderRadius: 22 },
});

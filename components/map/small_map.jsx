import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PEAKS } from '../../rules/catalogue.js';
import { Tappable } from '../controls/tappable';
import { useSize } from '../hooks/use_size';
import { surfaces } from '../theme';
import { PeakMap } from './peak_map';
import { useRenderer } from './use_renderer';

const ZOOM = 9;

/** A still map round one peak. It takes no touches, so the page scrolls over it. */
export function SmallMap({ peak, label, onPress }) {
  const { renderer } = useRenderer();
  const [size, onLayout] = useSize();
  const goal = useMemo(() => ({ lat: peak.lat, lon: peak.lon, zoom: ZOOM, serial: peak.number }), [peak]);
  return (
    <View style={styles.card}>
      <View aria-hidden onLayout={onLayout} style={styles.picture}>
        {size && <PeakMap renderer={renderer} size={size} goal={goal} peaks={PEAKS} selectedId={peak.id} />}
      </View>
      <Tappable testID="small-map" aria-label={label} onPress={onPress} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.tile, height: 160, padding: 0, overflow: 'hidden' },
  picture: { flex: 1, pointerEvents: 'none' },
});

import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import relief from '../../assets/map/relief.jpg';
import { PEAKS } from '../../rules/catalogue.js';
import { RELIEF_CORNERS, screenPoint } from '../../rules/map/camera.js';
import { framePeak } from '../../rules/map/framing.js';
import { footBoxes } from '../../rules/map/layout.js';
import { outlineInView, reliefOpacity } from '../../rules/map/outline.js';
import { sceneOf } from '../../rules/map/scene.js';
import { useClimbed } from '../../state/diary_hooks';
import { useWording } from '../../state/use_wording';
import { Tappable } from '../controls/tappable';
import { Path, Svg } from '../pictures/svg';
import { colours, COLUMN_WIDTH, GUTTER, surfaces } from '../theme';
import { MapFoot } from './map_foot';
import { MARKER_ART } from './marker_art.js';
import { Names, RingsAndLines } from './scene_drawing';
import { svgPaint } from './scene_styles.js';

const HEIGHT = 160;
const MARGINS = { top: 16, right: 44, bottom: 24, left: 44 };
const RELIEF_PIXELS = { width: 1800, height: 1963 };
const OVER_RELIEF = { position: 'absolute' };

/** Laid out at its own size and then enlarged, so that no phone decodes it any larger. */
function Relief({ camera, size }) {
  const [from, to] = RELIEF_CORNERS.map((corner) => screenPoint(corner, camera, size));
  const transform = [
    { translateX: from.x },
    { translateY: from.y },
    { scaleX: (to.x - from.x) / RELIEF_PIXELS.width },
    { scaleY: (to.y - from.y) / RELIEF_PIXELS.height },
  ];
  return (
    <Image
      source={relief}
      fadeDuration={0}
      style={[styles.relief, { transform, opacity: reliefOpacity(camera.zoom) }]}
    />
  );
}

function Markers({ scene, camera, size }) {
  return scene.markers
    .map((marker) => ({ ...marker, ...screenPoint(marker, camera, size) }))
    .filter(({ x, y }) => x > 0 && y > 0 && x < size.width && y < size.height)
    .flatMap(({ id, art, x, y }) =>
      MARKER_ART[art].map(({ transform = '', ...path }, index) => (
        <Path key={`${id}-${index}`} {...path} transform={`translate(${x} ${y}) ${transform}`.trim()} />
      )),
    );
}

/** A picture of the bundled map round one peak, as wide as a page. It needs no web view, and the page scrolls over it. */
export function SmallMap({ peak, label, onPress }) {
  const wording = useWording();
  const climbed = useClimbed();
  const pageWidth = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * GUTTER;
  const size = { width: pageWidth - 2 * surfaces.tile.borderWidth, height: HEIGHT };
  const camera = framePeak(peak, { size, margins: MARGINS });
  const covered = footBoxes(size, 'bundled');
  const scene = sceneOf(
    { camera, size, covered, peaks: PEAKS, climbed, highlighted: peak, withGeography: true },
    wording,
  );
  const drawing = { scene, camera, size };

  return (
    <View style={styles.card}>
      <View testID="small-map-picture" aria-hidden style={[styles.picture, size]}>
        <Relief camera={camera} size={size} />
        <Svg {...size} style={OVER_RELIEF}>
          {outlineInView(camera, size).map(({ kind, path }) => (
            <Path key={kind} d={path} {...svgPaint(kind)} />
          ))}
          <RingsAndLines {...drawing} />
          <Markers {...drawing} />
        </Svg>
        <Names {...drawing} />
        <MapFoot camera={camera} renderer="bundled" />
      </View>
      <Tappable testID="small-map" aria-label={label} onPress={onPress} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.tile, padding: 0, overflow: 'hidden', backgroundColor: colours.land },
  picture: { overflow: 'hidden', pointerEvents: 'none' },
  relief: { position: 'absolute', ...RELIEF_PIXELS, transformOrigin: 'top left' },
});

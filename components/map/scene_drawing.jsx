// A scene's parts as plain views, for one camera: over Google's map while it rests, and on a peak's small map.
import { StyleSheet, Text, View } from 'react-native';
import { screenPoint } from '../../rules/map/camera.js';
import { LINE_HEIGHT } from '../../rules/map/labels.js';
import { Circle, Path } from '../pictures/svg';
import { colours, fonts } from '../theme';
import { NAME_HALO } from './name_halo';
import { NAME_SIZE, NAME_STYLES, svgPaint } from './scene_styles.js';

// A line stops short of the markers at its ends, as over Google's map it would cross them.
const LINE_INSET = { from: 13, to: 23 };
const NUMBER_BOX = 18;

function pathBetween(from, to) {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  if (length <= LINE_INSET.from + LINE_INSET.to) return '';
  const along = (points) =>
    `${from.x + ((to.x - from.x) * points) / length} ${from.y + ((to.y - from.y) * points) / length}`;
  return `M${along(LINE_INSET.from)}L${along(length - LINE_INSET.to)}`;
}

/** Goes inside an `Svg`. */
export function RingsAndLines({ scene, camera, size }) {
  const onScreen = (place) => screenPoint(place, camera, size);
  return (
    <>
      {scene.rings.map((ring) => (
        <Circle key={ring.metres} cx={onScreen(ring).x} cy={onScreen(ring).y} r={ring.radius} {...svgPaint('ring')} />
      ))}
      {scene.lines.map(({ id, style, from, to }) => (
        <Path key={id} d={pathBetween(onScreen(from), onScreen(to))} {...svgPaint(style)} />
      ))}
    </>
  );
}

function Name({ name: { text, kind, box }, point: { x, y } }) {
  const { font, colour, hasDot } = NAME_STYLES[kind];
  const place = { left: x + box.left, top: y + box.top, width: box.width, textAlign: box.align };
  return (
    <>
      {hasDot && <View style={[styles.dot, { left: x - 3, top: y - 3 }]} />}
      <Text allowFontScaling={false} style={[styles.name, place, { fontFamily: fonts[font], color: colour }]}>
        {text}
      </Text>
    </>
  );
}

export function Names({ scene, camera, size }) {
  return scene.names
    .map((name) => ({ name, point: screenPoint(name, camera, size) }))
    .filter(({ point: { x, y } }) => x >= 0 && y >= 0 && x <= size.width && y <= size.height)
    .map((props) => <Name key={props.name.id} {...props} />);
}

/** The numbers on a day's markers. One that lies under another marker is left out. */
export function Numbers({ scene, camera, size }) {
  const spots = scene.markers.map((marker) => ({ ...marker, ...screenPoint(marker, camera, size) }));
  const isCovered = ({ x, y }, index) =>
    spots.slice(index + 1).some((top) => Math.hypot(top.x - x, top.y - y) < NUMBER_BOX);
  return spots
    .filter((spot, index) => spot.number && !isCovered(spot, index))
    .map(({ id, number, x, y }) => (
      <Text
        key={id}
        testID={`number-${id}`}
        allowFontScaling={false}
        style={[styles.number, { left: x - NUMBER_BOX / 2, top: y - NUMBER_BOX / 2 }]}
      >
        {number}
      </Text>
    ));
}

const styles = StyleSheet.create({
  name: {
    position: 'absolute',
    fontSize: NAME_SIZE,
    lineHeight: LINE_HEIGHT,
    ...NAME_HALO,
  },
  number: {
    position: 'absolute',
    width: NUMBER_BOX,
    lineHeight: NUMBER_BOX,
    textAlign: 'center',
    fontFamily: fonts.bold,
    fontSize: 13,
    color: colours.white,
  },
  dot: {
    position: 'absolute',
    width: 6,
    height: 6,
    borderRadius: 3,
    borderWidth: 1.5,
    borderColor: colours.muted,
    backgroundColor: colours.white,
  },
});

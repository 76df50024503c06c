import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { keepOnBundledMap } from '../../rules/map/camera.js';
import { useClimbed } from '../../state/diary_hooks';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { useIsPainted } from '../hooks/after_paint';
import { colours } from '../theme';
import BundledMap from './bundled_map';
import { GoogleMap } from './google_map';
import { labelsOf, markersOf } from './scene';

const WEB_VIEW = { style: { flex: 1 }, scrollEnabled: false, bounces: false, contentInsetAdjustmentBehavior: 'never' };

const ignore = () => {};
const NO_BOXES = [];

/**
 * The map, drawn by either renderer. It goes to the camera `goal` whenever `goal.serial` changes, and reports where
 * it comes to rest. Names keep out of the `covered` boxes. Without `onTap` it is a still picture.
 */
export function PeakMap({ renderer, size, covered = NO_BOXES, goal, peaks, selectedId, me, pin, ...handlers }) {
  const { onRest = ignore, onTap, onHold = ignore } = handlers;
  const wording = useWording();
  const climbed = useClimbed();
  const [rested, setRested] = useState(null);
  const isBundled = renderer === 'bundled';
  // Once a goal is reached the map's own place counts, so the other renderer would open on the same view.
  const wanted = rested?.serial === goal.serial ? rested : goal;
  const view = useMemo(
    () => (isBundled ? { ...wanted, ...keepOnBundledMap(wanted, size) } : wanted),
    [isBundled, wanted, size],
  );
  const camera = rested ?? view;

  const markers = useMemo(
    () => markersOf({ peaks, climbed, selectedId, me, pin }, wording),
    [peaks, climbed, selectedId, me, pin, wording],
  );
  // The markers get the first frame.
  const withNames = useIsPainted();
  const labels = useMemo(
    () => (withNames ? labelsOf({ markers, selectedId, camera, size, covered, withTowns: isBundled }, wording) : []),
    [withNames, markers, selectedId, camera, size, covered, isBundled, wording],
  );

  const shared = {
    view,
    size,
    markers,
    labels,
    name: wording.t('map.name'),
    interactive: Boolean(onTap),
    onTap: onTap ?? ignore,
    onHold,
    onRest(next) {
      setRested({ ...next, serial: goal.serial });
      onRest(next);
    },
  };

  return (
    <View style={styles.map}>
      {isBundled ? (
        <>
          <BundledMap {...shared} labelZoom={camera.zoom} language={wording.language} dom={WEB_VIEW} />
          <AppText kind="tiny" colour="muted" numberOfLines={1} style={styles.credit}>
            {wording.t('map.credit')}
          </AppText>
        </>
      ) : (
        <GoogleMap {...shared} camera={camera} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colours.land },
  credit: {
    position: 'absolute',
    right: 10,
    bottom: 2,
    paddingHorizontal: 4,
    borderRadius: 4,
    fontSize: 10,
    backgroundColor: 'rgba(255, 255, 255, 0.85)',
    pointerEvents: 'none',
  },
});

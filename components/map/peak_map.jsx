import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasGoogleMaps } from '../../device/google_maps';
import { screenPoint } from '../../rules/map/camera.js';
import { controlBoxes, footBoxes, mapSize } from '../../rules/map/layout.js';
import { isPeak } from '../../rules/map/origin.js';
import { sceneOf } from '../../rules/map/scene.js';
import { useMap, useMapState } from '../../state/map_hooks';
import { useWording } from '../../state/use_wording';
import { allowsDoubleTap, shieldLastTap } from '../controls/tap_shield';
import { colours } from '../theme';
import BundledMap from './bundled_map';
import { GoogleMap } from './google_map';
import { MapFoot } from './map_foot';

const WEB_VIEW = { style: { flex: 1 }, scrollEnabled: false, bounces: false, contentInsetAdjustmentBehavior: 'never' };

/** The system may kill a web view's process. Expo would reload the dead view, with the props that it first had. */
function BundledMapHost(props) {
  const [generation, setGeneration] = useState(0);
  const replace = () => setGeneration(generation + 1);
  const dom = { ...WEB_VIEW, onRenderProcessGone: replace, onContentProcessDidTerminate: replace };
  return <BundledMap key={generation} dom={dom} {...props} />;
}

const subjectOf = ({ camera, peaks, climbed, selected, origin, fix, renderer }) => ({
  camera,
  peaks,
  climbed,
  fix,
  highlighted: selected ?? (isPeak(origin) && peaks.includes(origin) ? origin : null),
  pin: isPeak(origin) && peaks.includes(origin) ? null : origin,
  withGeography: renderer === 'bundled',
});

/** Draws the store's camera and scene with either renderer. Its `children` lie over it. */
export function PeakMap({ children }) {
  const wording = useWording();
  const map = useMap();
  const subject = useMapState(subjectOf);
  const size = useMapState(({ frame, stop }) => mapSize(frame, stop));
  const [frame, renderer, hasNote] = useMapState((state) => [state.frame, state.renderer, state.showsTrailsNote]);
  const controls = controlBoxes(frame, size, { buttonCount: hasGoogleMaps() ? 3 : 2, hasNote });
  const scene = sceneOf({ ...subject, size, covered: [...controls, ...footBoxes(size, renderer)] }, wording);
  const Renderer = renderer === 'google' ? GoogleMap : BundledMapHost;

  function tap(place) {
    map.tap(place, scene);
    // If the sheet is rising over the spot, the second half of a double tap would land on one of its buttons.
    if (screenPoint(place, subject.camera, size).y > mapSize(frame, map.store.getState().stop).height) shieldLastTap();
  }

  return (
    <View style={[styles.map, size]}>
      <View style={styles.surface} {...allowsDoubleTap}>
        <Renderer
          camera={subject.camera}
          size={size}
          scene={scene}
          label={wording.t('map.name')}
          language={wording.language}
          onRest={map.rest}
          onTouch={map.touch}
          onTap={tap}
          onHold={map.hold}
        />
      </View>
      <MapFoot camera={subject.camera} renderer={renderer} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: colours.land },
  surface: { flex: 1 },
});

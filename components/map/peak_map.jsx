import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { screenPoint } from '../../rules/map/camera.js';
import { sceneInputs, tabScene } from '../../rules/map/tab_scene.js';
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

/** Draws the store's camera and scene with either renderer. Its `children` lie over it. */
export function PeakMap({ children }) {
  const wording = useWording();
  const map = useMap();
  const inputs = useMapState(sceneInputs);
  const { camera, renderer, width, height } = inputs;
  const size = { width, height };
  const scene = tabScene(inputs, wording);
  const Renderer = renderer === 'google' ? GoogleMap : BundledMapHost;

  function tap(place) {
    map.tap(place, scene);
    // If the sheet is rising over the spot, the second half of a double tap would land on one of its buttons.
    if (screenPoint(place, camera, size).y > sceneInputs(map.store.getState()).height) shieldLastTap();
  }

  return (
    <View testID="map-view" style={[styles.map, size]}>
      <View style={styles.surface} {...allowsDoubleTap}>
        <Renderer
          camera={camera}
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
      <MapFoot camera={camera} renderer={renderer} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: colours.land },
  surface: { flex: 1 },
});

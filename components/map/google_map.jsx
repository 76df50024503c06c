import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { isSameView } from '../../rules/map/camera.js';
import { Svg } from '../pictures/svg';
import { GoogleMarkers, toCoordinate } from './google_markers';
import { Names, Numbers, RingsAndLines } from './scene_drawing';

const toPlace = ({ latitude, longitude }) => ({ lat: latitude, lon: longitude });
const toCamera = (view) => ({ center: toCoordinate(view), zoom: view.zoom, heading: 0, pitch: 0, altitude: 0 });

export function GoogleMap({ camera, size, scene, label, onRest, onTouch, onTap, onHold }) {
  const map = useRef(null);
  const [firstCamera] = useState(camera);
  const drawnSerial = useRef(camera.serial);
  // Android builds its map anew each time the screen comes back, and drops a move that is asked for before that.
  const [timesReady, setTimesReady] = useState(0);
  const [restsAt, setRestsAt] = useState(camera);

  const travel = useEffectEvent(() => {
    drawnSerial.current = camera.serial;
    map.current.animateCamera(toCamera(camera), { duration: 300 });
  });
  useEffect(() => {
    if (timesReady > 0) travel();
  }, [timesReady, camera.serial]);

  async function rest() {
    const serial = drawnSerial.current;
    // The event's region is a bounding box, whose middle is not the camera's centre in Mercator.
    const settled = await map.current?.getCamera().catch(() => null);
    if (!settled) return;
    const view = { ...toPlace(settled.center), zoom: settled.zoom };
    onRest({ ...view, serial });
    setRestsAt(view);
  }

  const tap = ({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onTap(toPlace(nativeEvent.coordinate));
  const touch = ({ nativeEvent }) => onTouch({ x: nativeEvent.pageX, y: nativeEvent.pageY, at: nativeEvent.timestamp });
  const drawing = { scene, camera, size };

  return (
    <View style={styles.map} onTouchStart={touch}>
      <MapView
        ref={map}
        testID="google-map"
        accessibilityLabel={label}
        style={styles.map}
        provider={PROVIDER_GOOGLE}
        mapType="terrain"
        userInterfaceStyle="light"
        initialCamera={toCamera(firstCamera)}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsMyLocationButton={false}
        onMapReady={() => setTimesReady((times) => times + 1)}
        onRegionChangeStart={() => setRestsAt(null)}
        onRegionChangeComplete={rest}
        onPress={tap}
        onPoiClick={tap}
        onLongPress={({ nativeEvent }) => onHold(toPlace(nativeEvent.coordinate))}
      >
        <GoogleMarkers markers={scene.markers} timesReady={timesReady} onPress={onTap} />
      </MapView>
      {/* Views inside a marker clip and flicker, and iOS measures a line's dots in metres. So these lie over the map. */}
      {restsAt && isSameView(restsAt, camera) && (
        <View testID="google-overlay" aria-hidden style={styles.overlay}>
          <Svg {...size}>
            <RingsAndLines {...drawing} />
          </Svg>
          <Names {...drawing} />
          <Numbers {...drawing} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

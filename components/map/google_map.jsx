import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { screenPoint } from '../../rules/camera.js';
import { colours, fonts } from '../theme';
import { stackOrder } from './marker_art.js';

const IMAGES = {
  me: require('../../assets/images/markers/me.png'),
  pin: require('../../assets/images/markers/pin.png'),
  climbed: require('../../assets/images/markers/climbed.png'),
  unclimbed: require('../../assets/images/markers/unclimbed.png'),
  climbed_selected: require('../../assets/images/markers/climbed_selected.png'),
  unclimbed_selected: require('../../assets/images/markers/unclimbed_selected.png'),
};
const CENTRED = { x: 0.5, y: 0.5 };

const toCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });
const toPlace = ({ latitude, longitude }) => ({ lat: latitude, lon: longitude });
const toCamera = (view) => ({ center: toCoordinate(view), zoom: view.zoom, heading: 0, pitch: 0, altitude: 0 });

// Views inside a marker clip and flicker, so names lie over the map and hide while it moves.
function Names({ labels, camera, size }) {
  return (
    <View aria-hidden style={styles.names}>
      {labels.map(({ id, text, box, ...place }) => {
        const { x, y } = screenPoint(place, camera, size);
        const position = { left: x + box.left, top: y + box.top, width: box.width, textAlign: box.align };
        return (
          <Text key={id} allowFontScaling={false} numberOfLines={1} style={[styles.name, position]}>
            {text}
          </Text>
        );
      })}
    </View>
  );
}

export function GoogleMap({ view, camera, size, markers, labels, name, interactive, onRest, onTap, onHold }) {
  const map = useRef(null);
  const [ready, setReady] = useState(false);
  const [moving, setMoving] = useState(false);
  const [initialCamera] = useState(() => toCamera(view));

  const travel = useEffectEvent(() => map.current.animateCamera(toCamera(view), { duration: 300 }));
  useEffect(() => {
    if (ready) travel();
  }, [ready, view.serial]);

  async function rest() {
    // The event's region is a bounding box, whose middle is not the camera's centre in Mercator.
    const settled = await map.current?.getCamera().catch(() => null);
    if (settled) onRest({ ...toPlace(settled.center), zoom: settled.zoom });
    setMoving(false);
  }

  const tap = ({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onTap(toPlace(nativeEvent.coordinate));

  return (
    <>
      <MapView
        ref={map}
        testID="google-map"
        accessibilityLabel={name}
        style={styles.map}
        provider={PROVIDER_GOOGLE}
        mapType="terrain"
        userInterfaceStyle="light"
        initialCamera={initialCamera}
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsMyLocationButton={false}
        onMapReady={() => setReady(true)}
        onRegionChangeStart={() => setMoving(true)}
        onRegionChangeComplete={rest}
        onPress={tap}
        onPoiClick={tap}
        onLongPress={({ nativeEvent }) => onHold(toPlace(nativeEvent.coordinate))}
      >
        {markers.map((marker) => (
          <Marker
            key={marker.id}
            testID={interactive && marker.isPeak ? `marker-${marker.id}` : undefined}
            accessibilityLabel={marker.name}
            coordinate={toCoordinate(marker)}
            image={IMAGES[marker.art]}
            anchor={CENTRED}
            zIndex={stackOrder(marker.art)}
            onPress={() => onTap(marker)}
          />
        ))}
      </MapView>
      {!moving && <Names labels={labels} camera={camera} size={size} />}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  names: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  name: {
    position: 'absolute',
    fontFamily: fonts.bold,
    fontSize: 12,
    color: colours.ink,
    textShadowColor: colours.white,
    textShadowRadius: 3,
  },
});

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { screenPoint } from '../../rules/map/camera.js';
import { PEAKS } from '../../rules/catalogue.js';
import { LINE_HEIGHT } from '../../rules/map/labels.js';
import { colours, fonts } from '../theme';

const IMAGES = {
  me: require('../../assets/images/markers/me.png'),
  pin: require('../../assets/images/markers/pin.png'),
  climbed: require('../../assets/images/markers/climbed.png'),
  unclimbed: require('../../assets/images/markers/unclimbed.png'),
  climbed_selected: require('../../assets/images/markers/climbed_selected.png'),
  unclimbed_selected: require('../../assets/images/markers/unclimbed_selected.png'),
};
const CENTRED = { x: 0.5, y: 0.5 };

// On Android, react-native-maps 1.27 loses track of its markers when one is inserted among the others or changes its
// zIndex. So every marker that can appear is always there, in this order, and is transparent while it is not wanted.
const SLOTS = [...[...PEAKS].reverse(), ...['me', 'pin'].map((id) => ({ id, lat: 0, lon: 0 }))];

const toCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });
const toPlace = ({ latitude, longitude }) => ({ lat: latitude, lon: longitude });
const toCamera = (view) => ({ center: toCoordinate(view), zoom: view.zoom, heading: 0, pitch: 0, altitude: 0 });

// Views inside a marker clip and flicker, so names lie over the map and hide while it moves.
function Names({ labels, camera, size }) {
  return (
    <View aria-hidden style={styles.names}>
      {labels.map(({ text, box, ...place }) => {
        const { x, y } = screenPoint(place, camera, size);
        const position = { left: x + box.left, top: y + box.top, width: box.width, textAlign: box.align };
        return (
          <Text key={text} allowFontScaling={false} style={[styles.name, position]}>
            {text}
          </Text>
        );
      })}
    </View>
  );
}

export function GoogleMap({ view, camera, size, markers, labels, name, interactive, onRest, onTap, onHold }) {
  const map = useRef(null);
  // Android builds its map anew each time the screen comes back, and drops a move that is asked for before that.
  const [timesReady, setTimesReady] = useState(0);
  const [moving, setMoving] = useState(false);
  const [initialCamera] = useState(() => toCamera(view));

  const travel = useEffectEvent(() => map.current.animateCamera(toCamera(view), { duration: 300 }));
  useEffect(() => {
    if (timesReady > 0) travel();
  }, [timesReady, view.serial]);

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
        onMapReady={() => setTimesReady((times) => times + 1)}
        onRegionChangeStart={() => setMoving(true)}
        onRegionChangeComplete={rest}
        onPress={tap}
        onPoiClick={tap}
        onLongPress={({ nativeEvent }) => onHold(toPlace(nativeEvent.coordinate))}
      >
        {SLOTS.map((slot, index) => {
          const marker = markers.find(({ id }) => id === slot.id);
          return (
            <Marker
              key={slot.id}
              testID={interactive && marker?.isPeak ? `marker-${slot.id}` : undefined}
              coordinate={toCoordinate(marker ?? slot)}
              image={IMAGES[marker?.art ?? 'unclimbed']}
              opacity={marker ? 1 : 0}
              anchor={CENTRED}
              zIndex={index}
              onPress={() => onTap(marker ?? slot)}
            />
          );
        })}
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
    lineHeight: LINE_HEIGHT,
    color: colours.ink,
    textShadowColor: colours.white,
    textShadowRadius: 3,
  },
});

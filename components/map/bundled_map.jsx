'use dom';

// A browser renders this directly. A phone runs it in a web view, so its props are plain data and its callbacks async.
import 'leaflet/dist/leaflet.css';
import './leaflet/map.css';
import { useFonts } from 'expo-font';
import { useEffect, useEffectEvent, useRef } from 'react';
import { FONT_FILES } from '../font_files';
import { colours, fonts } from '../theme';
import { createLeafletMap } from './leaflet/leaflet_map.js';

const THEME = {
  '--land': colours.land,
  '--ink': colours.ink,
  '--muted': colours.muted,
  '--regular': fonts.regular,
  '--bold': fonts.bold,
};

export default function BundledMap({ view, markers, labels, labelZoom, name, language, interactive, ...callbacks }) {
  useFonts(FONT_FILES);
  const container = useRef(null);
  const map = useRef(null);

  const report = useEffectEvent((callback, value) => callbacks[callback](value));
  const create = useEffectEvent(() =>
    createLeafletMap(container.current, {
      view,
      interactive,
      onRest: (camera) => report('onRest', camera),
      onTap: (place) => report('onTap', place),
      onHold: (place) => report('onHold', place),
    }),
  );
  const travel = useEffectEvent(() => map.current.goTo(view));

  useEffect(() => {
    map.current = create();
    return map.current.remove;
  }, []);
  useEffect(() => travel(), [view.serial]);
  useEffect(() => map.current.showMarkers(markers), [markers]);
  useEffect(() => map.current.showLabels(labels, labelZoom), [labels, labelZoom]);

  return <div ref={container} className="bundled-map" role="group" aria-label={name} lang={language} style={THEME} />;
}

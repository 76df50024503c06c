'use dom';

// A browser renders this directly. A phone runs it in a web view, so its props are plain data and its callbacks async.
import 'leaflet/dist/leaflet.css';
import './leaflet/map.css';
import { useFonts } from 'expo-font';
import { useEffect, useEffectEvent, useRef } from 'react';
import { FONT_FILES } from '../font_files';
import { colours, fonts } from '../theme';
import { createLeafletMap } from './leaflet/leaflet_map.js';

const THEME = { '--land': colours.land, '--regular': fonts.regular, '--bold': fonts.bold };

export default function BundledMap({ camera, scene, label, language, onRest, onTouch, onTap, onHold }) {
  useFonts(FONT_FILES);
  const container = useRef(null);
  const map = useRef(null);

  const report = useEffectEvent((name, value) => ({ onRest, onTouch, onTap, onHold })[name](value));
  const create = useEffectEvent(() => createLeafletMap(container.current, camera, report));
  const travel = useEffectEvent(() => map.current.goTo(camera));

  useEffect(() => {
    map.current = create();
    return map.current.remove;
  }, []);
  useEffect(() => travel(), [camera.serial]);
  useEffect(() => map.current.draw(scene), [scene]);

  return <div ref={container} className="bundled-map" role="group" aria-label={label} lang={language} style={THEME} />;
}

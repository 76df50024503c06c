import XmlBuilder from 'fast-xml-builder';

const HEAD = { '@_version': '1.0', '@_encoding': 'UTF-8' };
const ROOT = {
  '@_version': '1.1',
  '@_xmlns': 'http://www.topografix.com/GPX/1/1',
  '@_creator': 'Mountain Peak Tracker',
};

// Garmin's names, which other apps have adopted.
const SYMBOLS = { summit: 'Summit', start: 'Trail Head', settlement: 'City (Small)' };

/**
 * A GPX 1.1 file of waypoints, each `{ lat, lon, elevation, name, text, kind }`. The schema fixes the order of the
 * elements. The text goes in twice, as watches show `cmt` and map apps show `desc`.
 */
export function writeGpx({ name, text, waypoints }) {
  const wpt = waypoints.map((point) => ({
    '@_lat': point.lat,
    '@_lon': point.lon,
    ele: point.elevation,
    name: point.name,
    cmt: point.text,
    desc: point.text,
    sym: SYMBOLS[point.kind],
    type: point.kind,
  }));
  const gpx = { ...ROOT, metadata: { name, desc: text }, wpt };
  return new XmlBuilder({ ignoreAttributes: false, format: true }).build({ '?xml': HEAD, gpx });
}

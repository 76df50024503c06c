// What a hiker takes with them: a day as plain text, and peaks as GPX.
import { distanceKm } from '../../rules/distance.js';
import { writeGpx } from '../../rules/gpx.js';
import { outingsOf, stopsOf } from '../../rules/plans.js';
import { nearestVillageOf, startsOf } from '../../rules/starts.js';
import { fullDayName } from './plan_wording.js';

const SETTLEMENTS = ['village', 'town'];

const lines = (parts) => parts.filter(Boolean).join('\n');

/** With a point in either language, as that is what maps apps read. */
const coordinates = ({ lat, lon }) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

/** What a start's position really is, as the key of its texts. */
function positionKind({ place, place_is_on_the_way }) {
  if (!place) return 'unplaced';
  if (place_is_on_the_way) return 'on_the_way';
  return SETTLEMENTS.includes(place.kind) ? place.kind : 'exact';
}

/** One line for each of a peak's starts, the usual one first, or else for its nearest village. */
export function startLines(peak, { t, localText }, { withCoordinates } = {}) {
  function line(key, name, place) {
    const words = t(`plans.starts.${key}`, { start: name, place: place && localText(place, 'name') });
    return withCoordinates && place ? `${words} – ${coordinates(place)}` : words;
  }
  const village = nearestVillageOf(peak);
  if (village) return [line('none', '', village)];
  return startsOf(peak).map((start) => {
    const kind = positionKind(start);
    const namesMore = SETTLEMENTS.includes(kind) && start.name_bg !== start.place.name_bg;
    return line(namesMore ? 'centre_of' : kind, localText(start, 'name'), start.place);
  });
}

export const legWords = ({ previous, peak }, { t, km, localText }) =>
  t('plans.leg', { distance: km(distanceKm(previous, peak)), peak: localText(previous, 'name') });

function caution(peak, { t, localText }) {
  const rule = localText(peak, 'access');
  return rule && t('plans.caution', { rule });
}

export function outingText(outing, wording) {
  const { t, fullName, metres } = wording;
  const stops = stopsOf(outing).map((stop) =>
    lines([
      `${stop.number}. ${fullName(stop.peak)}, ${metres(stop.peak.elevation_m)}`,
      t('plans.summit_at', { coordinates: coordinates(stop.peak) }),
      stop.previous && legWords(stop, wording),
      ...startLines(stop.peak, wording, { withCoordinates: true }),
      caution(stop.peak, wording),
    ]),
  );
  return [t('plans.text_title', { day: fullDayName(outing.day, wording) }), ...stops, t('plans.accuracy')].join('\n\n');
}

function summitWaypoint(peak, stop, wording) {
  const { t, fullName } = wording;
  const planned = stop?.day && t('plans.gpx_planned', { day: fullDayName(stop.day, wording), number: stop.number });
  // The caution comes first, as a watch cuts a long text short.
  const text = lines([caution(peak, wording), planned, ...startLines(peak, wording), t('plans.accuracy')]);
  return { kind: 'summit', lat: peak.lat, lon: peak.lon, elevation: peak.elevation_m, name: fullName(peak), text };
}

/** One for each place, however many of the peaks it serves. A start of unknown position gets none. */
function startWaypoints(peaks, wording) {
  const { t, localText, fullName } = wording;
  const waypoints = new Map();
  for (const peak of peaks) {
    const described = startLines(peak, wording);
    startsOf(peak).forEach((start, index) => {
      const { place } = start;
      if (!place) return;
      const kind = positionKind(start);
      const names = { place: localText(place, 'name'), start: localText(place, 'name') };
      const name = t(kind === 'on_the_way' ? 'plans.gpx_via' : `plans.starts.${kind}`, names);
      const text = lines([
        waypoints.get(place.id)?.text,
        `${fullName(peak)}:`,
        caution(peak, wording),
        described[index],
      ]);
      const { lat, lon } = place;
      waypoints.set(place.id, { kind: kind === 'exact' ? 'start' : 'settlement', lat, lon, name, text });
    });
  }
  return [...waypoints.values()];
}

/** The summits and their starts. A peak that is planned for a day says so. */
export function peaksGpx({ title, peaks, plans }, wording) {
  const stops = outingsOf(plans).flatMap(stopsOf);
  const stopAt = (peak) => stops.find((stop) => stop.peak === peak);
  return writeGpx({
    name: title,
    text: lines([wording.t('plans.gpx_about'), wording.t('about.peak_credit')]),
    waypoints: [...peaks.map((peak) => summitWaypoint(peak, stopAt(peak), wording)), ...startWaypoints(peaks, wording)],
  });
}

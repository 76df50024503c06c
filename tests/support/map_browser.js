import { findPeak } from '../../rules/catalogue.js';
import { SOFIA } from './samples.js';

/** A guest on the Map tab, with its markers and its list drawn. */
export async function guestOnMap(world, options) {
  const phone = await world.openPhone(options);
  await phone.tap('continue-guest');
  await phone.tap('tab-map');
  await phone.find('near-list').waitFor();
  return phone;
}

export async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Where a marker is, once the map has stopped moving. */
export async function markerPoint(phone, peakId) {
  await phone.settle();
  return middleOf(phone.find(`marker-${peakId}`));
}

export const nameOnMap = (page, id) => page.locator(`.map-label[data-id="${id}"] span`).filter({ visible: true });

export const markerShows = ({ page }, peakId, art) =>
  page.locator(`[data-testid=marker-${peakId}][data-art=${art}]`).waitFor();

export const firstNear = (phone, name) =>
  phone
    .find(/^near-row-/)
    .first()
    .filter({ hasText: name })
    .waitFor();

/** Stores a view as the app does, for the next page to open on. */
export const startingAt =
  ({ lat, lon }, zoom) =>
  (context) =>
    context.addInitScript(
      (value) => localStorage.setItem('settings/last_map_region', JSON.stringify({ format: 1, value })),
      { lat, lon, zoom },
    );

export const nearLyubash = (zoom) => ({ position: SOFIA, prepare: startingAt(findPeak('lyubash'), zoom) });

/** How far Strazha is drawn from Lyubash, which doubles with each step of zoom. */
export async function gapToStrazha(phone) {
  const [[x], [otherX]] = [await markerPoint(phone, 'lyubash'), await markerPoint(phone, 'strazha')];
  return x - otherX;
}

import LatLon from 'geodesy/latlon-spherical.js';

const point = ({ lat, lon }) => new LatLon(lat, lon);

/** From an independent library, on the same 6,371 km sphere. */
export const referenceKm = (from, to) => point(from).distanceTo(point(to)) / 1000;
export const referenceBearing = (from, to) => point(from).initialBearingTo(point(to));

export const referenceOrder = (peaks, from) => [...peaks].sort((a, b) => referenceKm(from, a) - referenceKm(from, b));

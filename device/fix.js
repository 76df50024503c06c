export const toFix = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lon: coords.longitude,
  // In metres, or null where there is none, which iOS says with a negative number.
  accuracy: coords.accuracy >= 0 ? coords.accuracy : null,
  at: timestamp,
});

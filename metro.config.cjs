const { getDefaultConfig } = require('expo/metro-config');

module.exports = {
  ...getDefaultConfig(__dirname),
  // Metro's cache is shared by every checkout on a machine, yet it holds the bundled map's path and the API's address.
  cacheVersion: `${__dirname} ${process.env.EXPO_PUBLIC_API_URL}`,
};

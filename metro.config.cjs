const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const apiAddress = process.env.EXPO_PUBLIC_API_URL ?? '';

/** A phone's release build has no development machine to fall back on, and may not use plain HTTP. */
function requireApiAddress({ dev, platform }) {
  if (dev || platform === 'web' || (apiAddress.startsWith('https://') && URL.canParse(apiAddress))) return;
  throw new Error(
    `A release build for a phone needs the API's https:// address in EXPO_PUBLIC_API_URL, which is "${apiAddress}".`,
  );
}

// The first screen uses a small part of these, so their modules run when first needed. All others run as they are
// imported: for sheets and the map, "when first needed" would be during a tap. Metro takes only a list of exceptions.
const RUN_WHEN_NEEDED = /node_modules.(i18n-js|lodash|@react-navigation|react-native-screens|react-native-web)[\\/]/;
const inlineRequires = { blockList: new Proxy({}, { has: (_, path) => !RUN_WHEN_NEEDED.test(path) }) };

module.exports = {
  ...config,
  // Metro's cache is shared by every checkout on a machine, yet it holds the bundled map's path and the API's address.
  cacheVersion: `${__dirname} ${apiAddress}`,
  transformer: {
    ...config.transformer,
    // Every bundle passes through here, be it for `expo export`, Gradle or Xcode.
    async getTransformOptions(entryPoints, options, ...rest) {
      requireApiAddress(options);
      const { transform } = await config.transformer.getTransformOptions(entryPoints, options, ...rest);
      return { transform: { ...transform, inlineRequires } };
    },
  },
};

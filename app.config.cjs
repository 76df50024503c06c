const { withGradleProperties } = require('expo/config-plugins');
const bg = require('./locales/bg/system.json');
const en = require('./locales/en/system.json');
const { version } = require('./package.json');

const APP_ID = 'app.mountainpeaktracker';
const NAVY = '#004777';
const mapsKey = process.env.GOOGLE_MAPS_API_KEY || undefined;

// A store takes each number once. Google Play's largest is 2,100,000,000.
const buildNumber = process.env.BUILD_NUMBER || '1';
if (!/^[1-9]\d*$/.test(buildNumber) || buildNumber > 2_100_000_000)
  throw new Error(`BUILD_NUMBER must be a whole number from 1 to 2100000000, not "${buildNumber}".`);

// Android's AsyncStorage stops at 6 MB. This is room for an account's 50,000 climbs with the longest notes.
const withRoomForTheDiary = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradle.modResults = [
      ...gradle.modResults.filter((item) => item.key !== key),
      { type: 'property', key, value: '512' },
    ];
    return gradle;
  });

const systemText = ({ app }) => ({
  ios: {
    CFBundleDisplayName: app.short_name,
    NSLocationWhenInUseUsageDescription: app.location_prompt,
    NSMotionUsageDescription: app.motion_prompt,
    NSPhotoLibraryAddUsageDescription: app.photos_prompt,
  },
  android: { app_name: app.short_name },
});

module.exports = () =>
  withRoomForTheDiary({
    name: en.app.name,
    slug: 'mountain-peak-tracker',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/images/icon.png',
    locales: { en: systemText(en), bg: systemText(bg) },
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // A phone's backup is the only other copy of a climb that has not synced.
        RCTAsyncStorageExcludeFromBackup: false,
        // For "Save Image" in the share sheet.
        NSPhotoLibraryAddUsageDescription: en.app.photos_prompt,
      },
    },
    android: {
      package: APP_ID,
      versionCode: Number(buildNumber),
      adaptiveIcon: { foregroundImage: './assets/images/adaptive_icon.png', backgroundColor: NAVY },
      blockedPermissions: [
        'ACCESS_WIFI_STATE',
        'READ_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'VIBRATE',
        'WRITE_EXTERNAL_STORAGE',
      ].map((name) => `android.permission.${name}`),
    },
    experiments: { reactCompiler: true },
    web: { favicon: './assets/images/favicon.png' },
    extra: { hasGoogleMapsKey: Boolean(mapsKey) },
    plugins: [
      // Without scenes, an app built with Xcode 27 stops at launch on iOS 27.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-localization', { supportedLocales: ['en', 'bg'] }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: en.app.location_prompt,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // Never shown. expo-location links Core Motion, and the App Store refuses such a build without this text.
          motionUsagePermission: en.app.motion_prompt,
        },
      ],
      // Its backup rules would leave out the diary. A restored token cannot be decrypted, and reads as none.
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      ['expo-splash-screen', { image: './assets/images/splash.png', imageWidth: 200, backgroundColor: NAVY }],
      ['react-native-maps', { androidGoogleMapsApiKey: mapsKey, iosGoogleMapsApiKey: mapsKey }],
    ],
  });

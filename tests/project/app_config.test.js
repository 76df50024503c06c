import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { test } from 'node:test';

function introspect(settings) {
  const command = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    GOOGLE_MAPS_API_KEY: '',
    BUILD_NUMBER: '',
    ...settings,
  };
  const config = JSON.parse(execFileSync(process.execPath, command, { env, encoding: 'utf8', stdio: 'pipe' }));
  return { config, ...config._internal.modResults };
}

const { config, android, ios } = introspect();
const release = introspect({ GOOGLE_MAPS_API_KEY: 'test-key', BUILD_NUMBER: '42' });

test('the app asks only for the permissions that it uses', () => {
  const asked = android.manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  assert.deepEqual(asked.map(({ $ }) => $['android:name'].split('.').at(-1)).sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
  ]);
  assert.deepEqual(
    Object.keys(ios.infoPlist)
      .filter((key) => /UsageDescription|BackgroundModes/.test(key))
      .sort(),
    [
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
    ],
  );
  assert.match(ios.infoPlist.NSMotionUsageDescription, /does not use/);
});

test('it has its ids, its pictures, and the location prompt in both languages', () => {
  assert.deepEqual([config.ios.bundleIdentifier, config.android.package], Array(2).fill('app.mountainpeaktracker'));
  const splash = config.plugins.find(([name]) => name === 'expo-splash-screen')[1].image;
  assert.ok([config.icon, config.android.adaptiveIcon.foregroundImage, splash].every(existsSync));
  assert.match(config.locales.en.ios.NSLocationWhenInUseUsageDescription, /^Your position/);
  assert.match(config.locales.bg.ios.NSLocationWhenInUseUsageDescription, /^По местоположението/);
});

test('Android’s storage has room for a whole diary', () => {
  assert.equal(android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value, '512');
});

test('the diary is in each phone’s own backup', () => {
  const application = android.manifest.manifest.application[0].$;
  assert.equal(ios.infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  assert.deepEqual(
    Object.entries(application).filter(([name]) => /backup|dataExtraction/i.test(name)),
    [['android:allowBackup', 'true']],
  );
});

test('Android’s own dialogs are light, like the app', () => {
  const style = android.strings.resources.string.find(({ $ }) => $.name === 'expo_system_ui_user_interface_style');
  assert.equal(style._, 'light');
});

test('the Maps key reaches both platforms, and the app knows whether it has one', () => {
  assert.deepEqual([config.extra.hasGoogleMapsKey, release.config.extra.hasGoogleMapsKey], [false, true]);
  assert.equal(release.ios.infoPlist.GMSApiKey, 'test-key');
  assert.match(JSON.stringify(release.android.manifest), /geo\.API_KEY","android:value":"test-key"/);
});

test('one build number reaches both platforms, and one that a store would refuse stops the build', () => {
  assert.deepEqual([ios.infoPlist.CFBundleVersion, config.android.versionCode], ['1', 1]);
  assert.deepEqual([release.ios.infoPlist.CFBundleVersion, release.config.android.versionCode], ['42', 42]);
  assert.throws(() => introspect({ BUILD_NUMBER: '1.5' }), /BUILD_NUMBER must be a whole number/);
});

// What `expo prebuild` writes for Xcode and Gradle, which are themselves not needed for that.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { resolve } from 'node:path';
import { after, test } from 'node:test';
import { scratchFolder } from '../support/scratch.js';

const folder = scratchFolder();
after(folder.remove);
for (const name of ['package.json', 'app.config.cjs', 'locales', 'assets/images'])
  cpSync(name, folder.file(name), { recursive: true });
symlinkSync(resolve('node_modules'), folder.file('node_modules'));
execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
  cwd: folder.path,
  env: { ...process.env, EXPO_OFFLINE: '1', BUILD_NUMBER: '42', GOOGLE_MAPS_API_KEY: 'test-key' },
  stdio: 'pipe',
});

const read = (path) => readFileSync(folder.file(path), 'utf8');
const readIos = (path) => read(`ios/MountainPeakTracker/${path}`);

test('iOS starts the app from a scene, after Google’s map has its key', () => {
  assert.match(readIos('Info.plist'), /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);
  assert.match(readIos('AppDelegate.swift'), /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(readIos('AppDelegate.swift'), /startReactNative/);
  assert.match(readIos('AppDelegate.swift'), /GMSServices\.provideAPIKey\("test-key"\)/);
});

test('iOS explains saving the card to Photos in both languages', () => {
  assert.match(readIos('Supporting/en.lproj/InfoPlist.strings'), /NSPhotoLibraryAddUsageDescription"? = "Saves/);
  assert.match(readIos('Supporting/bg.lproj/InfoPlist.strings'), /NSPhotoLibraryAddUsageDescription"? = "Картичката/);
});

test('only a development build asks for the local network', () => {
  // The build phase takes the text out of a release only while it is the launcher's own.
  assert.match(readIos('Info.plist'), /NSLocalNetworkUsageDescription<\/key>\s*<string>Expo Dev Launcher/);
  assert.match(read('ios/MountainPeakTracker.xcodeproj/project.pbxproj'), /Strip Local Network Keys for Release/);
});

test('a development build opens from the link that Expo gives it', () => {
  assert.match(readIos('Info.plist'), /<string>exp\+mountain-peak-tracker</);
  assert.match(read('android/app/src/main/AndroidManifest.xml'), /android:scheme="exp\+mountain-peak-tracker"/);
});

test('Gradle gets the build number', () => {
  assert.match(read('android/app/build.gradle'), /versionCode 42\n/);
});

test('generating the projects changes nothing in package.json', () => {
  assert.equal(read('package.json'), readFileSync('package.json', 'utf8'));
});

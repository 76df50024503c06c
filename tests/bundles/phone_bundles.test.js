// Reads what `npm run test:bundles` has just exported.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { scratchFolder } from '../support/scratch.js';

const HERMES_MAGIC = 'c61fbc03c103191f';
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
const { fileMetadata } = JSON.parse(readFileSync('.expo/phones/metadata.json'));

for (const platform of ['android', 'ios']) {
  const bundle = readFileSync(`.expo/phones/${fileMetadata[platform].bundle}`);

  test(`the ${platform} bundle is Hermes bytecode`, { skip: !hasCompiler }, () => {
    assert.equal(bundle.subarray(0, 8).toString('hex'), HERMES_MAGIC);
  });

  test(`the ${platform} bundle calls the address it was built with, and holds none of the browser’s code`, () => {
    assert.ok(bundle.includes('https://api.example.com'));
    assert.ok(!bundle.includes('service_worker.js'));
  });
}

// `export:embed` is what Gradle and Xcode run.
for (const [platform, address] of [
  ['android', ''],
  ['ios', 'http://api.example.com'],
]) {
  test(`a release build for ${platform} stops when the API’s address is "${address}"`, (t) => {
    const folder = scratchFolder();
    t.after(folder.remove);
    const command = ['export:embed', '--platform', platform, '--dev', 'false', '--bundle-output', folder.file()];
    const { status, stdout, stderr } = spawnSync(process.execPath, ['node_modules/expo/bin/cli', ...command], {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: address },
      encoding: 'utf8',
    });
    assert.equal(status, 1);
    assert.match(stdout + stderr, /needs the API's https:\/\/ address in EXPO_PUBLIC_API_URL/);
  });
}

import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { scratchFolder } from '../support/scratch.js';

async function freePort() {
  const server = createServer();
  await once(server.listen(0), 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

test('`npm start` serves the API and Expo Go, tells a phone where they are, and stops both', async (t) => {
  const folder = scratchFolder();
  const expoPort = await freePort();
  const child = spawn(process.execPath, ['scripts/start.js', '--localhost', '--port', expoPort], {
    // Headless, Expo neither fetches its debugger nor announces itself on the network.
    env: { ...process.env, PORT: 0, HOST: '127.0.0.1', DATABASE_URL: folder.file(), EXPO_UNSTABLE_HEADLESS: '1' },
  });
  const exited = once(child, 'exit');
  t.after(() => {
    child.kill();
    return exited.then(folder.remove);
  });

  let output = '';
  await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (chunk) => /Waiting on/.test((output += chunk)) && resolve());
    exited.then(() => reject(new Error(output)));
  });
  const api = /API: (\S+)/.exec(output)[1].replace('localhost', '127.0.0.1');
  const expo = `http://localhost:${expoPort}`;

  assert.match(output, /Expo Go for SDK 57[^]*EXPO_OFFLINE=0 npm start[^]*npm run android/);
  assert.equal((await fetch(`${api}/health`)).status, 200);
  const manifest = await (
    await fetch(expo, { headers: { 'expo-platform': 'ios', accept: 'application/json' } })
  ).json();
  assert.match(manifest.extra.expoClient.hostUri, new RegExp(`:${expoPort}$`));
  assert.equal(manifest.extra.expoClient.sdkVersion, '57.0.0');
  const link = await fetch(`${expo}/_expo/link?platform=android&choice=expo-go`, { redirect: 'manual' });
  assert.match(link.headers.get('location'), /^exp:\/\//);

  child.kill('SIGINT');
  assert.deepEqual(await exited, [0, null]);
  for (const address of [api, expo]) await assert.rejects(fetch(address));
});

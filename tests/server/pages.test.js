import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { httpClient } from '../support/http_client.js';
import { startLocalApi } from '../support/local_api.js';
import { manyClimbs } from '../support/samples.js';
import { scratchFolder } from '../support/scratch.js';

const SCRIPT = `index-${'a'.repeat(32)}.js`;
const CODE = 'console.log("A long script");\n'.repeat(1000);

async function startWithBuild(t) {
  const folder = scratchFolder();
  t.after(folder.remove);
  writeFileSync(folder.file('index.html'), '<p>App</p>');
  writeFileSync(folder.file(SCRIPT), CODE);
  const api = await startLocalApi(t, { webRoot: folder.path, operatorContact: 'Ana <ana@example.com>' });
  return { ...api, open: (path, more) => api.call('GET', path, undefined, { accept: 'text/html', ...more }) };
}

const download = ({ url }, path, headers) =>
  httpClient(url, null, { decompress: false, responseType: 'arraybuffer' }).call('GET', path, undefined, headers);

test('every page of the browser build survives a reload, and a missing script is a 404', async (t) => {
  const api = await startWithBuild(t);
  for (const path of ['/', '/peaks/musala', '/badges', '/map?near=42.5']) {
    const { data, headers } = await api.open(path);
    assert.deepEqual([data, headers['cache-control']], ['<p>App</p>', 'no-cache']);
  }
  for (const accept of ['*/*', 'text/html']) {
    const { status, headers } = await api.open(`/_expo/static/js/web/index-${'b'.repeat(32)}.js?v=1`, { accept });
    assert.deepEqual([status, headers['cache-control']], [404, undefined]);
  }
});

test('pages run only their own scripts, cannot be framed, and work over plain HTTP', async (t) => {
  const api = await startWithBuild(t);
  for (const path of ['/', '/peaks/musala', '/privacy', `/${SCRIPT}`]) {
    const { headers } = await api.open(path);
    const policy = headers['content-security-policy'].split(';');
    assert.ok(policy.includes("script-src 'self'") && policy.includes("frame-ancestors 'none'"), path);
    assert.ok(!policy.includes('upgrade-insecure-requests'));
    assert.deepEqual([headers['x-frame-options'], headers['x-content-type-options']], ['DENY', 'nosniff']);
  }
});

test('scripts are compressed for a client that accepts it', async (t) => {
  const api = await startWithBuild(t);
  for (const [encoding, unpack] of Object.entries({ gzip: gunzipSync, br: brotliDecompressSync })) {
    const { data, headers } = await download(api, `/${SCRIPT}`, { 'accept-encoding': encoding });
    assert.equal(String(unpack(data)), CODE);
    assert.match(headers['cache-control'], /immutable/);
    assert.match(headers.vary, /accept-encoding/);
  }
  assert.equal(String((await download(api, `/${SCRIPT}`, { 'accept-encoding': 'identity' })).data), CODE);
});

test('a large pull is compressed for a client that accepts it', async (t) => {
  const api = await startLocalApi(t);
  const hiker = await api.signIn();
  await hiker.putAll(manyClimbs(200));
  const pull = (encoding) =>
    download(api, '/climbs', { authorization: `Bearer ${hiker.token}`, 'accept-encoding': encoding });
  const [plain, packed] = [(await pull('identity')).data, (await pull('gzip')).data];
  assert.equal(JSON.parse(plain).climbs.length, 200);
  assert.deepEqual(gunzipSync(packed), plain);
  assert.ok(packed.length < plain.length / 4);
});

test('the privacy page is in the language asked for, or else the browser’s, and gives the contact as text', async (t) => {
  const api = await startWithBuild(t);
  for (const [path, accepted, words] of [
    ['/privacy', 'de', /lang="en".*planned peaks/s],
    ['/privacy', 'de-DE,bg;q=0.9,en;q=0.8', /<html lang="bg".*планираните върхове/s],
    ['/privacy?language=en', 'bg', /<html lang="en"/],
    ['/privacy?language=bg', 'en', /<html lang="bg"/],
    ['/privacy?language=constructor', 'en', /<html lang="en"/],
  ]) {
    const { data } = await api.open(path, { 'accept-language': accepted });
    assert.match(data, words);
    assert.match(data, /Ana &lt;ana@example\.com&gt;/);
  }
});

import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { compressBuild } from '../../scripts/compress_build.js';
import { httpClient } from '../support/http_client.js';
import { startLocalApi } from '../support/local_api.js';
import { scratchFolder } from '../support/scratch.js';

test('a built script is sent from its compressed copy, and not compressed again', async (t) => {
  const folder = scratchFolder();
  t.after(folder.remove);
  const script = `index-${'a'.repeat(32)}.js`;
  writeFileSync(folder.file(script), Array.from({ length: 5000 }, (_, index) => `draw(${index ** 2});`).join(''));
  compressBuild(folder.path);
  const { url } = await startLocalApi(t, { webRoot: folder.path });
  const { call } = httpClient(url, null, { decompress: false, responseType: 'arraybuffer' });

  for (const [encoding, ending] of Object.entries({ br: 'br', gzip: 'gz' })) {
    const { data, headers } = await call('GET', `/${script}`, undefined, { 'accept-encoding': encoding });
    assert.deepEqual(data, readFileSync(folder.file(`${script}.${ending}`)));
    assert.equal(headers['content-encoding'], encoding);
    assert.match(`${headers['content-type']} ${headers.vary}`, /javascript.*accept-encoding/);
  }
});

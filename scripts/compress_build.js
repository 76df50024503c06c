import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

// Only files with a hash in their name, so that a copy can never be out of date.
const WORTH_IT = /[0-9a-f]{32}\.(js|ttf)$/;
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Writes compressed copies of the large files in `folder`, which the server would otherwise make for each visitor. */
export function compressBuild(folder) {
  for (const name of readdirSync(folder, { recursive: true }).filter((each) => WORTH_IT.test(each))) {
    const path = join(folder, name);
    const content = readFileSync(path);
    writeFileSync(`${path}.br`, brotliCompressSync(content, BROTLI));
    writeFileSync(`${path}.gz`, gzipSync(content));
  }
}

import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { links } from '../navigation/links.js';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const BUILT_FILE = /\/(_expo|assets)\//;

const pathsOf = (screen) => (screen.screens ? Object.values(screen.screens).flatMap(pathsOf) : [screen.path ?? screen]);

/** Only the app's own screens open from the cache. The API and the server's pages share their origin. */
const SCREEN_ADDRESSES = pathsOf(links.config).map(
  (path) => new RegExp(`^/${path.replace(/:\w+/g, '[^/?]+')}/?(\\?|$)`),
);

/** Writes the worker that keeps every file of the build in `folder`. */
export async function writeServiceWorker(folder) {
  // A download that meets a newer deployment, or a page that is not ours, fails whole and is tried again later.
  const withDigest = (file) => ({
    ...file,
    integrity: `sha256-${createHash('sha256')
      .update(readFileSync(join(folder, file.url)))
      .digest('base64')}`,
  });

  const { warnings } = await generateSW({
    swDest: join(folder, 'service_worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['**/*.map', 'metadata.json', 'previous_version.js'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    dontCacheBustURLsMatching: HASHED_NAME,
    manifestTransforms: [(files) => ({ manifest: files.map(withDigest) })],
    navigateFallback: 'index.html',
    navigateFallbackAllowlist: SCREEN_ADDRESSES,
    // Waiting for every tab to close would let one forgotten tab hold back all updates.
    skipWaiting: true,
    clientsClaim: true,
    importScripts: ['previous_version.js'],
    runtimeCaching: [{ urlPattern: BUILT_FILE, handler: 'CacheFirst', options: { cacheName: 'previous-version' } }],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

// Part of the service worker. Workbox deletes a version's files as the next takes over, but an open tab may still ask
// for them. So they are first copied to the cache that scripts/service_worker.js reads such files from.
const PREVIOUS = 'previous-version';

async function keepPreviousVersion() {
  const current = await caches.open(`workbox-precache-v2-${self.registration.scope}`);
  await caches.delete(PREVIOUS);
  const previous = await caches.open(PREVIOUS);
  for (const request of await current.keys()) await previous.put(request, await current.match(request));
}

self.addEventListener('install', (event) => {
  if (self.registration.active) event.waitUntil(keepPreviousVersion());
});

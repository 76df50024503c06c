// The page's side of the service worker that scripts/service_worker.js writes.

// A sheet, or a field that is not a search: a reload would interrupt the hiker, even where a draft is kept.
const WORK_IN_HAND = '[role=dialog], textarea, input:not([enterkeyhint=search])';

async function isOutdated() {
  const reply = await fetch('/index.html');
  const newest = new DOMParser().parseFromString(await reply.text(), 'text/html');
  const [ours, theirs] = [document, newest].map((page) => page.querySelector('script[defer]')?.getAttribute('src'));
  return Boolean(theirs) && theirs !== ours;
}

/** Reloads if a newer version is there, and the hiker would lose nothing by it. */
export async function moveToNewVersion(isGoodMoment = () => true) {
  const outdated = await isOutdated().catch(() => false);
  if (outdated && isGoodMoment() && !document.querySelector(WORK_IN_HAND)) location.reload();
}

// With no signal this fails, and the next connection or return to the app tries again.
const fetchNewest = () =>
  navigator.serviceWorker
    .register('/service_worker.js')
    .then((registration) => registration.update())
    .catch(() => {});

function updateUnseen() {
  // Only a worker's copy is sure to load whole.
  if (document.hidden && navigator.serviceWorker.controller) moveToNewVersion(() => document.hidden);
}

/** Keeps the app and its diary on this device, and the app up to date. Browsers allow it only over HTTPS. */
export function keepOfflineCopy() {
  if (__DEV__ || !navigator.serviceWorker) return;
  navigator.storage.persist();
  if (navigator.onLine) fetchNewest();
  window.addEventListener('online', fetchNewest);
  document.addEventListener('visibilitychange', () => (document.hidden ? updateUnseen() : fetchNewest()));
  navigator.serviceWorker.addEventListener('controllerchange', updateUnseen);
}

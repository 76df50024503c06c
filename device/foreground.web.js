/** A browser's site settings open over the page without hiding it, so regaining focus counts as coming back too. */
export function watchForeground(listener) {
  const report = () => listener(!document.hidden);
  const listening = new AbortController();
  document.addEventListener('visibilitychange', report, { signal: listening.signal });
  window.addEventListener('focus', report, { signal: listening.signal });
  return () => listening.abort();
}

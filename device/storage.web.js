export { default as storage } from '@react-native-async-storage/async-storage';

const QUIET_MS = 50;

/** Reports once another tab has finished a burst of writes. */
export function onOutsideWrite(listener) {
  let timer;
  const wait = () => {
    clearTimeout(timer);
    timer = setTimeout(listener, QUIET_MS);
  };
  window.addEventListener('storage', wait);
  return () => window.removeEventListener('storage', wait);
}

import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/** Reports whether there is a connection, now and on each change. */
export function watchConnection(listener) {
  let hasChanged = false;
  const report = ({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false);
  // On iOS the first answer can take 5 seconds, and must not undo a change that was reported meanwhile.
  getNetworkStateAsync().then(
    (state) => hasChanged || report(state),
    () => {},
  );
  const subscription = addNetworkStateListener((state) => {
    hasChanged = true;
    report(state);
  });
  return () => subscription.remove();
}

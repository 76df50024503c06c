import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/** Reports whether there is a connection, now and on each change. */
export function watchConnection(listener) {
  const report = ({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false);
  getNetworkStateAsync().then(report, () => {});
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
}

import { AppState } from 'react-native';

/** iOS is "inactive" under a permission prompt or the control centre, which is not leaving the app. */
export function watchForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}

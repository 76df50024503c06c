import { BackHandler, Keyboard } from 'react-native';

/** Gives a sheet or dialog the Back button until the result is called. */
export function captureBack(onBack) {
  Keyboard.dismiss();
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}

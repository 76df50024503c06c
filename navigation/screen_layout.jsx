import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CrashGuard } from '../components/crash_guard';
import { colours } from '../components/theme';
import { WordingProvider } from '../state/use_wording';

function ScreenFrame({ children }) {
  return (
    <View style={styles.screen}>
      <WordingProvider outOfView={!useIsFocused()}>{children}</WordingProvider>
    </View>
  );
}

/** Wraps every screen. A crash stays inside its screen, with a button that leads back. */
export function screenLayout({ navigation, children }) {
  return (
    <ScreenFrame>
      <CrashGuard onLeave={() => navigation.canGoBack() && navigation.goBack()}>{children}</CrashGuard>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.ground },
});

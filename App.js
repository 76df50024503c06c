import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { FONT_FILES } from './components/font_files';
import { afterPaint } from './components/hooks/after_paint';
import { TapShield } from './components/controls/tap_shield';
import { CrashGuard } from './components/crash_guard';
import { CLIP, colours, COLUMN_WIDTH } from './components/theme';
import { RootStack } from './navigation/root_stack';
import { account, launch, useLaunch } from './state/services';
import { WordingProvider } from './state/use_wording';

SplashScreen.preventAutoHideAsync();

export default function App() {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const ready = useLaunch((state) => state.ready) && Boolean(hasFonts || fontError);
  useEffect(() => launch(), []);
  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    return afterPaint(account.sync);
  }, [ready]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <TapShield style={styles.window}>
        <View role="main" style={styles.column}>
          {ready && (
            <WordingProvider>
              <CrashGuard>
                <RootStack />
              </CrashGuard>
            </WordingProvider>
          )}
        </View>
      </TapShield>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colours.rule },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, overflow: CLIP, backgroundColor: colours.ground },
});

import { useIsFocused } from '@react-navigation/native';
import { CrashGuard } from '../components/crash_guard';
import { WordingProvider } from '../state/use_wording';

function ScreenWording({ children }) {
  return <WordingProvider outOfView={!useIsFocused()}>{children}</WordingProvider>;
}

/** Wraps every screen. A crash stays inside its screen, with a button that leads back. */
export function screenLayout({ navigation, children }) {
  return (
    <ScreenWording>
      <CrashGuard onLeave={() => navigation.canGoBack() && navigation.goBack()}>{children}</CrashGuard>
    </ScreenWording>
  );
}

import { CrashGuard } from '../components/layout/crash_guard';

/** A navigator's `screenLayout`: a crash stays inside its screen, with a button that leads back. */
export function guardedScreen({ navigation, children }) {
  return <CrashGuard onLeave={() => navigation.canGoBack() && navigation.goBack()}>{children}</CrashGuard>;
}

import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../state/use_wording';
import { Button } from './controls/button';
import { colours, GUTTER } from './theme';
import { RuledHeading } from './layout/headings';

function WayBack({ resetErrorBoundary }) {
  const { t } = useWording();
  return (
    <View role="alert" style={styles.screen}>
      <RuledHeading title={t('crash.title')} line={t('crash.line')} />
      <Button label={t('crash.back')} onPress={resetErrorBoundary} />
    </View>
  );
}

/** `onLeave` should take the hiker away from whatever crashed. */
export function CrashGuard({ onLeave, children }) {
  return (
    <ErrorBoundary FallbackComponent={WayBack} onReset={onLeave}>
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  screen: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    gap: 24,
    padding: GUTTER,
    backgroundColor: colours.ground,
  },
});

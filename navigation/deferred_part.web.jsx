import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { afterPaint } from '../components/hooks/after_paint';
import { colours } from '../components/theme';
import { loadHttp } from '../device/http.web';
import { keepOfflineCopy, moveToNewVersion } from '../device/offline_copy.web';
import { useWording } from '../state/use_wording';

const RETRY_MS = 2000;

// Not React.lazy, which holds its fallback on screen for 300 ms even when the code has already arrived.
const useParts = create(() => ({}));
let requested = false;

function fetchParts() {
  Promise.all([import('./deferred_parts'), loadHttp()]).then(
    ([parts]) => {
      useParts.setState({ ...parts });
      // Last, so that its downloads hold up nothing that the hiker is waiting for.
      keepOfflineCopy();
    },
    () => {
      // Either there is no signal, or a deployment has taken this version's script away.
      moveToNewVersion();
      setTimeout(fetchParts, RETRY_MS);
    },
  );
}

/** A component that stands for one of the later parts. The first to be shown fetches them all. */
export function deferredPart(name, { quiet } = {}) {
  return function DeferredPart(props) {
    const { t } = useWording();
    const Part = useParts((parts) => parts[name]);
    useEffect(() => {
      if (!requested) afterPaint(fetchParts);
      requested = true;
    }, []);
    if (Part) return <Part {...props} />;
    return quiet ? null : (
      <ActivityIndicator aria-label={t('common.loading')} color={colours.teal} style={styles.waiting} />
    );
  };
}

const styles = StyleSheet.create({
  waiting: { flex: 1 },
});

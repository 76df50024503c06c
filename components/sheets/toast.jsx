import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useOverlays } from '../../state/overlays';
import { AppText } from '../controls/app_text';
import { colours, GUTTER, surfaces } from '../theme';

const SHOWN_MS = 3500;
// Any larger, and it would hide the search box that follows "Save and log another".
const LARGEST_SCALE = 1.3;

/** At the top, where no sheet or keyboard can cover it. */
export function Toast() {
  const toast = useOverlays((overlays) => overlays.toast);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.place, { top: top + 8 }]}>
      {toast && (
        <View testID="toast" style={styles.toast}>
          <AppText kind="strong" colour="white" centred maxScale={LARGEST_SCALE}>
            {toast.text}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: GUTTER, right: GUTTER, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    ...surfaces.floating,
    backgroundColor: colours.night,
    borderRadius: 10,
    paddingHorizontal: 18,
    paddingVertical: 12,
  },
});

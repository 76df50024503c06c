import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '../../state/diary_hooks';
import { hideToast, lowerToasts, useOverlays, withdrawToastAction } from '../../state/overlays';
import { AppText } from '../controls/app_text';
import { Tappable } from '../controls/tappable';
import { colours, GUTTER, PINNED_SCALE, surfaces } from '../theme';

const SHOWN_MS = 3500;
const SHOWN_WITH_ACTION_MS = 10000;

const useIsCovered = () => useOverlays(({ sheet, dialog }) => Boolean(sheet || dialog));

function ToastAction({ label, onPress, testID = 'toast-action' }) {
  function press() {
    hideToast();
    onPress();
  }
  return (
    <Tappable testID={testID} onPress={press} style={styles.action}>
      <AppText kind="strong" colour="amber" maxScale={PINNED_SCALE}>
        {label}
      </AppText>
    </Tappable>
  );
}

/** Draws the current toast, if there is one. Only its action takes taps. */
export function ToastSlot({ isEmpty, style, onLayout }) {
  const toast = useOverlays((overlays) => overlays.toast);
  return (
    <View testID="toast-slot" role="status" onLayout={onLayout} style={[styles.slot, style]}>
      {toast && !isEmpty && (
        <View testID="toast" style={styles.toast}>
          <View style={styles.message}>
            <AppText kind="strong" colour="white" centred={!toast.action} maxScale={PINNED_SCALE}>
              {toast.text}
            </AppText>
          </View>
          {toast.action && <ToastAction {...toast.action} />}
        </View>
      )}
    </View>
  );
}

/** While this is drawn, toasts show at the foot of its parent. For a screen with a title where they would go. */
export function LowToastSlot() {
  const isCovered = useIsCovered();
  useEffect(() => lowerToasts(), []);
  return <ToastSlot isEmpty={isCovered} style={styles.low} />;
}

/** Times and speaks every toast. It shows them at the top, except over a sheet, which finds them a place itself. */
export function Toast() {
  const toast = useOverlays((overlays) => overlays.toast);
  const isCovered = useIsCovered();
  const isLow = useOverlays((overlays) => overlays.isToastLow);
  // Time spent admiring new badges must not use up the chance to undo.
  const isHeld = useOverlays((overlays) => Boolean(overlays.toast?.action) && overlays.sheet?.kind === 'unlock');
  const session = useSession();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast]);

  useEffect(() => {
    if (!toast || isHeld) return;
    const timer = setTimeout(hideToast, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, isHeld]);

  // An action belongs to the account that it was offered to.
  useEffect(() => withdrawToastAction, [session]);

  // The slot stays, as a browser speaks only what enters a status that is already there.
  return <ToastSlot isEmpty={isCovered || isLow} style={{ top: top + 8 }} />;
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', left: GUTTER, right: GUTTER, alignItems: 'center', pointerEvents: 'box-none' },
  low: { bottom: 12 },
  toast: {
    ...surfaces.floating,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colours.night,
    borderRadius: 10,
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, paddingHorizontal: 18, paddingVertical: 12, pointerEvents: 'none' },
  action: { justifyContent: 'center', paddingRight: 18 },
});

import { create } from 'zustand';

/** What lies over the screens. A sheet or dialog is `{ kind, props, key }`; a toast is `{ text, action, key }`. */
export const useOverlays = create(() => ({ sheet: null, dialog: null, toast: null, isToastLow: false }));

let lastKey = 0;
const show = (layer, content) => useOverlays.setState({ [layer]: { ...content, key: ++lastKey } });

export const openSheet = (kind, props) => show('sheet', { kind, props });
export const openDialog = (kind, props) => show('dialog', { kind, props });
export const showToast = (text, { action } = {}) => show('toast', { text, action });

export const closeDialog = () => useOverlays.setState({ dialog: null });
export const closeOverlays = () => useOverlays.setState({ sheet: null, dialog: null });
export const hideToast = () => useOverlays.setState({ toast: null });
export const withdrawToastAction = () => void (useOverlays.getState().toast?.action && hideToast());

/** Takes toasts away from the top of the screen, until the function that it returns is called. */
export function lowerToasts() {
  useOverlays.setState({ isToastLow: true });
  return () => useOverlays.setState({ isToastLow: false });
}

/** Returns a function that closes the sheet that is open now, and leaves alone one that has replaced it since. */
export function closerOfOpenSheet() {
  const { sheet } = useOverlays.getState();
  return () => void (useOverlays.getState().sheet === sheet && closeOverlays());
}

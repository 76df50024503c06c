import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { createContext, useContext, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWording } from '../../state/use_wording';
import { IconButton } from '../controls/button';
import { FollowingScroll } from '../controls/kept_in_view';
import { CLIP, GUTTER, TOUCH } from '../theme';
import { Drawer } from './drawer';
import { DrawerHeader } from './drawer_header';
import { Layer } from './layer';
import { ToastSlot } from './toast';

const TOP_GAP = 8;
/** As on a small phone with the keyboard up. */
const CRAMPED_HEIGHT = 460;

const FooterContext = createContext(null);

/**
 * A modal sheet, as tall as its content or, if `tall`, as the screen allows. The X and the Back button call `onBack`,
 * which may step back within the sheet; a swipe or a tap outside calls `onClose`.
 */
export function Sheet({ title, tall, onClose, onBack = onClose, children }) {
  const { t } = useWording();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [room, setRoom] = useState(window.height - insets.top - TOP_GAP);
  const [sheetHeight, setSheetHeight] = useState(Infinity);
  const [footerHeight, setFooterHeight] = useState(0);
  const [toastHeight, setToastHeight] = useState(0);
  const paddingBottom = room < CRAMPED_HEIGHT ? 8 : insets.bottom + 12;
  // A toast goes above the sheet if it fits there, and otherwise just over the buttons: never on the title.
  const toastPlace =
    room - sheetHeight >= Math.max(toastHeight, TOUCH) ? { top: 0 } : { bottom: paddingBottom + footerHeight };
  const closeButton = <IconButton testID="sheet-close" label={t('common.close')} icon={faXmark} onPress={onBack} />;

  return (
    <Layer label={title} onClose={onClose} onBack={onBack}>
      <View
        testID="sheet-room"
        style={[styles.room, { marginTop: insets.top + TOP_GAP }]}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      >
        <Drawer
          header={<DrawerHeader title={title} after={closeButton} />}
          tall={tall}
          onClose={() => onClose()}
          onLayout={({ nativeEvent }) => setSheetHeight(nativeEvent.layout.height)}
          style={{ paddingBottom }}
        >
          <FooterContext value={setFooterHeight}>{children}</FooterContext>
        </Drawer>
        <ToastSlot style={toastPlace} onLayout={({ nativeEvent }) => setToastHeight(nativeEvent.layout.height)} />
      </View>
    </Layer>
  );
}

/** The part of a sheet that scrolls, and gives way when the sheet is short. */
export function SheetScroll({ contentStyle, ...rest }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={[styles.content, contentStyle]}
      {...rest}
    />
  );
}

/** The same for a form: it keeps what is being typed in view. */
export function SheetFields(props) {
  return <FollowingScroll style={styles.scroll} contentStyle={[styles.content, styles.fields]} {...props} />;
}

/** The buttons under a sheet's scrolling part. They stay in view, and a toast keeps off them. */
export function SheetFooter({ children }) {
  const setHeight = useContext(FooterContext);
  useEffect(() => () => setHeight(0), [setHeight]);
  return (
    <View style={styles.footer} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // A plain view, because on Android the gesture root ignores pointerEvents and would take the scrim's taps.
  room: { flex: 1, justifyContent: 'flex-end', overflow: CLIP, pointerEvents: 'box-none' },
  scroll: { flexGrow: 1, flexShrink: 1 },
  content: { paddingHorizontal: GUTTER, paddingVertical: 2 },
  footer: { paddingHorizontal: GUTTER, paddingTop: 8, gap: 8 },
  fields: { gap: 10 },
});

import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { closeDialog } from '../../state/overlays';
import { useWording } from '../../state/use_wording';
import { Button } from '../controls/button';
import { ButtonRow } from '../controls/button_row';
import { AppText } from '../controls/app_text';
import { GUTTER, surfaces } from '../theme';
import { Layer } from './layer';

/** Asks before something that cannot be undone. `confirm` holds the props of the button that does it. */
export function Dialog({ title, text, confirm, children }) {
  const { t } = useWording();
  return (
    <Layer label={title} onClose={closeDialog}>
      <View style={[styles.card, { marginTop: useSafeAreaInsets().top + GUTTER }]}>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <AppText role="heading" aria-level={2} kind="title">
            {title}
          </AppText>
          <AppText kind="paragraph">{text}</AppText>
          {children}
          <ButtonRow>
            <Button testID="dialog-cancel" kind="outline" label={t('common.cancel')} onPress={closeDialog} />
            <Button testID="dialog-confirm" kind="danger" {...confirm} />
          </ButtonRow>
        </ScrollView>
      </View>
    </Layer>
  );
}

export function ConfirmDialog({ label, onConfirm, ...rest }) {
  function confirm() {
    closeDialog();
    onConfirm();
  }
  return <Dialog confirm={{ label, onPress: confirm }} {...rest} />;
}

const styles = StyleSheet.create({
  card: { ...surfaces.tile, flexShrink: 1, margin: GUTTER, padding: 0 },
  content: { padding: GUTTER, gap: 12 },
});

import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { closeDialog } from '../../state/overlays';
import { useWording } from '../../state/use_wording';
import { Button } from '../controls/button';
import { ButtonRow } from '../controls/button_row';
import { AppText } from '../controls/app_text';
import { GUTTER, surfaces } from '../theme';
import { Layer } from './layer';

/**
 * Asks before something that cannot be undone. `confirm` holds the props of the button that does it. While it is
 * `locked`, nothing closes it.
 */
export function Dialog({ title, subject, text, confirm, locked, cancelLabel, children }) {
  const { t } = useWording();
  const cancel = () => locked || closeDialog();
  return (
    <Layer label={title} onClose={cancel}>
      <View style={[styles.card, { marginTop: useSafeAreaInsets().top + GUTTER }]}>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <AppText role="heading" aria-level={2} kind="title">
            {title}
          </AppText>
          {subject && <AppText kind="strong">{subject}</AppText>}
          <AppText kind="paragraph">{text}</AppText>
          {children}
          <ButtonRow>
            <Button
              testID="dialog-cancel"
              kind="outline"
              label={cancelLabel ?? t('common.cancel')}
              disabled={locked}
              onPress={cancel}
            />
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

import { StyleSheet, View } from 'react-native';
import { openDialog, showToast } from '../../state/overlays';
import { account } from '../../state/services';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { Button } from '../controls/button';
import { surfaces } from '../theme';

export function AccountCard({ session }) {
  const { t } = useWording();
  const signOut = () => account.signOut().catch(() => showToast(t('account.sign_out_failed')));

  function askToSignOut() {
    const count = [...session.diary.store.getState().rows.values()].filter((row) => row.sync_state !== 'synced').length;
    if (count === 0) return signOut();
    openDialog('confirm', {
      title: t('account.sign_out_title'),
      text: t('account.unsynced', { count }),
      label: t('account.sign_out'),
      onConfirm: signOut,
    });
  }

  return (
    <View style={styles.card}>
      <AppText kind="strong" selectable>
        {session.email}
      </AppText>
      <Button testID="sign-out" kind="outline" label={t('account.sign_out')} onPress={askToSignOut} />
      <Button
        testID="delete-account"
        kind="dangerOutline"
        label={t('account.delete')}
        onPress={() => openDialog('deleteAccount')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.tile, gap: 10 },
});

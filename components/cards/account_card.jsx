import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { openDialog, showToast } from '../../state/overlays';
import { account, useLaunch } from '../../state/services';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { Button } from '../controls/button';
import { surfaces } from '../theme';
import { NoticeCard } from './notice_card';

export function AccountCard({ session }) {
  const { t } = useWording();
  const deleting = useStore(account.store, (state) => state.deleting);
  const signOut = () => account.signOut().catch(() => showToast(t('account.sign_out_failed')));

  function askToSignOut() {
    const count = session.diary.unsyncedCount();
    // The phone may think that it is online on a hut's Wi-Fi; a failing sync knows better.
    const isCutOff =
      !useLaunch.getState().online || ['unreachable', 'failed'].includes(session.sync.store.getState().failure);
    const warnings = [count > 0 && t('account.unsynced', { count }), isCutOff && t('account.offline_sign_out')];
    if (!warnings.some(Boolean)) return signOut();
    openDialog('confirm', {
      title: t('account.sign_out_title'),
      text: warnings.filter(Boolean).join('\n\n'),
      label: t('account.sign_out'),
      onConfirm: signOut,
    });
  }

  return (
    <View style={styles.card}>
      <AppText kind="strong" selectable>
        {session.email}
      </AppText>
      {deleting && <NoticeCard tone="caution" text={t('account.delete_unknown')} />}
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

import { StyleSheet, View } from 'react-native';
import { InvitationCard } from '../components/cards/invitation_card';
import { Button } from '../components/controls/button';
import { LanguageChoice } from '../components/controls/language_choice';
import { Words } from '../components/controls/words';
import { RuledHeading, SectionHeading } from '../components/layout/headings';
import { Page, TabFrame } from '../components/layout/page';
import { surfaces } from '../components/theme';
import { useSession } from '../state/diary_hooks';
import { openDialog, showToast } from '../state/overlays';
import { account } from '../state/services';
import { useWording } from '../state/use_wording';

const ABOUT = ['independent', 'stores', 'estimates', 'peak_credit', 'map_credit', 'art_credit'];

function AccountCard({ session }) {
  const { t } = useWording();
  const signOut = () => account.signOut().catch(() => showToast(t('settings.sign_out_failed')));

  function askToSignOut() {
    const count = [...session.diary.store.getState().rows.values()].filter((row) => row.sync_state !== 'synced').length;
    if (count === 0) return signOut();
    openDialog('confirm', {
      title: t('settings.sign_out_title'),
      text: t('settings.unsynced', { count }),
      label: t('settings.sign_out'),
      onConfirm: signOut,
    });
  }

  return (
    <View style={styles.card}>
      <Words kind="strong" selectable>
        {session.email}
      </Words>
      <Button testID="sign-out" kind="outline" label={t('settings.sign_out')} onPress={askToSignOut} />
      <Button
        testID="delete-account"
        kind="dangerOutline"
        label={t('settings.delete')}
        onPress={() => openDialog('deleteAccount')}
      />
    </View>
  );
}

export function SettingsScreen() {
  const { t } = useWording();
  const session = useSession();
  return (
    <TabFrame>
      <Page inTab>
        <RuledHeading title={t('tabs.settings')} />
        <SectionHeading>{t('settings.language_and_units')}</SectionHeading>
        <View style={styles.card}>
          <LanguageChoice />
          <Words kind="paragraph">{t('settings.units')}</Words>
        </View>
        <SectionHeading>{t('settings.account')}</SectionHeading>
        {session ? <AccountCard session={session} /> : <InvitationCard />}
        <SectionHeading>{t('about.title')}</SectionHeading>
        <View style={styles.card}>
          {ABOUT.map((topic) => (
            <Words
              key={topic}
              {...(topic.endsWith('credit') ? { kind: 'small', colour: 'muted' } : { kind: 'paragraph' })}
            >
              {t(`about.${topic}`)}
            </Words>
          ))}
        </View>
      </Page>
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.tile, gap: 10 },
});

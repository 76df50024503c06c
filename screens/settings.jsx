import { StyleSheet, View } from 'react-native';
import { AboutCard } from '../components/cards/about_card';
import { AccountCard } from '../components/cards/account_card';
import { ExportCard } from '../components/cards/export_card';
import { InvitationCard } from '../components/cards/invitation_card';
import { LanguageChoice } from '../components/controls/language_choice';
import { AppText } from '../components/controls/app_text';
import { RuledHeading, SectionHeading } from '../components/layout/headings';
import { Page, TabFrame } from '../components/layout/page';
import { surfaces } from '../components/theme';
import { useSession } from '../state/diary_hooks';
import { useWording } from '../state/use_wording';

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
          <AppText kind="paragraph">{t('settings.units')}</AppText>
        </View>
        {session && <SectionHeading>{t('tabs.diary')}</SectionHeading>}
        {session && <ExportCard diary={session.diary} />}
        <SectionHeading>{t('settings.account')}</SectionHeading>
        {session ? <AccountCard session={session} /> : <InvitationCard />}
        <SectionHeading>{t('about.title')}</SectionHeading>
        <AboutCard />
      </Page>
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.tile, gap: 10 },
});

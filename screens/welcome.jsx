import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { NoticeCard } from '../components/cards/notice_card';
import { SignInCard } from '../components/cards/sign_in_card';
import { Button } from '../components/controls/button';
import { LanguageChoice } from '../components/controls/language_choice';
import { PrivacyLink } from '../components/controls/privacy_link';
import { AppText } from '../components/controls/app_text';
import { RuledHeading } from '../components/layout/headings';
import { Page, TabFrame } from '../components/layout/page';
import { Panorama } from '../components/pictures/panorama';
import { findPeak } from '../rules/catalogue.js';
import { openSheet } from '../state/overlays';
import { account } from '../state/services';
import { changeSetting } from '../state/settings';
import { stopAwaitingCode } from '../state/use_sign_in';
import { useWording } from '../state/use_wording';

/** The first screen, and the one that a guest is sent to. `log` names the peak whose form they were after. */
export function WelcomeScreen({ route, navigation }) {
  const { t } = useWording();
  const ended = useStore(account.store, (state) => state.ended);
  const log = route.params?.log;

  function browse() {
    stopAwaitingCode();
    if (route.name === 'SignIn') navigation.goBack();
    else changeSetting('guest', true);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <TabFrame>
        <Page style={styles.page}>
          <LanguageChoice style={styles.languages} />
          <Panorama />
          <RuledHeading title={t('app.name')} line={t('app.tagline')} />
          {log && <NoticeCard testID="sign-in-prompt" text={t('sign_in.to_log')} />}
          {ended && !log && <NoticeCard text={t(`account.${ended}`)} />}
          <SignInCard onSignedIn={() => log && openSheet('climb', { peakId: findPeak(log)?.id })} />
          <Button testID="continue-guest" kind="link" label={t('sign_in.guest')} onPress={browse} />
          <AppText kind="tiny" colour="muted" centred>
            {t('about.independent')}
          </AppText>
          <PrivacyLink testID="welcome-privacy" />
        </Page>
      </TabFrame>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  page: { flexGrow: 1, justifyContent: 'center' },
  languages: { justifyContent: 'center' },
});

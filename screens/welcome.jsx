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
import { useGrantPlan } from '../state/plan_hooks';
import { account } from '../state/services';
import { changeSetting } from '../state/settings';
import { stopAwaitingCode } from '../state/use_sign_in';
import { useWording } from '../state/use_wording';

/** The first screen, and the one that a guest is sent to. They were after the form to `log` a peak, or to `plan` one. */
export function WelcomeScreen({ route, navigation }) {
  const { t } = useWording();
  const ended = useStore(account.store, (state) => state.ended);
  const { log, plan } = route.params ?? {};
  const prompt = (log && t('sign_in.to_log')) || (plan && t('plans.sign_in'));
  const grantPlan = useGrantPlan();

  function goOn() {
    if (log) openSheet('climb', { peakId: findPeak(log)?.id });
    if (plan) grantPlan(route.params);
  }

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
          {prompt && <NoticeCard testID="sign-in-prompt" text={prompt} />}
          {ended && !prompt && <NoticeCard text={t(`account.${ended}`)} />}
          <SignInCard onSignedIn={goOn} />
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

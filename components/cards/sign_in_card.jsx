import { StyleSheet, View } from 'react-native';
import { CODE_MINUTES } from '../../rules/sign_in.js';
import { showToast } from '../../state/overlays';
import { useSignIn } from '../../state/use_sign_in';
import { useWording } from '../../state/use_wording';
import { Button } from '../controls/button';
import { TextField } from '../controls/field';
import { AppText } from '../controls/app_text';
import { surfaces, typeScale } from '../theme';

function describe({ name, waitMs = 0 }, t) {
  const minutes = Math.ceil(waitMs / 60000) || 1;
  const wait =
    minutes > 90 ? t('sign_in.hours', { count: Math.ceil(minutes / 60) }) : t('sign_in.minutes', { count: minutes });
  return t(`sign_in.problems.${name}`, { wait });
}

export function SignInCard({ onSignedIn }) {
  const { t, language } = useWording();
  const form = useSignIn({ language, onSignedIn });
  const problemOf = (field) => form.problem?.field === field && describe(form.problem, t);
  const send = () => form.sendCode(() => form.sendsAgain && showToast(t('sign_in.sent_again')));

  return (
    <View style={styles.card}>
      <TextField
        testID="email-input"
        label={t('sign_in.email')}
        problem={problemOf('email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={form.email}
        onChangeText={form.typeEmail}
        onSubmitEditing={send}
      />
      {form.asksForCode && (
        <>
          <AppText testID="code-sent-to" kind="small" colour="muted">
            {t('sign_in.sent', { email: form.sentTo, minutes: CODE_MINUTES })}
          </AppText>
          <TextField
            testID="code-input"
            label={t('sign_in.code')}
            problem={problemOf('code')}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            value={form.code}
            onChangeText={form.typeCode}
            style={styles.code}
          />
          {form.retryCode && <Button testID="retry-code" label={t('common.retry')} onPress={form.retryCode} />}
        </>
      )}
      <Button
        testID="send-code"
        kind={form.sendsAgain ? 'outline' : 'primary'}
        label={t(form.sendsAgain ? 'sign_in.resend' : 'sign_in.send')}
        busy={form.busy}
        onPress={send}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.tile, gap: 12 },
  code: { ...typeScale.title, letterSpacing: 6, textAlign: 'center' },
});

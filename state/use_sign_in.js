import { useRef, useState } from 'react';
import { clock } from '../device/clock';
import { CODE_LENGTH, CODE_MINUTES, codeDigits, parseEmail } from '../rules/sign_in.js';
import { account } from './services';
import { changeSetting, useSettings } from './settings';

const EXPLAINED_CODES = ['invalid_email', 'undeliverable_email', 'wrong_code'];
const CAUSES = { unreachable: 'offline', storage: 'storage', newer_format: 'newer_format' };

function causeOf({ kind, code, details }, field) {
  if (details?.out_of_tries) return 'out_of_tries';
  if (EXPLAINED_CODES.includes(code)) return code;
  if (kind === 'throttled') return field === 'email' ? 'too_many_codes' : 'too_many_tries';
  // The keychain's failures have no kind.
  return CAUSES[kind ?? 'storage'] ?? 'server';
}

const pendingSignIn = () => useSettings.getState().pending_sign_in;
const keepPending = (pending) => changeSetting('pending_sign_in', pending);

/** The address whose code has yet to be entered, if any: a phone may close the app while the hiker reads the mail. */
export function awaitedAddress() {
  const pending = pendingSignIn();
  return pending && clock.now() < pending.until ? pending.email : null;
}

export const stopAwaitingCode = () => keepPending(null);

function startingForm() {
  const sentTo = awaitedAddress();
  return { email: sentTo ?? '', code: '', sentTo, asksForCode: Boolean(sentTo), problem: null, busy: false };
}

/**
 * The sign-in form. `sentTo` is the address that holds a code. A `problem` has the `field` that it belongs to,
 * a `name` under `sign_in.problems`, and the `waitMs` of a limit.
 */
export function useSignIn({ language, onSignedIn }) {
  const [form, setForm] = useState(startingForm);
  const update = (changes) => setForm((before) => ({ ...before, ...changes }));
  const underWay = useRef(false);

  async function attempt(field, request, recover) {
    if (underWay.current) return;
    underWay.current = true;
    update({ busy: true, problem: null });
    await request().catch((failure) => {
      update({ problem: { field, name: causeOf(failure, field), waitMs: failure.retryAfterMs } });
      recover(failure);
    });
    underWay.current = false;
    update({ busy: false });
  }

  function sendCode(onSent) {
    const email = parseEmail(form.email);
    if (!email) return update({ problem: { field: 'email', name: 'invalid_email' } });
    const earlier = pendingSignIn();
    const askForCode = () => update({ sentTo: email, asksForCode: true, code: '' });
    attempt(
      'email',
      async () => {
        // Before the reply, since the letter can arrive first.
        keepPending({ email, until: clock.now() + CODE_MINUTES * 60000 });
        await account.requestCode({ email, language });
        askForCode();
        onSent();
      },
      // Past a limit, the last code that was sent may still work.
      ({ kind }) => (kind === 'throttled' ? askForCode() : keepPending(earlier)),
    );
  }

  function verify(code) {
    attempt(
      'code',
      async () => {
        await account.signIn({ email: form.sentTo, code, language });
        stopAwaitingCode();
        onSignedIn();
      },
      ({ kind }) => kind === 'unauthorized' && update({ code: '' }),
    );
  }

  function typeCode(text) {
    const code = codeDigits(text).slice(0, CODE_LENGTH);
    update({ code });
    if (code.length === CODE_LENGTH) verify(code);
  }

  const holdsCode = (email) => form.sentTo !== null && parseEmail(email) === form.sentTo;

  return {
    ...form,
    sendsAgain: holdsCode(form.email),
    sendCode,
    typeCode,
    retryCode: form.problem && form.code.length === CODE_LENGTH ? () => verify(form.code) : null,
    typeEmail: (email) => update({ email, problem: null, asksForCode: holdsCode(email) }),
  };
}

import { useRef, useState } from 'react';
import { CODE_LENGTH, codeDigits, parseEmail } from '../rules/sign_in.js';
import { account } from './services';

const EXPLAINED_CODES = ['invalid_email', 'wrong_code', 'rate_limited'];

function problemOf({ kind, code, retryAfterMs }) {
  const cause = kind === 'unreachable' ? 'offline' : kind ? 'server' : 'storage';
  return { name: EXPLAINED_CODES.includes(code) ? code : cause, minutes: Math.ceil(retryAfterMs / 60000) || 1 };
}

/** The sign-in form. `sentTo` is the address that holds a code; `problem.name` is a key under `sign_in.problems`. */
export function useSignIn({ language, onSignedIn }) {
  const [form, setForm] = useState({ email: '', code: '', sentTo: null, problem: null, busy: false });
  const update = (changes) => setForm((before) => ({ ...before, ...changes }));
  const underWay = useRef(false);

  async function attempt(request, recover) {
    if (underWay.current) return;
    underWay.current = true;
    update({ busy: true, problem: null });
    await request().catch((failure) => update({ problem: problemOf(failure), ...recover(failure) }));
    underWay.current = false;
    update({ busy: false });
  }

  function sendCode(onSent) {
    const email = parseEmail(form.email);
    if (!email) return update({ problem: { name: 'invalid_email' } });
    attempt(
      async () => {
        await account.requestCode({ email, language });
        update({ sentTo: email, code: '' });
        onSent();
      },
      // The last code that was sent may still work.
      ({ kind }) => kind === 'throttled' && { sentTo: email },
    );
  }

  function verify(code) {
    attempt(
      () => account.signIn({ email: form.sentTo, code, language }).then(onSignedIn),
      ({ kind }) => kind === 'unauthorized' && { code: '' },
    );
  }

  function typeCode(text) {
    const code = codeDigits(text).slice(0, CODE_LENGTH);
    update({ code });
    if (code.length === CODE_LENGTH) verify(code);
  }

  return {
    ...form,
    sendCode,
    typeCode,
    retryCode: form.problem && form.code.length === CODE_LENGTH ? () => verify(form.code) : null,
    typeEmail: (email) =>
      update({ email, problem: null, sentTo: parseEmail(email) === form.sentTo ? form.sentTo : null }),
  };
}

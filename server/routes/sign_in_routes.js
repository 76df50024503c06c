import { codeDigits, LANGUAGES, parseEmail } from '../../rules/sign_in.js';
import { languageOf, signIn } from '../accounts.js';
import { newCode, redeemCode, storeCode } from '../codes.js';
import { Refusal } from '../errors.js';
import { addressLimit, clientLimit, refund, spend } from '../rate_limits.js';

const bodyWith = (fields) => ({
  schema: {
    body: {
      type: 'object',
      required: fields,
      properties: { email: { type: 'string' }, code: { type: 'string' }, language: { enum: LANGUAGES } },
    },
  },
});

function emailIn(body) {
  const email = parseEmail(body.email);
  if (!email) throw new Refusal('invalid_email');
  return email;
}

export async function signInRoutes(app, { db, now, sendCode }) {
  app.post('/auth/code', bodyWith(['email']), async (request, reply) => {
    const email = emailIn(request.body);
    const language = request.body.language ?? (await languageOf(db, email)) ?? 'en';
    const askedAt = now();
    await spend(db, [addressLimit(email), clientLimit(request.ip)], askedAt);

    const code = newCode();
    try {
      await sendCode({ email, code, language });
    } catch (error) {
      // A mail server's own words can quote the message, so only its codes are logged.
      request.log.error({ reason: error.code, status: error.responseCode }, 'Mail could not be sent');
      // Our outage must not lock a hiker out for an hour. The code was never stored, so no guess is gained.
      await refund(db, addressLimit(email), askedAt);
      throw new Refusal('mail_unavailable');
    }
    await storeCode(db, email, code, now());
    return reply.code(204).send();
  });

  app.post('/auth/verify', bodyWith(['email', 'code']), async ({ body }) => {
    const email = emailIn(body);
    if (!(await redeemCode(db, email, codeDigits(body.code), now()))) throw new Refusal('wrong_code');
    return signIn(db, { email, language: body.language }, now());
  });
}

import { domainToASCII } from 'node:url';
import punycode from 'punycode.js/punycode.js';
import { codeDigits, LANGUAGES, parseEmail } from '../../rules/sign_in.js';
import { languageOf, signIn } from '../accounts.js';
import { issueCode, redeemCode } from '../codes.js';
import { Refusal } from '../errors.js';
import { blamesRecipient } from '../mailer.js';
import { networksOf } from '../networks.js';
import { countHit, takeBackHit } from '../rate_limits.js';
import { codesForClient, codesToAddress, wrongTriesByClient } from '../sign_in_limits.js';
import { waitAtMost } from '../wait_at_most.js';

// The app waits 15 s for a reply. A slower letter goes on after it, and its code is stored already.
const MAIL_WAIT = 10000;

const OUT_OF_TRIES = { out_of_tries: true, message: 'code has had too many wrong tries; ask for a new one' };

const bodyWith = (fields) => ({
  schema: {
    body: {
      type: 'object',
      required: fields,
      properties: { email: { type: 'string' }, code: { type: 'string' }, language: { enum: LANGUAGES } },
    },
  },
});

// Phones lack the full IDNA tables, by which a domain with, say, an invisible letter is a second name of another.
function hasOneSpelling(domain) {
  const encoded = punycode.toASCII(domain);
  return encoded === domain || encoded === domainToASCII(domain);
}

function claimIn({ body, ip }) {
  const email = parseEmail(body.email);
  if (!email || !hasOneSpelling(email.split('@')[1])) throw new Refusal('invalid_email');
  return { email, networks: networksOf(ip) };
}

export async function signInRoutes(app, { db, now, sendCode }) {
  const deliveries = new Set();
  app.addHook('onClose', () => Promise.allSettled(deliveries));

  async function deliver({ email, networks, language }) {
    const askedAt = now();
    const [ofAddress, ofClient] = [codesToAddress(email, networks), codesForClient(networks)];
    await countHit(db, [...ofAddress, ...ofClient], askedAt);
    const { code, confirm, withdraw } = await issueCode(db, { email, networks }, askedAt);
    try {
      await sendCode({ email, code, language });
    } catch (error) {
      // A mail server's own words can quote the message, so only its codes are logged.
      app.log.error({ reason: error.code, step: error.command, status: error.responseCode }, 'Mail could not be sent');
      const badAddress = blamesRecipient(error);
      await withdraw();
      // An outage costs nobody. A client that asks for letters to nowhere still uses up its own limit.
      await takeBackHit(db, badAddress ? ofAddress : [...ofAddress, ...ofClient], askedAt);
      throw new Refusal(badAddress ? 'undeliverable_email' : 'mail_unavailable');
    }
    await confirm();
  }

  app.post('/auth/code', bodyWith(['email']), async (request, reply) => {
    const claim = claimIn(request);
    const language = request.body.language ?? (await languageOf(db, claim.email)) ?? 'en';
    const delivery = deliver({ ...claim, language }).finally(() => deliveries.delete(delivery));
    deliveries.add(delivery);
    await waitAtMost(MAIL_WAIT, delivery);
    return reply.code(204).send();
  });

  app.post('/auth/verify', bodyWith(['email', 'code']), async (request) => {
    const { email, networks } = claimIn(request);
    const triedAt = now();
    await countHit(db, wrongTriesByClient(networks), triedAt);
    const verdict = await redeemCode(db, { email, networks, code: codeDigits(request.body.code) }, triedAt);
    if (verdict !== 'right') throw new Refusal('wrong_code', verdict === 'out_of_tries' ? OUT_OF_TRIES : undefined);
    await takeBackHit(db, wrongTriesByClient(networks), triedAt);
    return signIn(db, { email, language: request.body.language }, now());
  });
}

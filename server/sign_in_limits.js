// docs/api.md derives the chance of guessing an account from these figures.
import { hash } from 'node:crypto';
import { CODE_MINUTES } from '../rules/sign_in.js';

const HOUR = 60 * 60 * 1000;
const DAY = 24 * HOUR;

const CODES_PER_SHARE = [
  { most: 5, span: HOUR },
  { most: 20, span: DAY },
];
const GUESSES_PER_SHARE = [{ most: 90, span: DAY }];
const PER_CLIENT = [{ most: 100, span: HOUR }];
const TRIES_PER_CODE = [{ most: 5, span: CODE_MINUTES * 60000 }];

// By network, narrowest first. A stranger with an IPv4 address and a whole IPv6 /48 takes three shares of the four.
const SHARES = { networks: [1, 2], everyone: 4 };
// A mobile carrier puts many hikers in one /48.
const CLIENTS_PER_NETWORK = [1, 10];

export const fingerprint = (...parts) => hash('sha256', parts.join(' '));

const limit = (subject, windows, times = 1) => ({
  subject,
  windows: windows.map(({ most, span }) => ({ most: most * times, span })),
});
const about = (email, ...parts) => `${fingerprint(email)}:${fingerprint(...parts)}`;

const addressLimits = (what, share) => (email, networks) => [
  ...networks.map((network, width) => limit(about(email, what, network), share, SHARES.networks[width])),
  limit(about(email, what), share, SHARES.everyone),
];
const clientLimits = (what) => (networks) =>
  networks.map((network, width) => limit(fingerprint(what, network), PER_CLIENT, CLIENTS_PER_NETWORK[width]));

export const codesToAddress = addressLimits('codes', CODES_PER_SHARE);
export const guessesAtAddress = addressLimits('guesses', GUESSES_PER_SHARE);
export const codesForClient = clientLimits('codes');
export const wrongTriesByClient = clientLimits('tries');
export const triesAtCode = ({ email, salt }, [client]) => limit(about(email, salt, client), TRIES_PER_CODE);

export const forgetLimitsOf = (db, email) =>
  db
    .deleteFrom('rate_limits')
    .where('subject', 'like', `${fingerprint(email)}:%`)
    .execute();

// A spreadsheet runs a cell that looks like a formula, and rewrites one that looks like a number, a date or a truth
// value. A leading apostrophe keeps it text. The guard's own marks are guarded too, so that it can always be undone.

const RISKY_START = /^['"=+\-@#＝＋－＠]|^(?:true|false)$/i;
const WORDS_IN_VALUES =
  /(?:jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec|яну|фев|ма[рй]|апр|ю[нл]и|авг|сеп|окт|ное|дек)[a-zа-я]*|[ap]m|лв|[etг]/gi;

const looksLikeValue = (text) => /\d/.test(text) && !/[a-zа-я]/i.test(text.replace(WORDS_IN_VALUES, ''));
const needsGuard = (text) => RISKY_START.test(text) || looksLikeValue(text);

export const guardCell = (text) => (needsGuard(text) ? `'${text}` : text);

export const unguardCell = (cell) => (cell.startsWith("'") && needsGuard(cell.slice(1)) ? cell.slice(1) : cell);

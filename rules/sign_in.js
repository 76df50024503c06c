import punycode from 'punycode.js/punycode.js';

export const LANGUAGES = ['en', 'bg'];
export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;

const ATOM = "[a-z0-9!#$%&'*+/=?^_`{|}~-]+";
const MAILBOX = new RegExp(`^${ATOM}(?:\\.${ATOM})*$`);
// The blocks that hold the world's scripts, without those of punctuation and symbols.
const LETTER = '[a-z0-9ß-öø-\\u1fff\\u3040-\\ud7a3]';
const LABEL = new RegExp(`^${LETTER}+(?:-+${LETTER}+)*$`);

const normalised = (domain) => domain.normalize('NFKC').toLowerCase();

// Only a label that encodes back to itself names the same domain: `xn--example-` decodes to `example`.
function asPeopleWriteIt(label) {
  try {
    const decoded = punycode.toUnicode(label);
    return LABEL.test(decoded) && punycode.toASCII(normalised(decoded)) === label ? decoded : label;
  } catch {
    return label;
  }
}

/** The address as it is stored, compared and shown, or null if the text is not one address. */
export function parseEmail(text) {
  const [mailbox, domain = '', ...rest] = text.trim().toLowerCase().split('@');
  if (rest.length > 0 || mailbox.length + domain.length >= 254 || !MAILBOX.test(mailbox)) return null;
  const labels = normalised(domain).split('.');
  if (labels.length < 2 || !labels.every((label) => LABEL.test(label))) return null;
  return `${mailbox}@${labels.map(asPeopleWriteIt).join('.')}`;
}

/** A pasted code may hold spaces, or the words around it. */
export const codeDigits = (text) => text.replace(/\D/g, '');

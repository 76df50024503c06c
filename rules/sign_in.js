export const LANGUAGES = ['en', 'bg'];
export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;

const ATOM = "[a-z0-9!#$%&'*+/=?^_`{|}~-]+";
const LABEL = '[a-zа-я0-9]+(?:-+[a-zа-я0-9]+)*';
const EMAIL = new RegExp(`^${ATOM}(?:\\.${ATOM})*@${LABEL}(?:\\.${LABEL})+$`);

/** The address as it is stored and compared, or null if the text is not one address. */
export function parseEmail(text) {
  const email = text.trim().toLowerCase();
  return email.length <= 254 && EMAIL.test(email) ? email : null;
}

/** A pasted code may hold spaces, or the words around it. */
export const codeDigits = (text) => text.replace(/\D/g, '');

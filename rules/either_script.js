import { LATIN_SPELLINGS } from './folding.js';

// Folding every note would take longer than a keystroke may, so the typed word is widened instead.

const SPELLINGS = Object.entries({ ...LATIN_SPELLINGS, ия: ['ia', 'iya', 'ija'], кс: ['x', 'ks'], дж: ['dzh', 'j'] });
const SOUND = /sht|št|[zcsk]h|t[sz](?!h)|i[yj]a|[iyj][au]|ия|кс|дж|[^]/g;

const LETTER = '[0-9a-zà-öø-žа-џ]';
const IS_LETTER = new RegExp(LETTER, 'i');
const CAPITAL = /[A-ZČŠŽЀ-Я]/g;
const ACCENTED = 'àáâãäåăçćčèéêëěğìíîïñňòóôõöřşšșțùúûüýžѝё';

const escaped = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** Every way in which a typed letter, or group of letters, may be written. An `unfinished` "s" may become "sh". */
function sourceOfSound(sound, unfinished) {
  const ways = SPELLINGS.flatMap(([cyrillic, latins]) => {
    if (cyrillic === sound) return latins;
    return latins.some((latin) => (unfinished ? latin.startsWith(sound) : latin === sound)) ? cyrillic : [];
  });
  const asTyped =
    sound.length > 1
      ? [...sound].map((letter) => sourceOfSound(letter)).join('')
      : `[${escaped(sound)}${[...ACCENTED].filter((letter) => letter.normalize('NFD')[0] === sound).join('')}]`;
  return `(?:${[asTyped, ...ways].join('|')})`;
}

/** Finds a word that begins as `word` does, in either script and any case: "ivan" finds "Иванов", but not "диван". */
export function wordPattern(word) {
  const sounds = word.replace(CAPITAL, (letter) => letter.toLowerCase()).match(SOUND);
  const source = sounds.map((sound, index) => sourceOfSound(sound, index === sounds.length - 1)).join('');
  return new RegExp(IS_LETTER.test(word[0]) ? `(?<!${LETTER})${source}` : source, 'i');
}

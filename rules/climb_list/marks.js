import { monthNumber } from './written_dates.js';

// What stands round a line of a list: its bullet, its number and its tick. A mark is `done` or `open`.

const DONE = '[✓✔✅☑☒√]\\ufe0f?|\\[[xх✓✔]\\]';
const OPEN = '[☐⬜◻□❌✗✘]\\ufe0f?|\\[ ?\\]';
const TICK = new RegExp(`^(?:(${DONE})|${OPEN})`, 'i');
const LAST_TICK = new RegExp(`(?:(${DONE})|${OPEN})$`, 'i');
// Any sign or emoji, but for those that a date or a quotation may begin with.
const BULLET = /^(?:[^\da-zа-я[('’‘~"„“№✓✔✅☑☒√☐⬜◻□❌✗✘]+)/i;
const NUMBER =
  /^(?:№ ?|no\.? ?|\()?(\d{1,4})(?:\)|\.(?! ?(?:\d\d?|[ivxіх]+)\.)|\.(?= \d\d?\.\d)| ?[,;:\t]| [-–—] |(?= +[a-zа-я]))/i;

const SAYS_DONE = /^(?:yes|y|true|1|x|х|\+|done|climbed|да|изкачен)$/i;
const SAYS_OPEN = /^(?:no|n|false|0|-|не)$/i;
const NOT_YET =
  /^(?:to ?do|to climb|not (?:yet|climbed)(?: yet)?|planned|plans?|remaining|wish ?list|unclimbed|оста(?:ва|ват|ващи|нали)(?: ми)?|предсто(?:и|ят|ящи)|план(?:ове|иран|ирани)?|за изкачване|не ?изкачени?|още не)[:.!]?$/i;

export const saysNotYet = (text) => NOT_YET.test(text);

/** A cell that holds only a tick, or under a heading such as "Climbed" a yes or a no. */
export function markOfCell(text, isAsked) {
  const tick = TICK.exec(text);
  if (tick?.[0] === text) return tick[1] ? 'done' : 'open';
  if (!isAsked && !/^(?:true|false)$/i.test(text)) return saysNotYet(text) ? 'open' : undefined;
  if (SAYS_DONE.test(text)) return 'done';
  return SAYS_OPEN.test(text) || saysNotYet(text) ? 'open' : undefined;
}

/** Not the day of "12 May", nor a year, unless the line before had the number before. */
function findNumber(text, lastNumber) {
  const found = NUMBER.exec(text);
  if (!found) return null;
  const [number, rest] = [Number(found[1]), text.slice(found[0].length)];
  const isDay =
    /\d$/.test(found[0]) &&
    /^\d/.test(text) &&
    monthNumber(
      rest
        .trim()
        .replace(/^of /, '')
        .split(/[^a-zа-я]/i, 1)[0],
    ) > 0;
  const isMonth = found[0].endsWith('.') && /^\d/.test(rest) && !/^\d\d?[./]\d\d?[./]/.test(rest);
  return !isDay && !isMonth && !/^\d\d,[01]\d,\d{4}/.test(text) && (number < 1000 || number === lastNumber + 1)
    ? { number, rest }
    : null;
}

export function withoutMarks(line, lastNumber) {
  let text = line.trim();
  let mark, number;
  for (let before; before !== text;) {
    before = text;
    const tick = TICK.exec(text) ?? LAST_TICK.exec(text);
    if (tick)
      [mark, text] = [tick[1] ? 'done' : 'open', text.slice(0, tick.index) + text.slice(tick.index + tick[0].length)];
    text = text.replace(BULLET, '').trim();
    const numbering = number === undefined && findNumber(text, lastNumber);
    if (numbering) [number, text] = [numbering.number, numbering.rest];
  }
  return { text, mark, number };
}

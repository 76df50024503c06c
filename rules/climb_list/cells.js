import Papa from 'papaparse';
import { headerAmong, headerStrength } from './columns.js';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 20000;

export const hasContent = (text) => /[\da-zа-я]/i.test(text);

const quotedCell = (delimiter) => `"[^"]*(?:""[^"]*)*"(?=[${delimiter}\\n]|$)`;

/** Spreadsheets copy `"Wow" he said` as it is, and a CSV parser would read on to some later quote, rows and all. */
function quoteStrayQuotes(text, delimiter) {
  const cell = new RegExp(`(?<=^|[${delimiter}\\n])(?:${quotedCell(delimiter)}|("[^${delimiter}\\n]*))`, 'g');
  return text.replace(cell, (whole, stray) => (stray ? `"${stray.replaceAll('"', '""')}"` : whole));
}

function parse(text, delimiter) {
  const { data } = Papa.parse(quoteStrayQuotes(text, delimiter), { delimiter, newline: '\n' });
  return data.filter((cells) => cells.some(hasContent));
}

/** Commas and semicolons also stand in sentences. They part columns only where a program has clearly put them. */
function looksLikeTable(sample, rows, delimiter) {
  const wide = rows.filter((cells) => cells.slice(cells.findIndex(hasContent)).length > 1 || cells.length > 2);
  if (wide.length * 2 < rows.length) return false;
  if (delimiter === '\t') return true;
  if (new RegExp(`[${delimiter}]${quotedCell(delimiter)}|^${quotedCell(delimiter)}.`, 'm').test(sample)) return true;
  const isEven = wide.length > 1 && wide.every((cells) => cells.length === wide[0].length);
  return isEven && (delimiter !== ',' || !wide.some((cells) => cells.some((cell) => cell.startsWith(' '))));
}

/** The rows that are not empty, as lists of cells. With no `delimiter` the text is plain lines, of one cell each. */
export function splitIntoCells(pasted) {
  const text = pasted.replace(/\r\n?/g, '\n').replace(/^\ufeff?(?:sep=.\n)?/, '');
  const sample = text.slice(0, SAMPLE_LENGTH);
  const trials = DELIMITERS.filter((mark) => sample.includes(mark)).map((mark) => [mark, parse(sample, mark)]);
  const strengths = trials.map(([, rows]) => headerStrength(headerAmong(rows)));
  const strongest = Math.max(0, ...strengths);
  const [delimiter] =
    trials.find(([mark, rows], at) => (strongest ? strengths[at] === strongest : looksLikeTable(sample, rows, mark))) ??
    [];
  if (delimiter) return { delimiter, rows: parse(text, delimiter) };
  return {
    rows: text
      .split(/[\n\u2028\u2029]/)
      .filter(hasContent)
      .map((line) => [line]),
  };
}

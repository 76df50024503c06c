import Papa from 'papaparse';
import { findPeak } from '../catalogue.js';
import { knownDate, precisionOf } from '../climb_date.js';
import { guardCell } from './cell_guard.js';

// Without it, Excel reads UTF-8 in the computer's own code page.
const BYTE_ORDER_MARK = '\ufeff';
// Excel splits a CSV file at its region's list separator.
const DELIMITERS = { en: ',', bg: ';' };

/** The diary as CSV, which `readList` reads back. Of the `wording` it uses `t`, `localText` and `language`. */
export function diaryCsv(climbs, { t, localText, language }) {
  const peakOf = (climb) => findPeak(climb.peak_id);
  const rivalsOf = (climb) => (climb.rival_notes ?? []).map(({ text }) => text).join('\n\n');
  const columns = Object.entries({
    peak: (climb) => localText(peakOf(climb), 'name'),
    mountain: (climb) => localText(peakOf(climb), 'mountain'),
    height: (climb) => peakOf(climb).elevation_m,
    date: knownDate,
    precision: (climb) => t(`csv.precisions.${precisionOf(climb)}`),
    notes: (climb) => guardCell(climb.notes),
    ...(climbs.some(rivalsOf) && { rival_notes: (climb) => guardCell(rivalsOf(climb)) }),
  });
  const header = columns.map(([name]) => t(`csv.${name}`));
  const rows = climbs.map((climb) => columns.map(([, cellOf]) => cellOf(climb)));
  // Notes are quoted whole, so that a spreadsheet which also splits at tabs or the other separator leaves them alone.
  const quotes = (cell) => /[,;\t]/.test(cell);
  return `${BYTE_ORDER_MARK}${Papa.unparse([header, ...rows], { delimiter: DELIMITERS[language], quotes })}\r\n`;
}

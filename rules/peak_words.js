import { PEAKS, rangeOf } from './catalogue.js';
import { fold } from './folding.js';

// The words by which people name a peak, all folded.

export const wordsOf = (text) => fold(text).match(/[a-z]+|\d+/g) ?? [];

/** Words that are said around a name, and tell no peak from another. */
export const FILLERS = new Set(
  wordsOf(`
    връх върха върхът върхове вр в vruh vrha vurh vrh peak peaks pk mount mt summit top highest първенец
    планина планини планината пл mountain mountains mtn mts масив massif група group range
    област обл province region district България Bulgaria BG м метра meters metres
    the of in and на и`),
);

export const withoutFillers = (words) => words.filter((word) => !FILLERS.has(word));

/** What a peak can be called by, the surest first. */
export const NAME_KINDS = ['name', 'mountain', 'alias'];

const inBothLanguages = (record, field) => [record[`${field}_en`], record[`${field}_bg`]];

function namesOf(peak) {
  const texts = {
    name: inBothLanguages(peak, 'name'),
    mountain: inBothLanguages(peak, 'mountain'),
    alias: peak.aliases,
  };
  return NAME_KINDS.flatMap((kind) =>
    texts[kind].map(wordsOf).flatMap((words) => {
      const name = { kind, words: withoutFillers(words), fillers: words.filter((word) => FILLERS.has(word)) };
      return words.length > 1 ? [name, { kind, words: [words.join('')], fillers: [] }] : [name];
    }),
  );
}

/** For each peak: its `names`, the `areas` that it lies in, and `known`, every word that fits it. */
export const VOCABULARIES = PEAKS.map((peak) => {
  const names = namesOf(peak);
  const areas = [...inBothLanguages(rangeOf(peak), 'name'), ...inBothLanguages(peak, 'region')].map(fold);
  const areaWords = withoutFillers(areas.flatMap((area) => area.split(' ')));
  const height = String(peak.elevation_m);
  const known = new Set([...names.flatMap(({ words }) => words), ...areaWords, height]);
  return { peak, names, areas, areaWords, height, known };
});

import CRC32 from 'crc-32';
import * as v from 'valibot';
import { Timestamp } from './schemas.js';

// Each text of a climb's notes is a version with an id. A version goes only when a later one names it as replaced,
// which takes a hiker who has seen it. Of the versions that are left, the latest is `notes` and the rest are rivals.

/** A phone that has missed more rewrites than this shows its old text as a rival, which is safe. */
const REPLACED_KEPT = 200;

// Notes that were never rewritten store no id: theirs is this mark and a checksum.
const ORIGINAL = '~';

const checksum = (text) => (CRC32.str(text) >>> 0).toString(36);
const isOriginal = ({ id }) => id.startsWith(ORIGINAL);
const idOf = ({ notes, notes_version }) => notes_version ?? ORIGINAL + checksum(notes);

export const newVersionId = (text, stamp) => checksum(stamp + text);

const versionsOf = ({ values, at }) => [{ id: idOf(values), text: values.notes, at }, ...(values.rival_notes ?? [])];

/** `candidates` of the same age stay in their order, so the server's come first. */
function settle(candidates, replacedIds) {
  const replaced = new Set(replacedIds);
  const latestFirst = candidates
    .filter(({ id }) => !replaced.has(id))
    .sort((a, b) => Number(a.at < b.at) - Number(a.at > b.at));

  const kept = [];
  for (const version of latestFirst) {
    const twin = kept.find(({ id, text }) => id === version.id || text === version.text);
    if (twin) {
      // Which id lives on must not depend on who merges, or two phones could each retire the other's.
      if (twin.id !== version.id) replaced.add(twin.id < version.id ? twin.id : version.id);
      if (twin.id < version.id) twin.id = version.id;
    } else if (kept.length > 0 && version.text === '') replaced.add(version.id);
    // Two originals were both stored before versions had ids, when the later text replaced the earlier.
    else if (!(isOriginal(version) && kept.some(isOriginal))) kept.push({ ...version });
  }

  const [winner = { ...candidates[0], id: newVersionId('', candidates[0].at), text: '' }, ...rivals] = kept;
  const values = {
    notes: winner.text,
    notes_version: isOriginal(winner) ? undefined : winner.id,
    notes_replaced: replaced.size > 0 ? [...replaced] : undefined,
    rival_notes: rivals.length > 0 ? rivals : undefined,
  };
  return { values, at: winner.at };
}

const VersionId = v.pipe(v.string(), v.maxLength(16));

/** How `notes` is changed and merged: the rule of one field of an editable kind. */
export const notesHistory = {
  emptied: '',

  bookkeeping: {
    notes_version: v.optional(VersionId),
    notes_replaced: v.optional(v.array(VersionId)),
    rival_notes: v.optional(v.array(v.object({ id: VersionId, text: v.string(), at: Timestamp }))),
  },

  /** Two records that differ only in this say the same to a hiker. */
  hidden: ['notes_replaced'],

  merge(kept, arrived) {
    const replaced = [kept, arrived].flatMap(({ values }) => values.notes_replaced ?? []);
    const { values, at } = settle([kept, arrived].flatMap(versionsOf), replaced);
    return { values: { ...values, notes_replaced: values.notes_replaced?.slice(-REPLACED_KEPT) }, at };
  },

  /** New notes replace the version in `base`, and only that. `dismissed` are rivals that the hiker has dealt with. */
  edit(part, { changes: { notes }, base = part.values, dismissed = [], stamp }) {
    const { values } = part;
    const gone = dismissed.filter((id) => values.rival_notes?.some((rival) => rival.id === id));
    const isRewritten = notes !== undefined && notes !== values.notes && (notes !== base.notes || gone.length > 0);
    if (!isRewritten && gone.length === 0) return part;

    const written = isRewritten ? [{ id: newVersionId(notes, stamp + idOf(base)), text: notes, at: stamp }] : [];
    const replaced = [...(values.notes_replaced ?? []), ...gone, ...(isRewritten ? [idOf(base)] : [])];
    return settle([...written, ...versionsOf(part)], replaced);
  },

  restamp: ({ rival_notes, ...values }, correct) => ({
    ...values,
    rival_notes: rival_notes?.map((rival) => ({ ...rival, at: correct(rival.at) })),
  }),
};

import { dequal } from 'dequal/lite';
import * as v from 'valibot';
import { Timestamp } from './schemas.js';
import { supersedes } from './stamps.js';

/**
 * @typedef {object} Editable What every record that a hiker can edit and delete holds beside its own fields.
 * @property {string} created_at
 * @property {string} updated_at The stamp of its last change.
 * @property {boolean} deleted
 * @property {Record<string, string>} [stamps] When each field was last changed, if that was before `updated_at`.
 * @property {string} [claimed_at] The last `updated_at` that the server did not believe, so that it knows a repeat.
 */
const HEAD = { created_at: Timestamp, updated_at: Timestamp, deleted: v.boolean() };
const BOOKKEEPING = { stamps: v.optional(v.record(v.string(), Timestamp)), claimed_at: v.optional(Timestamp) };

const entriesWhere = (object, keep) => Object.fromEntries(Object.entries(object).filter(keep));
const without = (object, keys) =>
  keys.some((key) => key in object) ? entriesWhere(object, ([key]) => !keys.includes(key)) : object;
const headOf = ({ created_at, updated_at, deleted, claimed_at }) => ({ created_at, updated_at, deleted, claimed_at });

/** The rule of a field whose last write wins. `companions` gives the fields that change with it, and their defaults. */
export function lastWriteWins(companions = {}) {
  const meaning = (values) => ({ ...companions, ...entriesWhere(values, ([, value]) => value !== undefined) });
  return {
    companions,
    merge: (kept, arrived) => (arrived.at > kept.at ? arrived : kept),
    edit(part, { changes, stamp }, field) {
      const given = entriesWhere(changes, ([key]) => key === field || Object.hasOwn(companions, key));
      const keepsField = !Object.hasOwn(given, field) || dequal(given[field], part.values[field]);
      const values = keepsField ? { ...part.values, ...given } : given;
      return dequal(meaning(values), meaning(part.values)) ? part : { values, at: stamp };
    },
  };
}

const PLAIN = lastWriteWins();

/**
 * Completes the declaration of a kind whose records merge field by field. `rules` names the fields that need more
 * than the last write; a field that this version does not know is kept, and its last write wins.
 * @returns {import('./kinds.js').Kind}
 */
export function editableKind({ fields, rules = {}, ...declaration }) {
  const ruleOf = (field) => (Object.hasOwn(rules, field) ? rules[field] : PLAIN);
  const followersOf = (field) => Object.keys({ ...ruleOf(field).companions, ...ruleOf(field).bookkeeping });
  const bookkeeping = Object.assign({}, BOOKKEEPING, ...Object.values(rules).map((rule) => rule.bookkeeping));
  const followers = new Set([...Object.keys({ ...HEAD, ...bookkeeping }), ...Object.keys(rules).flatMap(followersOf)]);
  const hidden = Object.values(rules).flatMap((rule) => rule.hidden ?? []);
  const leadsOf = (record) => Object.keys(record).filter((key) => !followers.has(key));

  // A part is what is merged as one: a field with those that follow it, and the stamp of their last change.
  function partsOf(record) {
    const stamps = new Map(Object.entries(record.stamps ?? {}));
    const partOf = (field) => ({
      values: Object.fromEntries([field, ...followersOf(field)].map((key) => [key, record[key]])),
      at: stamps.get(field) < record.updated_at ? stamps.get(field) : record.updated_at,
    });
    return new Map(leadsOf(record).map((field) => [field, partOf(field)]));
  }

  function assemble(head, parts) {
    const older = [...parts].filter(([, { at }]) => at < head.updated_at).map(([field, { at }]) => [field, at]);
    const stamps = older.length > 0 ? Object.fromEntries(older) : undefined;
    const record = Object.assign({}, ...[...parts.values()].map(({ values }) => values), head, { stamps });
    return entriesWhere(record, ([, value]) => value !== undefined);
  }

  /** A deleted record keeps no text and no history, nor any field that might hold some. */
  function tombstone(record) {
    const known = Object.keys(fields).map((field) => [field, ruleOf(field).emptied ?? record[field]]);
    return assemble({ ...Object.fromEntries(known), ...headOf(record), deleted: true }, new Map());
  }

  function editParts(record, edit) {
    const parts = partsOf(record);
    let isChanged = false;
    for (const field of new Set([...parts.keys(), ...leadsOf(edit.changes)])) {
      const part = parts.get(field) ?? { values: {} };
      const edited = ruleOf(field).edit(part, edit, field);
      if (edited === part) continue;
      parts.set(field, edited);
      isChanged = true;
    }
    return { parts, isChanged };
  }

  return {
    ...declaration,
    schema: v.looseObject({ ...fields, ...HEAD, ...bookkeeping }),
    snapshotOf: (record) => without(record, Object.keys(bookkeeping)),
    tombstone,
    saysTheSame: (a, b) => dequal(without(a, hidden), without(b, hidden)),

    merge(kept, arrived) {
      const newer = supersedes(arrived, kept) ? arrived : kept;
      const claimed_at = kept.claimed_at ?? arrived.claimed_at;
      if (kept.deleted || arrived.deleted) return assemble({ ...headOf(newer), claimed_at }, partsOf(newer));
      const parts = partsOf(kept);
      for (const [field, part] of partsOf(arrived))
        parts.set(field, parts.has(field) ? ruleOf(field).merge(parts.get(field), part) : part);
      return assemble({ ...headOf(newer), claimed_at }, parts);
    },

    /** `edit` is `{changes, stamp}`, and may add the `base` that it began from. Gives `record` itself for no change. */
    edit(record, edit) {
      const { parts, isChanged } = editParts(record, edit);
      return isChanged ? assemble({ ...headOf(record), updated_at: edit.stamp }, parts) : record;
    },

    overwrite(kept, snapshot) {
      if (!supersedes(snapshot, kept)) return kept;
      const edit = { changes: snapshot, stamp: snapshot.updated_at };
      const head = { ...headOf(snapshot), claimed_at: snapshot.claimed_at ?? kept.claimed_at };
      const record = assemble(head, editParts(kept, edit).parts);
      return record.deleted ? tombstone(record) : record;
    },

    restamp(record, correct) {
      const parts = [...partsOf(record)].map(([field, { values, at }]) => [
        field,
        { values: ruleOf(field).restamp?.(values, correct) ?? values, at: correct(at) },
      ]);
      return assemble({ ...headOf(record), updated_at: correct(record.updated_at) }, new Map(parts));
    },
  };
}

// A draft is `{changes, base?}` and whatever else its form needs. It never leaves the phone.

const FOLDER = 'draft/';
const OF_CLIMB = 'climb-';

export const draftKey = (name) => FOLDER + name;

/** A draft of a stored climb must say what it began from, before a pull can change that. Format 1 did not. */
function withBase({ changes }, base) {
  const touched = Object.entries(changes).filter(([field, value]) => value !== base[field]);
  return { changes: Object.fromEntries(touched), base };
}

/** The whole drafts among `names`, by name. */
export async function readDrafts(values, names, climbs) {
  const keys = names.filter((name) => name.startsWith(FOLDER));
  const drafts = new Map();
  for (const [index, stored] of (await values.readMany(keys)).entries()) {
    if (typeof stored?.changes !== 'object') continue;
    const name = keys[index].slice(FOLDER.length);
    const id = name.startsWith(OF_CLIMB) && name.slice(OF_CLIMB.length);
    const base = stored.needsBase && climbs.entries.get(id)?.record;
    const { needsBase, ...draft } = base ? withBase(stored, { ...base, id }) : stored;
    drafts.set(name, draft);
    // On a full disk the next launch does this again.
    if (base) await values.write(keys[index], draft).catch(() => {});
  }
  return drafts;
}

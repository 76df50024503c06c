import assert from 'node:assert/strict';

export const textsOf = (climb) => [climb.notes, ...(climb.rival_notes ?? []).map(({ text }) => text)].filter(Boolean);

/** What happened in one history, kept apart from the app, and what must therefore be true at its end. */
export function createLedger() {
  const faults = [];
  const saved = [];
  const lists = [];
  const dates = new Map();
  const badges = new Set();
  const firstStamps = new Map();
  const lastDeletes = new Map();
  const givenUp = new Set();
  const freed = new Set();
  const rolledBack = new Set();
  let hasRestored = false;
  let hasSignedOut = false;

  function whyGone({ id, text }) {
    if (givenUp.has(text)) return 'replaced';
    if (lastDeletes.get(id) >= firstStamps.get(text)) return 'deleted';
    // The server lost it to a backup, and a phone that trusted the server gave it up on signing out.
    return freed.has(text) && rolledBack.has(text) ? 'signed out' : null;
  }

  return {
    noteFault: (fault) => faults.push(fault),
    noteSaved: (id, text) => saved.push({ id, text }),
    noteList: (ids) => lists.push(ids),
    noteBadges: (ids) => ids.forEach((id) => badges.add(id)),
    noteSignOut: () => (hasSignedOut = true),
    /** A hiker who is looking at these texts replaces or drops them. */
    noteGivenUp: (...texts) => texts.forEach((text) => givenUp.add(text)),

    /** Returns the function to call once the change is on disk. */
    noteDate(id, day) {
      const change = { day, isSaved: false };
      dates.set(id, [...(dates.get(id) ?? []), change]);
      return () => (change.isSaved = true);
    },

    noteRestore(before, after) {
      hasRestored = true;
      const left = new Set([...after.values()].flatMap(textsOf));
      for (const text of [...before.values()].flatMap(textsOf)) if (!left.has(text)) rolledBack.add(text);
    },

    noteWrite(key, before, after) {
      if (!key.includes('/climb/') || !(after ?? before)) return;
      const { record, sync_state } = JSON.parse(after ?? before).value;
      const id = key.split('/').at(-1);
      if (!after) return sync_state === 'synced' && textsOf(record).forEach((text) => freed.add(text));
      if (record.deleted && !(lastDeletes.get(id) > record.updated_at)) lastDeletes.set(id, record.updated_at);
      for (const text of textsOf(record))
        if (!(firstStamps.get(text) < record.updated_at)) firstStamps.set(text, record.updated_at);
    },

    /** Returns how many saved texts were kept, and how many went for each reason. */
    check({ climbs, unlocks }) {
      assert.deepEqual(faults, []);
      const fates = { kept: 0, rivals: 0, replaced: 0, deleted: 0, 'signed out': 0 };
      for (const { id, text } of saved) {
        const isKept = climbs.has(id) && textsOf(climbs.get(id)).includes(text);
        const fate = isKept ? (climbs.get(id).notes === text ? 'kept' : 'rivals') : whyGone({ id, text });
        assert.ok(fate, `"${text}" vanished, though no hiker replaced it and no delete won`);
        fates[fate] += 1;
      }
      for (const text of [...climbs.values()].flatMap(textsOf)) assert.ok(firstStamps.has(text), 'no text is invented');
      if (hasRestored && hasSignedOut) return fates;

      for (const ids of lists)
        assert.equal(new Set(ids.map((id) => climbs.has(id))).size, 1, 'a list is stored whole or not at all');
      for (const [id, [change, ...others]] of dates)
        if (change.isSaved && others.length === 0 && !lastDeletes.has(id))
          assert.equal(climbs.get(id).climbed_on, change.day, 'a date that only one phone changed keeps that change');
      for (const id of badges) assert.ok(unlocks.has(id), 'no badge that was shown is lost');
      return fates;
    },
  };
}

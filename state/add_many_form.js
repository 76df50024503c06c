import { createStore } from 'zustand/vanilla';
import { readList } from '../rules/climb_list/read_list.js';
import { awaitsAnswer, reviewList, reviewTicks, UNDATED_CLIMB } from '../rules/climb_list/review.js';

/** Android cannot read a stored value over 2 MB, and a character can take six bytes. Longer text stays in memory. */
export const LONGEST_KEPT_TEXT = 300000;

// The text is a draft of its own, so that a tick does not write it again.
const [TEXT_DRAFT, ANSWERS_DRAFT] = ['many-text', 'many'];
const NO_LIST = { text: '', reading: null, order: null, edits: {} };
const BLANK = { ...NO_LIST, ticks: {} };

/** Keeps one write under way at a time, and then only the latest, so that fast typing builds no queue before Save. */
function latestDraftWriter(diary, name) {
  let latest, isWriting;
  return async (changes) => {
    latest = { changes };
    if (isWriting) return;
    isWriting = true;
    for (let written; written !== latest;) {
      written = latest;
      await diary.keepDraft(name, written.changes && written);
    }
    isWriting = false;
  };
}

/** What one account has pasted and ticked under "Add many". It outlives the screen, and through drafts the app. */
export function createAddManyForm({ diary, newId, today }) {
  const draftOf = (name) => diary.store.getState().drafts.get(name)?.changes;
  const text = draftOf(TEXT_DRAFT)?.text ?? '';
  const { isRead, ...answers } = draftOf(ANSWERS_DRAFT) ?? {};
  const reading = isRead && text ? readList(text, today()) : null;
  const store = createStore(() => ({ ...BLANK, ...answers, text, reading, saving: false, failed: false, saved: null }));
  const { getState: state, setState: set } = store;

  const [keepText, keepAnswers] = [TEXT_DRAFT, ANSWERS_DRAFT].map((name) => latestDraftWriter(diary, name));
  store.subscribe((now, before) => {
    const { order, edits, ticks } = now;
    if (now.text !== before.text)
      keepText(now.text && now.text.length <= LONGEST_KEPT_TEXT ? { text: now.text } : null);
    if (['reading', 'order', 'edits', 'ticks'].every((field) => now[field] === before[field])) return;
    const hasAnswers = now.reading || Object.keys({ ...edits, ...ticks }).length > 0;
    keepAnswers(hasAnswers ? { isRead: Boolean(now.reading), order, edits, ticks } : null);
  });

  // What is being saved holds still.
  const change = (changes) => void (state().saving || set(changes));
  const editRow = (key, edit) => change(({ edits }) => ({ edits: { ...edits, [key]: { ...edits[key], ...edit } } }));
  const onlyWhere = (record, test) => Object.fromEntries(Object.entries(record).filter(([key]) => test(key)));

  /** Rows that still wait for an answer stay, and their list with them. Its saved rows then show as in the diary. */
  function leftAfterSave(before, listed, ticked) {
    const ticks = onlyWhere(before.ticks, (id) => ticked.find(({ key }) => key === id).problem);
    if (!listed.some(awaitsAnswer) && !before.reading?.isTooLong) return { ...NO_LIST, ticks };
    const saved = listed.filter((row) => row.isTicked && before.edits[row.key]?.isTicked);
    const unticked = saved.map(({ key }) => [key, { ...before.edits[key], isTicked: undefined }]);
    return { edits: { ...before.edits, ...Object.fromEntries(unticked) }, ticks };
  }

  return {
    store,

    /** Corrections stay, for the lines that are still there when the text is read again. */
    setText: (typed) => change(typed === '' ? NO_LIST : { text: typed, reading: null, order: null }),
    read: () => set({ reading: readList(state().text, today()) }),
    chooseOrder: (order) => change({ order }),
    tickRow: (key, isTicked) => editRow(key, { isTicked }),
    changeRow: (key, changes) => editRow(key, { changes: { ...state().edits[key]?.changes, ...changes } }),

    togglePeak(id) {
      const { [id]: ticked, ...others } = state().ticks;
      change({ ticks: ticked ? others : { ...others, [id]: UNDATED_CLIMB } });
    },
    changePeak: (id, changes) => change(({ ticks }) => ({ ticks: { ...ticks, [id]: { ...ticks[id], ...changes } } })),

    /** Forgets the pasted list, and returns a function that brings it back. */
    clearList() {
      const list = onlyWhere(state(), (field) => field in NO_LIST);
      set(NO_LIST);
      return () => state().text === '' && set(list);
    },

    /** Stores every ticked row, or none. Resolves to how many, or to 0 if it failed or another save is under way. */
    async save() {
      const before = state();
      if (before.saving) return 0;
      const listed = before.reading ? reviewList(before.reading, before, diary.store.getState().climbs, today()) : [];
      const ticked = reviewTicks(before.ticks, today());
      // An export has the newest first, and climbs of one day keep the order in which they are added.
      const rows = [...(before.reading?.isExport ? [...listed].reverse() : listed), ...ticked];
      const climbs = rows.filter((row) => row.isTicked).map(({ climb }) => ({ ...climb, id: newId() }));
      if (climbs.length === 0) return 0;
      set({ saving: true, failed: false });
      try {
        await diary.addClimbs(climbs);
      } catch {
        set({ saving: false, failed: true });
        return 0;
      }
      const form = onlyWhere(before, (field) => field in BLANK);
      const left = { ...form, ...leftAfterSave(before, listed, ticked) };
      set({ ...left, saving: false, saved: { ids: climbs.map(({ id }) => id), form, left } });
      return climbs.length;
    },

    /** Takes the last save out of the diary, but for climbs edited since, and puts its list back unless one is begun. */
    async undo() {
      const { saved } = state();
      if (!saved) return;
      const { rows } = diary.store.getState();
      // A new climb's `created_at` may run a little ahead of its `updated_at`, to keep its place in the list.
      await diary.removeClimbs(saved.ids.filter((id) => rows.get(id)?.updated_at <= rows.get(id)?.created_at));
      const isUntouched = Object.keys(BLANK).every((field) => state()[field] === saved.left[field]);
      set({ ...(isUntouched && saved.form), saved: null });
    },
  };
}

import { PEAKS } from '../../../rules/catalogue.js';

const pick = (list, number) => list[number % list.length];
const idFor = (serial) => `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;

/** What a hiker can do on a signed-in phone at step `index`. `number` makes their choices. No two texts are alike. */
export function hikerActions({ phone, ledger, index, number }) {
  const { diary } = phone.session();
  const { climbs, plans } = phone.diary();
  const climb = pick(climbs, number);
  const text = `step ${index}`;

  async function add(count) {
    const fresh = Array.from({ length: count }, (_, place) => ({
      id: idFor(index * 10 + place),
      peak_id: pick(PEAKS, number + place).id,
      climbed_on: '2020-01-01',
      notes: `${text}.${place}`,
    }));
    ledger.noteList(fresh.map(({ id }) => id));
    await diary.addClimbs(fresh);
    fresh.forEach(({ id, notes }) => ledger.noteSaved(id, notes));
    ledger.noteBadges(diary.store.getState().unseenBadges);
  }

  async function rewrite(base, notes = text, dismissed = []) {
    ledger.noteGivenUp(base.notes, ...dismissed.map((rival) => rival.text));
    await diary.editClimb({ id: base.id, changes: { notes }, base, dismissed: dismissed.map(({ id }) => id) });
    ledger.noteSaved(base.id, notes);
  }

  return {
    log: () => add(1),
    'add many': () => add(3),
    rewrite: () => climb && rewrite(climb),
    delete: () => climb && diary.removeClimbs([climb.id]),

    /** Opens a sheet, or saves the one that has been open, as a draft, through all that happened since. */
    sheet() {
      const base = phone.sheet;
      phone.sheet = base ? null : climb;
      return base && rewrite(base);
    },

    async redate() {
      if (!climb) return;
      const climbed_on = `${1950 + index}-06-15`;
      const markSaved = ledger.noteDate(climb.id, climbed_on);
      await diary.editClimb({ id: climb.id, changes: { climbed_on }, base: climb });
      markSaved();
    },

    settle() {
      const base = climbs.find(({ rival_notes }) => rival_notes);
      if (!base) return;
      const [rival] = base.rival_notes;
      if (number % 2) return rewrite(base, `${text}: joined`, [rival]);
      ledger.noteGivenUp(rival.text);
      return diary.editClimb({ id: base.id, changes: {}, base, dismissed: [rival.id] });
    },

    plan: () => diary.planPeaks([pick(PEAKS, number % 4).id], pick([undefined, null, '2030-06-01'], number)),
    reorder: () => diary.orderPlans(plans.map(({ id }) => id).reverse()),
    unplan: () => plans.length > 0 && diary.unplanPeaks([pick(plans, number).id]),
  };
}

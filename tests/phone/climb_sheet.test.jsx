import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { findPeak } from '../../rules/catalogue.js';
import { localDay } from '../../rules/days.js';
import { createWording } from '../../state/core/wording.js';
import {
  gone,
  launch,
  leaveAndReturn,
  openForm,
  pickDay,
  restart,
  save,
  setOnline,
  signIn,
  tap,
  type,
  world,
} from './support/app';
import { hardware } from './support/hardware';

const notes = () => screen.getByTestId('climb-notes');
const date = () => screen.getByTestId('climb-date');
const saveButton = () => screen.getByTestId('climb-save');

describe.each(['en', 'bg'])('in %s', (language) => {
  const { t, day, climbDate, fullName } = createWording(language);
  const id = randomUUID();
  let hiker;

  /** Another phone changes the one climb that the account begins with. */
  const changeElsewhere = (changes) =>
    hiker.put(id, { peak_id: 'ruy', notes: 'Old', updated_at: new Date().toISOString(), ...changes });
  const stored = async () => (await hiker.pullAll()).find((climb) => climb.id === id);
  const serverHolds = (...climbs) =>
    waitFor(async () =>
      expect(await hiker.pullAll()).toEqual(
        expect.arrayContaining(climbs.map((climb) => expect.objectContaining(climb))),
      ),
    );
  const pull = leaveAndReturn;

  async function changePeak(peakId) {
    await tap('climb-change-peak');
    await type('climb-peak-search', peakId);
    await tap(`climb-peak-${peakId}`);
  }

  async function leaveDraft(peakId, text, climbedOn) {
    await openForm(peakId);
    await type('climb-notes', text);
    await pickDay(climbedOn);
    await tap('sheet-close');
  }

  /** Leaves the edit sheet open on a climb whose notes are `mine`, with `theirs` as a rival. */
  async function rewriteOnBoth(mine, theirs) {
    await tap('latest-climb');
    await type('climb-notes', mine);
    await changeElsewhere({ notes: theirs });
    await pull();
    await screen.findByText(theirs.slice(0, 6), { exact: false, includeHiddenElements: true });
    expect(notes()).toHaveDisplayValue(mine);
    await save();
    await tap('latest-climb');
    expect(screen.getByTestId('rival-notes')).toHaveTextContent(theirs, { exact: false });
  }

  beforeEach(async () => {
    hardware.language = language;
    hiker = await world.server.signIn();
    await hiker.put(id, { peak_id: 'ruy', notes: 'Old' });
    await launch();
    await signIn(hiker.email);
  });

  test('a month, a year and no date are saved as such, and a repeat is hinted at only within its own kind', async () => {
    await openForm('ruy');
    await tap('climb-precision-month');
    expect(screen.getByText(t('problems.no_month'))).toBeOnTheScreen();
    await tap('climb-month-7');
    await type('climb-year', '202');
    expect(screen.getByText(t('problems.no_year'))).toBeOnTheScreen();
    expect(saveButton()).toBeDisabled();
    await type('climb-year', '2026');
    expect(screen.queryByTestId('climb-repeat')).toBeNull();
    await tap('climb-save-another');
    await type('climb-peak-search', 'ruy');
    await tap('climb-peak-ruy');
    expect(screen.getByTestId('climb-repeat')).toHaveTextContent(t('repeat.month'));
    await tap('climb-precision-year');
    await save();
    await openForm('ruy');
    await tap('climb-precision-unknown');
    await save();
    await serverHolds(
      { climbed_on: '2026-07-01', date_precision: 'month' },
      { climbed_on: '2026-01-01', date_precision: 'year' },
      { climbed_on: '1900-01-01', date_precision: 'unknown' },
    );
  });

  test('going from a year to a day asks for the day', async () => {
    await changeElsewhere({ climbed_on: '1998-01-01', date_precision: 'year' });
    await tap('latest-climb');
    await pull();
    expect(await screen.findByTestId('climb-year')).toHaveDisplayValue('1998');
    await tap('climb-precision-day');
    expect(date()).toHaveTextContent(t('climb.choose_day'));
    expect(saveButton()).toBeDisabled();
    await pickDay('1998-08-15');
    await save();
    await serverHolds({ id, climbed_on: '1998-08-15' });
    expect((await stored()).date_precision ?? 'day').toBe('day');
  });

  test('past midnight an open form keeps its day, and the new day is no longer the future', async () => {
    await openForm('musala');
    const opened = localDay(Date.now());
    const realNow = Date.now;
    const now = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 86400000);
    try {
      await leaveAndReturn();
      expect(date()).toHaveTextContent(day(opened));
      expect(screen.getByTestId('climb-yesterday')).toBeChecked();
      await tap('climb-today');
      expect(saveButton()).toBeEnabled();
    } finally {
      now.mockRestore();
    }
  });

  test('Discard can be undone, even after the sheet has closed', async () => {
    await leaveDraft('musala', 'A', '2005-05-24');
    await tap('draft-continue');
    await type('climb-notes', 'A whole page');
    await tap('climb-discard');
    expect(notes()).toHaveDisplayValue('');
    await tap('sheet-close');
    expect(screen.queryByTestId('draft-offer')).toBeNull();
    await tap('toast-action');
    expect(notes()).toHaveDisplayValue('A whole page');
    expect(date()).toHaveTextContent(day('2005-05-24'));
  });

  test('a draft keeps its notes and date through a wrong pick and "Save and log another"', async () => {
    await leaveDraft('botev', 'Fog', '2005-05-24');
    await openForm('botev');
    await type('climb-notes', 'Fog Sunrise');
    await changePeak('musala');
    expect(notes()).toHaveDisplayValue('Sunrise');
    expect(screen.getByTestId('climb-today')).toBeChecked();
    await pickDay('1998-08-15');
    await tap('climb-save-another');
    await tap('climb-peak-botev');
    expect(notes()).toHaveDisplayValue('Fog');
    expect(date()).toHaveTextContent(day('2005-05-24'));
  });

  test('a changed date or peak alone is a draft, and the picker’s X goes back to the form', async () => {
    await tap('latest-climb');
    await pickDay('2005-05-24');
    await tap('climb-change-peak');
    await tap('sheet-close');
    expect(date()).toHaveTextContent(day('2005-05-24'));
    await changePeak('viden');
    await restart();
    expect(await screen.findByText(t('climb.draft_edit', { peak: fullName(findPeak('viden')) }))).toBeOnTheScreen();
    await tap('draft-continue');
    await save();
    await serverHolds({ id, peak_id: 'viden', climbed_on: '2005-05-24', notes: 'Old' });
    expect(screen.queryByTestId('draft-offer')).toBeNull();
  });

  test('Enter takes one sure peak, and never a guess or one of two', async () => {
    const enter = async (text) => {
      await type('climb-peak-search', text);
      await act(async () => fireEvent(screen.getByTestId('climb-peak-search'), 'submitEditing'));
    };
    await tap('log-climb');
    await enter('Btoev');
    expect(screen.getByTestId('peak-guesses')).toBeOnTheScreen();
    await enter('Големи връх');
    await enter('Ботев');
    expect(screen.getByTestId('climb-change-peak')).toHaveTextContent(fullName(findPeak('botev')));
  });

  test('the delete dialog names the stored climb', async () => {
    await tap('latest-climb');
    await changePeak('viden');
    await tap('climb-delete');
    expect(screen.getByText(`${fullName(findPeak('ruy'))} · ${climbDate(await stored())}`)).toBeOnTheScreen();
  });

  test('Save with nothing changed writes nothing, on a phone that has not synced', async () => {
    await setOnline(false);
    await changeElsewhere({ deleted: true });
    await tap('latest-climb');
    await save();
    expect(screen.getByTestId('toast')).toHaveTextContent(t('climb.unchanged'));
    await setOnline(true);
    await gone('latest-climb');
    expect((await stored()).deleted).toBe(true);
  });

  test('an old draft of the date takes the notes that were pulled since', async () => {
    await tap('latest-climb');
    await pickDay('2005-05-24');
    await changeElsewhere({ notes: 'Theirs' });
    await restart();
    await tap('draft-continue');
    await waitFor(() => expect(notes()).toHaveDisplayValue('Theirs'));
    await save();
    await serverHolds({ id, climbed_on: '2005-05-24', notes: 'Theirs' });
  });

  test('a climb deleted under the open sheet says so, and a saved change brings it back whole', async () => {
    await tap('latest-climb');
    await changeElsewhere({ deleted: true });
    await pull();
    await screen.findByText(t('climb.deleted_elsewhere'));
    expect(screen.queryByTestId('climb-delete')).toBeNull();
    await pickDay('2005-05-24');
    await save();
    await serverHolds({ id, climbed_on: '2005-05-24', notes: 'Old', deleted: false });
  });

  test.each([
    ['keep', 'Theirs'],
    ['join', 'Mine\n\nTheirs'],
    ['drop', 'Mine'],
  ])('rival notes wait in the sheet until the hiker chooses to %s them', async (choice, result) => {
    await rewriteOnBoth('Mine', 'Theirs');
    await tap(`rival-${choice}`);
    await tap('toast-action');
    expect(notes()).toHaveDisplayValue('Mine');
    await tap(`rival-${choice}`);
    await save();
    await waitFor(async () => {
      const { notes: kept, rival_notes } = await stored();
      expect([kept, rival_notes]).toEqual([result, undefined]);
    });
  });

  test('notes joined past the limit cannot be saved, and nothing is lost', async () => {
    const [mine, theirs] = ['я'.repeat(1500), 'ю'.repeat(1500)];
    await rewriteOnBoth(mine, theirs);
    await tap('rival-join');
    expect(saveButton()).toBeDisabled();
    expect(screen.getByText(t('problems.notes_too_long'))).toBeOnTheScreen();
    expect(screen.getByTestId('climb-discard')).toBeOnTheScreen();
    await restart();
    await tap('draft-continue');
    expect(notes().props.value).toBe(`${mine}\n\n${theirs}`);
    await tap('climb-discard');
    expect(notes()).toHaveDisplayValue(mine);
    expect(within(screen.getByTestId('rival-notes')).getByText(theirs)).toBeOnTheScreen();
  });
});

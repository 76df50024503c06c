import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { localDay } from '../../rules/days.js';
import { createWording } from '../../state/core/wording.js';
import {
  gone,
  launchSignedIn,
  log,
  openForm,
  openPeak,
  pickDay,
  pressBack,
  restart,
  save,
  setOnline,
  tap,
  type,
} from './support/app';
import { onFullDisk } from './support/full_disk';
import { hardware } from './support/hardware';

const DAY = 86400000;
const spelt = (moment) => createWording('en').day(localDay(moment));

async function expectCount(count) {
  await tap('tab-home');
  expect(screen.getByTestId('progress-count')).toHaveTextContent(`${count}/39`);
}

async function diaryRows() {
  await tap('tab-diary');
  return screen.queryAllByTestId('diary-row');
}

test('a new account shows 0/39 and both empty states', async () => {
  await launchSignedIn();
  await expectCount(0);
  expect(screen.getByText('No summits yet — pick your first peak.')).toBeOnTheScreen();
  await tap('tab-diary');
  expect(screen.getByText('Your diary is empty.')).toBeOnTheScreen();
});

test('a first climb gives a toast, the unlock sheet, a tick and 1/39, with no signal', async () => {
  await launchSignedIn();
  await setOnline(false);
  await openPeak('viden');
  await tap('log-climb');
  await type('climb-notes', 'Up the road');
  await tap('climb-save');
  expect(await screen.findByTestId('badge-first-summit')).toHaveTextContent(/First summit/);
  expect(screen.getByTestId('toast')).toHaveTextContent(/^Saved: Viden/);
  await tap('unlock-close');
  expect(screen.getByTestId('peak-climb')).toHaveTextContent(/Pending.*Up the road/);
  await pressBack();
  expect(within(screen.getByTestId('peak-row-viden')).getByTestId('climbed-tick')).toBeOnTheScreen();
  await restart();
  await expectCount(1);
});

test('tomorrow, 1899 and long notes disable Save and say why; 1968 saves', async () => {
  await launchSignedIn();
  await openForm('musala');
  await pickDay(localDay(Date.now() + DAY));
  expect(screen.getByText('Date cannot be in the future')).toBeOnTheScreen();
  expect(screen.getByTestId('climb-save')).toBeDisabled();
  expect(localDay(hardware.datePicker.minimumDate)).toBe('1900-01-01');
  await pickDay('1899-12-31');
  expect(screen.getByText('Date cannot be before 1900')).toBeOnTheScreen();
  await pickDay('1968-08-15');
  await type('climb-notes', 'я'.repeat(2001));
  expect(screen.getByText('Notes cannot be longer than 2,000 characters')).toBeOnTheScreen();
  expect(screen.getByTestId('climb-save')).toBeDisabled();
  await type('climb-notes', 'я'.repeat(2000));
  await save();
  expect(await diaryRows()).toHaveLength(1);
  expect(screen.getByText('1968')).toBeOnTheScreen();
});

test('a peak logged twice is hinted at, listed twice and counted once', async () => {
  await launchSignedIn();
  await log('musala');
  await openForm('musala');
  expect(screen.getByText(/already logged this peak on this day/)).toBeOnTheScreen();
  await save();
  expect(await diaryRows()).toHaveLength(2);
  await expectCount(1);
});

test('an edit is kept; a confirmed delete removes the climb but not the achievement', async () => {
  await launchSignedIn(['ruy']);
  await tap('tab-diary');
  await tap('diary-row');
  await type('climb-notes', 'New text');
  await save();
  await tap('diary-row');
  expect(screen.getByTestId('climb-notes')).toHaveDisplayValue('New text');
  await tap('climb-delete');
  await tap('dialog-cancel');
  await tap('climb-delete');
  await tap('dialog-confirm');
  await gone('climb-notes');
  expect(await diaryRows()).toHaveLength(0);
  await expectCount(0);
  await tap('open-achievements');
  expect(screen.getByTestId('badge-first-summit')).toHaveTextContent(
    new RegExp(`^First summit.*${spelt(Date.now())}$`),
  );
  expect(screen.getByTestId('badge-peaks-5')).toHaveTextContent(/0\/5 peaks/);
});

test('"Save and log another" keeps the date, and a finished range unlocks today, in one sheet', async () => {
  await launchSignedIn();
  await openForm('vishegrad');
  await pickDay('2005-05-24');
  await tap('climb-save-another');
  await type('climb-peak-search', 'Странджа');
  expect(screen.queryByTestId('unlock-close')).toBeNull();
  await tap('climb-peak-golyamo-gradishte');
  expect(screen.getByTestId('climb-date')).toHaveTextContent('24 May 2005');
  await tap('climb-save');
  expect(await screen.findByText('2 achievements unlocked')).toBeOnTheScreen();
  expect(screen.getByTestId('badge-range-sakar-strandzha')).toHaveTextContent(
    new RegExp(`^Sakar and Strandzha.*${spelt(Date.now())}$`),
  );
});

test('two fast taps on Save make one climb', async () => {
  await launchSignedIn(['ruy']);
  await openForm('viden');
  const button = screen.getByTestId('climb-save');
  await act(async () => [1, 2].forEach(() => fireEvent.press(button)));
  await gone('climb-save');
  expect(await diaryRows()).toHaveLength(2);
});

test('on a full disk Save says that it failed and keeps the form', async () => {
  await launchSignedIn();
  await setOnline(false);
  await openForm('musala');
  await type('climb-notes', 'Precious');
  await onFullDisk(async () => {
    await tap('climb-save');
    expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  });
  expect(screen.getByTestId('climb-notes')).toHaveDisplayValue('Precious');
  expect(screen.queryByText(/^Saved/)).toBeNull();
  await save();
  expect(await diaryRows()).toHaveLength(1);
});

test('a range on Home opens what is left there, and one tap clears each filter', async () => {
  await launchSignedIn(['vishegrad']);
  await tap('range-sakar-strandzha');
  expect(screen.getAllByTestId(/^peak-row-/).map(({ props }) => props.testID)).toEqual(['peak-row-golyamo-gradishte']);
  await tap('filter-status');
  expect(screen.getAllByTestId(/^peak-row-/)).toHaveLength(2);
  await type('peak-search', 'musala');
  expect(screen.getByText('No peak matches.')).toBeOnTheScreen();
});

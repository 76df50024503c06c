import { act, screen, waitFor } from '@testing-library/react-native';
import { localDay } from '../../rules/days.js';
import { spotNear } from '../support/places.js';
import { gone, launchSignedIn, layOut, leaveAndReturn, save, setOnline, tap, type } from './support/app';
import { hardware } from './support/hardware';
import { beginAt, face, stepTo } from './support/walking';

const AT_TOP = /at or very near the top/;

const card = () => screen.getByTestId('summit-approach');
const reads = (words) => waitFor(() => expect(card()).toHaveTextContent(words));
const compassWatches = (count) => waitFor(() => expect(hardware.headingWatches.size).toBe(count));

async function launchAt(spot) {
  beginAt(spot);
  const hiker = await launchSignedIn();
  await screen.findByText(/^Next: nearest/);
  return hiker;
}

test('with no signal, a walk to the top is told only what is true at each step', async () => {
  await launchAt(spotNear('vihren', 2000));
  await setOnline(false);
  expect(screen.queryByTestId('summit-approach')).toBeNull();

  await stepTo(spotNear('vihren', 900, 135));
  expect(card()).toHaveTextContent(/Vihren.*900 m north-west.*±10 m/s);
  expect(card()).toHaveTextContent(/can be 150 m out/);
  expect(screen.queryByTestId('log-summit')).toBeNull();

  await stepTo(spotNear('vihren', 490));
  expect(screen.getByTestId('log-summit')).toBeOnTheScreen();
  expect(card()).not.toHaveTextContent(/top/);

  await stepTo(spotNear('vihren', 108));
  expect(card()).not.toHaveTextContent(AT_TOP);
  await stepTo(spotNear('vihren', 98));
  expect(card()).toHaveTextContent(AT_TOP);

  await stepTo({ ...spotNear('vihren', 98), accuracy: 500 });
  expect(screen.getByTestId('summit-distance')).toHaveTextContent('100 m');
  expect(card()).toHaveTextContent(/too rough.*±500 m/);
  expect(card()).not.toHaveTextContent(AT_TOP);
  await setOnline(true);
});

test('the arrow turns with a reliable compass, and gives way to words without one', async () => {
  await launchAt(spotNear('botev', 400, 270));
  await compassWatches(1);
  expect(screen.queryByTestId('summit-arrow')).toBeNull();
  for (const [heading, rotate, hour] of [
    [0, '90deg', 3],
    [90, '0deg', 12],
    [180, '270deg', 9],
  ]) {
    await face(heading);
    expect(screen.getByLabelText(`The summit is at ${hour} o’clock`)).toHaveStyle({ transform: [{ rotate }] });
  }
  for (const [heading, calibration] of [
    [-1, 3],
    [90, 1],
  ]) {
    await face(heading, calibration);
    expect(screen.queryByTestId('summit-arrow')).toBeNull();
    expect(card()).toHaveTextContent(/400 m east/);
  }
});

test('the compass runs only while an arrow is in view, and an old heading is not shown again', async () => {
  await launchAt(spotNear('botev', 400));
  await compassWatches(1);
  await face(0);
  await tap('tab-settings');
  await compassWatches(0);
  await tap('tab-home');
  await compassWatches(1);
  await face(0);
  await leaveAndReturn();
  expect(screen.queryByTestId('summit-arrow')).toBeNull();
  await compassWatches(1);
  await stepTo(spotNear('botev', 1500));
  await compassWatches(0);
});

test('a fix that stops coming grows old by itself, and takes the arrow and the top with it', async () => {
  await launchAt(spotNear('musala', 60));
  await stepTo(spotNear('musala', 60));
  await face(0);
  expect([screen.getByTestId('summit-arrow'), screen.getByText(AT_TOP)]).not.toContain(null);

  const clock = jest.spyOn(Date, 'now').mockReturnValue(hardware.position.timestamp + 20000);
  try {
    await reads(/20 s ago/);
    clock.mockReturnValue(hardware.position.timestamp + 125000);
    await reads(/last known position.*2 min ago/);
    expect([screen.queryByTestId('summit-arrow'), screen.queryByText(AT_TOP)]).toEqual([null, null]);
  } finally {
    clock.mockRestore();
  }
});

test('a closed summit gets its caution, and no arrow, bearing or top', async () => {
  await launchAt(spotNear('tichak', 80));
  await reads(/Closed summit: it is a military site/);
  expect(screen.getByTestId('summit-distance')).toHaveTextContent('80 m');
  expect(card()).not.toHaveTextContent(AT_TOP);
  expect(hardware.headingWatches.size).toBe(0);
});

test('a summit’s own hint and a border’s rule are shown on the way up', async () => {
  await launchAt(spotNear('beli-kamak', 350, 135));
  expect(screen.getByTestId('summit-hint')).toHaveTextContent(/Don’t stop at the 1356 m trig point/);
  await stepTo(spotNear('milevets', 700));
  expect(screen.getByTestId('summit-caution')).toHaveTextContent(/50 m inside Serbia/);
});

test('the offer logs today, whatever day a draft holds, and goes while the distance stays', async () => {
  const hiker = await launchAt(spotNear('ruen', 300));
  const { account } = require('../../state/services');
  const draft = { changes: { climbed_on: '1998-07-01', date_precision: 'day' } };
  await act(() => account.store.getState().session.diary.keepDraft('peak-ruen', draft));
  await tap('log-summit');
  await type('climb-notes', 'Fog');
  await save();
  await gone('log-summit');
  expect(card()).toHaveTextContent(/300 m north/);
  await waitFor(async () => expect(await hiker.pullAll()).toMatchObject([{ climbed_on: localDay(Date.now()) }]));
});

test('the map shows the same card, in Bulgarian too', async () => {
  hardware.language = 'bg';
  beginAt(spotNear('cherni-vrah', 40));
  await launchSignedIn();
  await tap('tab-map');
  await act(async () => layOut(screen.getByTestId('map-screen'), 390, 700));
  await screen.findByTestId('near-list');
  await reads(/Черни връх.*40 м на\sсевер.*На върха сте или съвсем близо/);
  await compassWatches(1);
});

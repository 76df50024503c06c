import { screen, waitFor, within } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Linking as WebLinks, Platform } from 'react-native';
import { findPeak } from '../../rules/catalogue.js';
import { manyClimbs } from '../support/samples.js';
import { launch, launchSignedIn, openPeak, pressBack, signIn, tap, world } from './support/app';
import { beginAt } from './support/walking';

const linkTo = (position, name) =>
  ({
    ios: `https://maps.apple.com/?daddr=${position}`,
    android: `geo:${position}?q=${position}(${encodeURIComponent(name)})`,
  })[Platform.OS];

const orderOnPage = (ids) =>
  within(screen.getByTestId('peak-page'))
    .getAllByTestId(ids)
    .map(({ props }) => props.testID);

test('each start has a card with its figures and source, and directions to it come before the summit’s', async () => {
  await launchSignedIn();
  await openPeak('lyubash');
  const [usual, other] = screen.getAllByTestId('start-card');
  expect(usual).toHaveTextContent(
    /^Rebro7 km for the loop4 h for the loopWaymarked.*village centre of Rebro.*tripsjournal\.com$/,
  );
  expect(other).toHaveTextContent(/^LyalintsiWaymarked/);
  expect(orderOnPage(/^directions/)).toEqual(['directions-start', 'directions-other-start', 'directions']);

  await tap('directions-start');
  await tap('directions');
  expect(Linking.openURL.mock.calls).toEqual([
    [linkTo('42.7504,22.7817', 'Rebro')],
    [linkTo('42.75615,22.75356', 'Lyubash')],
  ]);
});

test('a source opens in the browser, and a phone with no maps app says so', async () => {
  await launchSignedIn();
  await openPeak('bilska-chuka');
  const openPage = jest.spyOn(WebLinks, 'openURL').mockResolvedValue();
  await tap('start-source');
  expect(openPage).toHaveBeenCalledWith(new URL('https://jerav.com/какво-е-Огражден').href);

  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
  await tap('directions-start');
  expect(await screen.findByTestId('toast')).toHaveTextContent('No maps app could be opened');
});

test('a nearest village is not called a start, and a start with no position offers no directions', async () => {
  await launchSignedIn();
  await openPeak('golesh');
  expect(screen.getByTestId('nearest-village')).toHaveTextContent(/^Nearest village: Vrabcha.*may be no path/);
  expect(orderOnPage(/^(directions|start-card)/)).toEqual(['directions-village', 'directions']);
  await pressBack();
  await openPeak('dupevitsa');
  expect(screen.getByTestId('start-card')).toHaveTextContent(/no position for this start/);
  expect(orderOnPage(/^directions/)).toEqual(['directions']);
});

test('whole notes come before the facts, which hundreds of climbs do not bury', async () => {
  const hiker = await world.server.signIn();
  const notes = 'Up at dawn.\nTea at the hut.\nDown in the dark.';
  await hiker.putAll(manyClimbs(300, { peak_id: 'musala', notes }));
  await launch();
  await signIn(hiker.email);
  await openPeak('musala');
  await screen.findByText('Show earlier climbs (297)');
  expect(orderOnPage(/^peak-(climb|facts)$/)).toEqual(['peak-climb', 'peak-climb', 'peak-climb', 'peak-facts']);
  expect(within(screen.getAllByTestId('peak-climb')[0]).getByText(notes).props.numberOfLines).toBeFalsy();
  await tap('earlier-climbs');
  expect(screen.getAllByTestId('peak-climb')).toHaveLength(13);
});

test('on the summit itself the distance has no direction', async () => {
  beginAt(findPeak('viden'));
  await launchSignedIn();
  await openPeak('viden');
  await waitFor(() => expect(screen.getByTestId('peak-facts')).toHaveTextContent(/From you0\.0 kmCoordinates/));
});

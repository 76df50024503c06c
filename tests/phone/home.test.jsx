import { screen, waitFor } from '@testing-library/react-native';
import { BANSKO, spotNear } from '../support/places.js';
import { gone, launchSignedIn, log, openForm, restart, tap, type } from './support/app';
import { beginAt } from './support/walking';

const idsOf = (pattern) => screen.getAllByTestId(pattern).map(({ props }) => props.testID);
const suggests = (name) => waitFor(() => expect(screen.getByTestId('suggested-peak')).toHaveTextContent(name));

test('with no location, the suggestion is an easy peak that needs no permit', async () => {
  await launchSignedIn();
  await suggests(/Vishegrad/);
  expect(idsOf(/^suggest/)).toEqual(['suggested-peak']);
});

test('a suggested border summit comes with its rule', async () => {
  beginAt(spotNear('ruy', 3000));
  await launchSignedIn();
  await suggests(/Ruy/);
  expect(screen.getByTestId('suggestion-caution')).toHaveTextContent(/notify the Border Police/);
});

test('in Bansko a beginner is offered an easy peak beside Vihren, and Add many, until the first climb', async () => {
  beginAt(BANSKO);
  await launchSignedIn();
  await suggests(/Vihren/);
  expect(screen.getByTestId('suggested-easy-peak')).toHaveTextContent(/Manastirishte.*Easy/);
  expect(screen.getByTestId('add-many')).toBeOnTheScreen();
  await log('kitka');
  await gone(/^(suggested-easy-peak|add-many)$/);
  await suggests(/Vihren/);
});

test('the range bars come before the tiles, and lead to what is left or to a finished range whole', async () => {
  await launchSignedIn(['botev', 'vishegrad']);
  await screen.findAllByTestId('latest-climb');
  expect(idsOf(/^(range-sakar-strandzha|open-peaks)$/)).toEqual(['range-sakar-strandzha', 'open-peaks']);
  await tap('range-sakar-strandzha');
  expect(idsOf(/^peak-row-/)).toEqual(['peak-row-golyamo-gradishte']);
  await tap('tab-home');
  await tap('range-stara-planina');
  expect(idsOf(/^peak-row-/)).toEqual(['peak-row-botev']);
});

test('the Peaks tile opens the whole list, whatever was last searched or filtered', async () => {
  await launchSignedIn();
  await tap('range-kraishte');
  await type('peak-search', 'ruy');
  await tap('tab-home');
  await tap('open-peaks');
  expect(screen.getByTestId('peak-search')).toHaveDisplayValue('');
  expect(idsOf(/^peak-row-/).slice(0, 2)).toEqual(['peak-row-musala', 'peak-row-vihren']);
});

test('Home offers the draft that a killed app left', async () => {
  await launchSignedIn();
  await openForm('botev');
  await type('climb-notes', 'Half a story');
  await restart();
  expect(await screen.findByTestId('draft-offer')).toHaveTextContent(/Botev/);
});

import { screen, waitFor } from '@testing-library/react-native';
import { gone, launch, launchSignedIn, pickDay, pressBack, restart, signIn, tap, type } from './support/app';
import { onFullDisk } from './support/full_disk';
import { hardware } from './support/hardware';

const expectProgress = (count) =>
  waitFor(() => expect(screen.getByTestId('progress-count')).toHaveTextContent(`${count}/39`));
const rows = () => screen.getAllByTestId('many-row');

async function paste(text) {
  await tap('add-many');
  await type('many-text', text);
  await tap('many-read');
}

describe.each([
  ['en', { corrected: /Vihren.*16 August 2003/, outside: /“Shipka” is not one/, inDiary: /Already in your diary/ }],
  ['bg', { corrected: /Вихрен.*16 август 2003/, outside: /„Shipka“ не е сред/, inDiary: /Вече е в дневника/ }],
])('in %s', (language, words) => {
  beforeEach(() => void (hardware.language = language));

  test('ticked peaks are saved together, show their badges once, and can still be undone', async () => {
    await launchSignedIn();
    await tap('add-many');
    for (const id of ['musala', 'vihren', 'botev', 'ruen', 'radomir']) await tap(`many-peak-${id}`);
    await tap('many-date-botev');
    await tap('climb-precision-year');
    await type('climb-year', '1998');
    await tap('many-row-done');
    expect(screen.getByTestId('many-date-botev')).toHaveTextContent('1998');

    await tap('many-save');
    await tap('unlock-close');
    await expectProgress(5);
    await tap('toast-action');
    await expectProgress(0);
    expect(screen.queryByTestId('unlock-close')).toBeNull();
  });

  test("a pasted row's peak and date can be corrected, and doubts are asked or left out", async () => {
    await launchSignedIn();
    await paste('Мусала – 15.08.2003 г. – с децата\nShipka 2015\nГолеми връх, 2012');
    expect(screen.getByTestId('many-left-out')).toHaveTextContent(words.outside);
    await tap('many-row-edit');
    await tap('many-change-peak');
    await tap('climb-peak-vihren');
    await pickDay('2003-08-16');
    await tap('many-row-done');
    expect(rows()[0]).toHaveTextContent(words.corrected);
    await tap('many-choice-golemi-vrah-erulska');
    await tap('many-save');
    await tap('unlock-close');
    await expectProgress(2);

    await tap('tab-diary');
    await paste('Vihren 2003');
    expect(rows()[0]).toHaveTextContent(words.inDiary);
    expect(screen.getByTestId('many-save')).toBeDisabled();
    await tap('many-undo');
    await waitFor(() => expect(screen.getByTestId('many-save')).toBeEnabled());
  });
});

test('text and ticks survive Back and a killed app, and unread text holds up Save', async () => {
  await launchSignedIn();
  await tap('add-many');
  await tap('many-peak-botev');
  await type('many-text', 'Ruy 2019');
  expect(screen.getByTestId('many-save')).toBeDisabled();
  await pressBack();
  await gone('many-text');
  await restart();
  await tap('add-many');
  expect(screen.getByTestId('many-text')).toHaveDisplayValue('Ruy 2019');
  await tap('many-read');
  expect(screen.getByTestId('many-save')).toHaveTextContent('Add 2 climbs');

  await tap('many-clear');
  expect(screen.getByTestId('many-save')).toHaveTextContent('Add 1 climb');
  await tap('toast-action');
  expect(screen.getByTestId('many-save')).toHaveTextContent('Add 2 climbs');
});

test('a failed save says so and keeps the list', async () => {
  await launchSignedIn();
  await paste('Ruy 2019');
  await onFullDisk(async () => {
    await tap('many-save');
    await screen.findByText(/Nothing was added/);
  });
  await tap('many-save');
  await tap('unlock-close');
  await expectProgress(1);
});

test("one account's list is not shown to the next", async () => {
  await launch();
  await signIn();
  await paste('Ruy 2019');
  await pressBack();
  await tap('tab-settings');
  await tap('sign-out');
  await signIn();
  await tap('add-many');
  expect(screen.getByTestId('many-text')).toHaveDisplayValue('');
});

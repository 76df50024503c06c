import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { shareText, shareTextFile } from '../../device/sharing';
import { launchSignedIn, restart, setOnline, tap } from './support/app';
import { hardware } from './support/hardware';

const sheets = [];
const cachedFiles = () => {
  const folder = new Directory(Paths.cache, 'shared');
  return folder.exists ? folder.list().map(({ name }) => name) : [];
};

// As expo-sharing's native modules: only a file that can be read, and on Android one sheet at a time.
beforeEach(async () => {
  await setOnline(true);
  sheets.length = 0;
  shareAsync.mockImplementation(async (uri, options) => {
    if (!uri.startsWith('file://') || !new File(uri).exists)
      throw new Error('Not allowed to read file under given URL');
    if (Platform.OS === 'android' && sheets.some(({ isOpen }) => isOpen))
      throw new Error('Another share is in progress');
    const sheet = { uri, options, bytes: Buffer.from(new File(uri).bytesSync()), isOpen: true };
    sheets.push(sheet);
    await new Promise((resolve) => (sheet.close = resolve));
    sheet.isOpen = false;
  });
});

/** Unlike `tap`, it does not wait for the share sheet to close. */
const press = async (testId) => void fireEvent.press(await screen.findByTestId(testId));

const openedSheet = async () => (await waitFor(() => expect(sheets.at(-1)?.isOpen).toBe(true)), sheets.at(-1));

test.each([
  ['en', 'Musala,Rila,2925,'],
  ['bg', 'Мусала;Рила;2925;'],
])(
  'the diary goes to the share sheet as one CSV file, with no signal, and leaves with its account (%s)',
  async (language, row) => {
    hardware.language = language;
    await launchSignedIn(['musala']);
    await setOnline(false);
    await tap('tab-settings');
    await press('export-diary');
    await press('export-diary');
    const { uri, options, bytes, close } = await openedSheet();
    expect(shareAsync).toHaveBeenCalledTimes(1);
    expect(uri).toMatch(/39-peaks-diary-\d{4}-\d\d-\d\d\.csv$/);
    expect(options).toMatchObject({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(bytes.toString()).toContain(row);

    close();
    await waitFor(() => expect(screen.getByTestId('export-diary')).toBeEnabled());
    expect(screen.queryByTestId('toast')).toBeNull();
    expect(cachedFiles()).toHaveLength(1);
    await tap('sign-out');
    await tap('dialog-confirm');
    await waitFor(() => expect(cachedFiles()).toEqual([]));
  },
);

test('a diary that has not loaded in full is exported only after a question, and is named so', async () => {
  await launchSignedIn(['musala', 'ruy']);
  await setOnline(false);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.setItem(
    keys.find((key) => key.includes('/climb/')),
    'damaged',
  );
  await restart();
  await tap('tab-settings');
  await tap('export-diary');
  await screen.findByText(/only the 1 climb that is here/);
  expect(shareAsync).not.toHaveBeenCalled();
  await tap('dialog-confirm');
  expect((await openedSheet()).uri).toMatch(/-partial\.csv$/);
});

test('an export that cannot be written says so', async () => {
  await launchSignedIn(['musala']);
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await tap('tab-settings');
  await tap('export-diary');
  await screen.findByText('Could not export the diary');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('the card goes to the share sheet as a PNG file, from the path that each platform gives', async () => {
  const image = new File(Paths.cache, 'card.png');
  image.write('pixels');
  captureRef.mockResolvedValueOnce(Platform.select({ ios: image.uri.replace('file://', ''), android: image.uri }));
  await launchSignedIn(['musala']);
  await tap('open-share-card');
  await press('share');
  expect(await openedSheet()).toMatchObject({ uri: image.uri, options: { mimeType: 'image/png', UTI: 'public.png' } });
});

test('each shared file replaces the last, and a GPX file has its own type', async () => {
  for (const file of [
    { name: 'diary.csv', mimeType: 'text/csv' },
    { name: 'plans.gpx', mimeType: 'application/gpx+xml' },
  ]) {
    const shared = shareTextFile({ ...file, text: 'Руй', title: 'Plans' });
    (await openedSheet()).close();
    await shared;
  }
  expect(cachedFiles()).toEqual(['plans.gpx']);
  expect(sheets[1].options).toEqual({
    mimeType: 'application/gpx+xml',
    UTI: 'com.topografix.gpx',
    dialogTitle: 'Plans',
  });
});

test('plain text goes to the share sheet, which says whether it was cancelled', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });
  share.mockResolvedValueOnce({ action: 'dismissedAction' });
  expect([await shareText('Руй'), await shareText('Руй')]).toEqual(['shared', 'cancelled']);
  expect(share).toHaveBeenCalledWith({ message: 'Руй' });
});

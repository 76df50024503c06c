// Imported before all else, so that the fonts load while the rest of the code is evaluated. App waits for the outcome.
import { loadAsync } from 'expo-font';
import { FONT_FILES } from './font_files';

loadAsync(FONT_FILES).catch(() => {});

import regular from '@expo-google-fonts/sofia-sans/400Regular/SofiaSans_400Regular.ttf';
import bold from '@expo-google-fonts/sofia-sans/700Bold/SofiaSans_700Bold.ttf';
import { fonts } from './theme';

export const FONT_FILES = { [fonts.regular]: regular, [fonts.bold]: bold };

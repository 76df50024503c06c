import { getLocales } from 'expo-localization';

export const preferredLanguages = () => getLocales().map((locale) => locale.languageCode);

/** A phone's screen reader takes its language from the system. */
export function announceLanguage() {}

import { getLocales } from 'expo-localization';

export const preferredLanguages = () => getLocales().map((locale) => locale.languageCode);

export function announceLanguage(language) {
  document.documentElement.lang = language;
}

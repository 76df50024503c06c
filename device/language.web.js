// Not expo-localization, which first has Intl work out currencies and calendars: a twentieth of the start-up.
export const preferredLanguages = () => navigator.languages.map((tag) => tag.split('-')[0]);

export function announceLanguage(language) {
  document.documentElement.lang = language;
}

import { createContext, useContext, useDeferredValue } from 'react';
import { createWording } from './core/wording.js';
import { useSettings } from './settings';

const wordings = {};
const wordingFor = (language) => (wordings[language] ??= createWording(language));
const WordingContext = createContext(null);

/** What is `outOfView` follows a change of language a moment later, so that what is in view changes at once. */
export function WordingProvider({ outOfView, children }) {
  const current = useSettings(({ language }) => wordingFor(language));
  const lagging = useDeferredValue(current);
  return <WordingContext value={outOfView ? lagging : current}>{children}</WordingContext>;
}

export const useWording = () => useContext(WordingContext);

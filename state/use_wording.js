import { createWording } from './core/wording.js';
import { useSettings } from './settings';

const wordings = {};

export const useWording = () => useSettings(({ language }) => (wordings[language] ??= createWording(language)));

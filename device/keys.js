/** Only a browser has to be told to keep the keyboard's focus out of a view. */
export const useHasUsedKeys = () => false;

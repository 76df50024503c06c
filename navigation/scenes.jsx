// On a phone the navigators' own native views show the screens.
export const tabScenes = undefined;
export const stackScenes = undefined;

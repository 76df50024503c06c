/** expo-location has no heading in a browser. */
export const watchHeading = () => () => {};

export const hasGoogleMaps = () => false;

const { origin, hostname } = window.location;

export const apiAddress =
  process.env.EXPO_PUBLIC_API_URL ||
  (__DEV__ ? `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}` : origin);

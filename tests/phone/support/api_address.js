const { signal } = require('./signal');

// The app reads its API's address when it is imported. Jest awaits this before it loads a test file.
module.exports = async () => {
  await signal.open();
  process.env.EXPO_PUBLIC_API_URL = signal.url;
};

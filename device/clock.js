export const clock = {
  now: () => Date.now(),
  random: Math.random,
  /** Returns a function that cancels the call. */
  after(delay, callback) {
    const timer = setTimeout(callback, delay);
    return () => clearTimeout(timer);
  },
};

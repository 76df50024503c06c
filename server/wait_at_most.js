/** Settles as `work` does, or resolves after `ms` and lets it go on. */
export function waitAtMost(ms, work) {
  let timer;
  const timeUp = new Promise((resolve) => (timer = setTimeout(resolve, ms)));
  return Promise.race([work, timeUp]).finally(() => clearTimeout(timer));
}

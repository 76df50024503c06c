const layers = [];

document.addEventListener('keydown', ({ key }) => key === 'Escape' && layers[layers.length - 1]?.());

// Unlike popstate, this tells the hiker's Back from the navigator's own moves through history.
window.navigation?.addEventListener('navigate', (event) => {
  if (layers.length === 0 || !event.userInitiated || event.navigationType !== 'traverse') return;
  event.preventDefault();
  layers[layers.length - 1]();
});

/** Gives a sheet or dialog Escape and the Back button until the result is called, and then returns the focus. */
export function captureBack(onBack) {
  const opener = document.activeElement;
  // Enter would press a covered button again, and a screen reader would stay on it.
  if (opener?.closest('[aria-hidden=true]')) opener.blur();
  layers.push(onBack);
  return () => {
    layers.splice(layers.indexOf(onBack), 1);
    opener?.focus({ preventScroll: true });
  };
}

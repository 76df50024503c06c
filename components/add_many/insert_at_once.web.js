function insertWhole(event) {
  const { target: box, data, inputType } = event;
  if (inputType !== 'insertText' || !data?.includes('\n')) return;
  event.preventDefault();
  box.setRangeText(data, box.selectionStart, box.selectionEnd, 'end');
  box.dispatchEvent(new Event('input', { bubbles: true }));
}

/**
 * A ref for a text box. Text that a keyboard inserts, as from its own clipboard, Chromium types in line by line, with
 * a layout and two events for each: seconds for a long list.
 */
export const insertAtOnce = (box) => void box?.addEventListener('beforeinput', insertWhole);

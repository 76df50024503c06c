import { create } from 'zustand';

/** Whether the hiker moves through the page by keyboard. It turns true before the first such key has its effect. */
export const useHasUsedKeys = create(() => false);

document.addEventListener('keydown', ({ key }) => key === 'Tab' && useHasUsedKeys.setState(true), { capture: true });

import { useDiary } from './diary_hooks';

/** True while climbs or badges may still be missing, even if some have arrived. No total can be claimed until then. */
export const useDiaryIsPartial = () => useDiary(({ restoring, unreadable }) => Boolean(restoring || unreadable));

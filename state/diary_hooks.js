import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { EMPTY_DIARY } from './core/diary_view.js';
import { IDLE_SYNC } from './core/sync.js';
import { openSheet } from './overlays';
import { account } from './services';

const guestDiary = createStore(() => EMPTY_DIARY);
const guestSync = createStore(() => IDLE_SYNC);

export const useSession = () => useStore(account.store, (state) => state.session);
export const useDiary = (select) => useStore(useSession()?.diary.store ?? guestDiary, select);
export const useClimbed = () => useDiary((diary) => diary.climbed);
/** Nothing to show yet, though the hiker may well have climbs: not the same as an empty diary. */
export const useDiaryIsUnknown = () =>
  useDiary(({ restoring, unreadable, climbs }) => (restoring || unreadable) && climbs.length === 0);
/** True while climbs or badges may still be missing, even if some have arrived. No total can be claimed until then. */
export const useDiaryIsPartial = () => useDiary(({ restoring, unreadable }) => Boolean(restoring || unreadable));
export const useSyncFailure = () => useStore(useSession()?.sync.store ?? guestSync, (sync) => sync.failure);

/** Returns a function that opens the form, for a peak or with the picker. A guest signs in first. */
export function useLogClimb() {
  const navigation = useNavigation();
  const session = useSession();
  return (peakId, options) =>
    session ? openSheet('climb', { peakId, ...options }) : navigation.navigate('SignIn', { log: peakId ?? 'any' });
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { approachedPeak } from '../rules/approach.js';
import { position } from './services';

/** Keeps the position up to date while this screen is the one in view. It never prompts. */
export function usePositionWatch(needed = true) {
  useFocusEffect(useCallback(() => (needed ? position.need() : void position.refresh()), [needed]));
}

export const usePosition = (select) => useStore(position.store, select);
/** Moves in steps of 20 m, which is fine enough for distances in km. */
export const useFix = () => usePosition((state) => state.fix);
/** Changes every few seconds, so keep it to small components. */
export const useLatestFix = () => usePosition((state) => state.latestFix);
export const useFixIsLive = () => usePosition((state) => state.status === 'live');
export const useApproachedPeak = () => usePosition((state) => approachedPeak(state.latestFix));
export const useMayLocate = () => usePosition(({ status }) => ['searching', 'timed_out', 'live'].includes(status));

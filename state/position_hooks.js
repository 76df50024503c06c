import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { summitAt } from '../rules/distance.js';
import { position } from './services';

/** Keeps the position up to date while this screen is the one in view. It never prompts. */
export function usePositionWatch(needed = true) {
  useFocusEffect(useCallback(() => (needed ? position.need() : void position.refresh()), [needed]));
}

export const usePosition = (select) => useStore(position.store, select);
export const useFix = () => usePosition((state) => state.fix);
export const useFixIsLive = () => usePosition((state) => state.status === 'live');
export const useSummitHere = () => usePosition(({ status, fix }) => (status === 'live' ? summitAt(fix) : undefined));
export const useMayLocate = () => usePosition(({ status }) => ['searching', 'timed_out', 'live'].includes(status));

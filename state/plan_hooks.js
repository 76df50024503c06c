import { findPeak } from '../rules/catalogue.js';
import { isDay, localDay } from '../rules/days.js';
import { useDiary } from './diary_hooks';
import { showToast } from './overlays';
import { account } from './services';
import { useWording } from './use_wording';

export const usePlans = () => useDiary((diary) => diary.plans);

/** Returns `changePlans((diary) => …)`, which says so if the write fails, and resolves to whether it was stored. */
export function useChangePlans() {
  const { t } = useWording();
  return (write) =>
    write(account.store.getState().session.diary).then(
      () => true,
      () => void showToast(t('plans.failed')),
    );
}

/** Returns a function that plans what a guest was after. In a browser that comes from the address, so it is checked. */
export function useGrantPlan() {
  const { t, fullName } = useWording();
  const changePlans = useChangePlans();
  return async ({ plan, day = '' }) => {
    const peak = findPeak(plan);
    const wantedDay = isDay(day) && day >= localDay(Date.now()) ? day : undefined;
    if (!peak) return;
    const { session } = account.store.getState();
    // The account may hold an old plan of this peak, whose day would otherwise be merged into the new one.
    await session.sync.run();
    if (account.store.getState().session !== session) return;
    const isStored = await changePlans((diary) => diary.planPeaks([peak.id], wantedDay));
    if (isStored) showToast(t('plans.added', { peak: fullName(peak) }));
  };
}

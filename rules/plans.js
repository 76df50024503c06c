// A plan is fulfilled by a climb rather than deleted by it. So it also leaves the plan of a phone that had not
// synced, and comes back if the climb was a slip.

/** The climbs that are dated late enough to fulfil a plan of this peak that was added on this day. */
export const climbsSince = (climbs, peakId, addedOn) =>
  climbs.filter((climb) => climb.peak_id === peakId && climb.climbed_on >= addedOn);

const UNDATED = '~';

const byDayAndPosition = (a, b) => {
  const [dayA, dayB] = [a.planned_on ?? UNDATED, b.planned_on ?? UNDATED];
  return dayA === dayB ? a.position - b.position || (a.id < b.id ? -1 : 1) : dayA < dayB ? -1 : 1;
};

/** The plans that are neither deleted nor fulfilled: by day, undated last, and then in the hiker's order. */
export function openPlans(plans, climbs) {
  const open = new Map(plans.filter((plan) => !plan.deleted).map((plan) => [plan.id, plan]));
  if (open.size === 0) return [];
  for (const { id, peak_id, climbed_on } of climbs) {
    const plan = open.get(peak_id);
    if (plan && climbed_on >= plan.added_on && !plan.earlier_climbs?.includes(id)) open.delete(peak_id);
  }
  return [...open.values()].sort(byDayAndPosition);
}

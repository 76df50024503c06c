import { findPeak } from './catalogue.js';
import { localDay, localNoon } from './days.js';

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

/** A day from before the peak was added is that of an earlier plan, which the phone that added it had not pulled. */
const withoutStaleDay = (plan) => (plan.planned_on < plan.added_on ? { ...plan, planned_on: null } : plan);

/** The plans that are neither deleted nor fulfilled: by day, undated last, and then in the hiker's order. */
export function openPlans(plans, climbs) {
  const open = new Map(plans.filter((plan) => !plan.deleted).map((plan) => [plan.id, plan]));
  if (open.size === 0) return [];
  for (const { id, peak_id, climbed_on } of climbs) {
    const plan = open.get(peak_id);
    if (plan && climbed_on >= plan.added_on && !plan.earlier_climbs?.includes(id)) open.delete(peak_id);
  }
  return [...open.values()].map(withoutStaleDay).sort(byDayAndPosition);
}

/** Open plans as outings, each `{ day, peaks }`. The peaks that have no day come last, with a `day` of null. */
export function outingsOf(plans) {
  const outings = [];
  for (const { id, planned_on: day = null } of plans) {
    if (outings.at(-1)?.day !== day) outings.push({ day, peaks: [] });
    outings.at(-1).peaks.push(findPeak(id));
  }
  return outings;
}

export const peaksOn = (plans, day) => outingsOf(plans).find((outing) => outing.day === day)?.peaks ?? [];

export const hasPassed = ({ day }, today) => day !== null && day < today;

/** Each peak with its `number` in its day and the `previous` peak of that day. One with no day has neither. */
export const stopsOf = ({ day, peaks }) =>
  peaks.map((peak, index) => (day ? { peak, day, number: index + 1, previous: peaks[index - 1] } : { peak }));

const [SUNDAY, SATURDAY] = [0, 6];

/** The next Saturday and Sunday, the sooner first. Today counts, so on a Sunday that Saturday is six days off. */
export function weekendDays(today) {
  const next = (weekday) => {
    const noon = localNoon(today);
    return localDay(noon.setDate(noon.getDate() + ((weekday - noon.getDay() + 7) % 7)));
  };
  const days = [
    { name: 'saturday', day: next(SATURDAY) },
    { name: 'sunday', day: next(SUNDAY) },
  ];
  return days[0].day < days[1].day ? days : days.reverse();
}

/** The ids in their order once the one at `index` has changed places with the one before it. */
export const movedUp = (ids, index) => [
  ...ids.slice(0, index - 1),
  ids[index],
  ids[index - 1],
  ...ids.slice(index + 1),
];

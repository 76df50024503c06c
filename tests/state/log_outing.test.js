import assert from 'node:assert/strict';
import { test } from 'node:test';
import { localDay } from '../../rules/days.js';
import { logOuting } from '../../state/core/log_outing.js';
import { DAY, MINUTE, twoPhones } from '../support/hikers_phones.js';

const PEAK_IDS = ['ruy', 'strazha', 'lyubash'];
const planOf = (phone) => phone.diary().plans.map(({ id, planned_on }) => `${id} ${planned_on ?? 'undated'}`);
const climbsOf = (phone) =>
  phone
    .diary()
    .climbs.map(({ peak_id, climbed_on }) => `${peak_id} ${climbed_on}`)
    .sort();

/** Two phones that know of an outing, on the day after it. */
async function dayAfterOuting(t) {
  const world = await twoPhones(t);
  const day = localDay(world.a.clock.time + DAY);
  await world.a.act((diary) => diary.planPeaks(PEAK_IDS, day));
  await world.syncAll();
  world.pass(2 * DAY);
  const log = (phone, reached, on = day) =>
    phone.act(() => logOuting(phone.account.store.getState().session, { day, reached, on }));
  return { ...world, day, log };
}

test('only the peaks that were reached are logged, and the rest stay with no day', async (t) => {
  const { a, day, log } = await dayAfterOuting(t);
  assert.deepEqual(climbsOf(a), []);
  await log(a, ['ruy', 'lyubash']);
  assert.deepEqual([climbsOf(a), planOf(a)], [[`lyubash ${day}`, `ruy ${day}`], ['strazha undated']]);
});

test('an outing that is logged twice at once, and then again, makes one climb of each peak', async (t) => {
  const { a, log } = await dayAfterOuting(t);
  await Promise.all([log(a, PEAK_IDS), log(a, PEAK_IDS)]);
  await log(a, PEAK_IDS);
  assert.deepEqual([climbsOf(a).length, planOf(a)], [3, []]);
});

test('two phones that each log the outing before they sync make one climb of each peak, and keep its notes', async (t) => {
  const { a, b, log, pass, syncAll } = await dayAfterOuting(t);
  await log(a, PEAK_IDS);
  const climb = a.diary().climbs.find(({ peak_id }) => peak_id === 'ruy');
  pass(MINUTE);
  await a.act((diary) => diary.editClimb({ id: climb.id, changes: { notes: 'Fog' }, base: climb }));
  pass(MINUTE);
  await log(b, PEAK_IDS);
  await syncAll();
  for (const phone of [a, b]) {
    const { notes, rival_notes } = phone.diary().rows.get(climb.id);
    assert.deepEqual([climbsOf(phone).length, planOf(phone), notes, rival_notes], [3, [], 'Fog', undefined]);
  }
});

test('a climb that was deleted can be logged from its day again', async (t) => {
  const { a, day, log } = await dayAfterOuting(t);
  await log(a, PEAK_IDS);
  await a.remove(a.diary().climbs.find(({ peak_id }) => peak_id === 'ruy').id);
  assert.deepEqual(planOf(a), [`ruy ${day}`]);
  await log(a, ['ruy']);
  assert.deepEqual([climbsOf(a).length, planOf(a)], [3, []]);
});

test('a date from before the plan leaves the peak planned, but the day asks no more', async (t) => {
  const { a, log } = await dayAfterOuting(t);
  await log(a, PEAK_IDS, '2020-05-05');
  assert.deepEqual(planOf(a), ['ruy undated', 'strazha undated', 'lyubash undated']);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { localDay } from '../../rules/days.js';
import { DAY, MINUTE, twoPhones } from '../support/hikers_phones.js';

const planOf = (phone) => phone.diary().plans.map(({ id, planned_on }) => `${id} ${planned_on ?? 'undated'}`);
const plan = (phone, ...inputs) => phone.act((diary) => diary.planPeaks(...inputs));
const today = (phone) => localDay(phone.clock.time);

test('plans run by day, undated last, in the hiker’s order, and reach another phone', async (t) => {
  const { a, b, syncAll } = await twoPhones(t);
  await plan(a, ['vihren']);
  await plan(a, ['ruy', 'lyubash', 'strazha'], '2026-07-18');
  await plan(a, ['botev'], '2026-07-13');
  await a.act((diary) => diary.orderPlans(['strazha', 'ruy', 'lyubash']));
  await a.act((diary) => diary.unplanPeaks(['ruy']));
  await syncAll();
  assert.deepEqual(planOf(b), ['botev 2026-07-13', 'strazha 2026-07-18', 'lyubash 2026-07-18', 'vihren undated']);
});

test('a climb takes its peak off the plan unless it is dated before the plan, and its delete puts it back', async (t) => {
  const { a } = await twoPhones(t);
  await plan(a, ['musala']);
  await a.save({ climbed_on: '2026-07-01' });
  assert.deepEqual(planOf(a), ['musala undated']);
  const id = await a.save({ climbed_on: today(a) });
  assert.deepEqual(planOf(a), []);
  await a.remove(id);
  assert.deepEqual(planOf(a), ['musala undated']);
});

test('a peak that was climbed today can be planned again, without its old day', async (t) => {
  const { a, b, syncAll } = await twoPhones(t);
  await plan(a, ['musala'], today(a));
  await a.save({ climbed_on: today(a) });
  await plan(a, ['musala']);
  await syncAll();
  assert.deepEqual(planOf(b), ['musala undated']);
});

test('a phone that has not synced fulfils a plan that it never saw, and does not undo its day', async (t) => {
  const { a, b, pass, syncAll } = await twoPhones(t);
  await plan(a, ['musala', 'ruy'], '2026-07-18');
  pass(MINUTE);
  await b.save({ climbed_on: today(b) });
  await plan(b, ['ruy']);
  await syncAll();
  assert.deepEqual([planOf(a), planOf(b)], [['ruy 2026-07-18'], ['ruy 2026-07-18']]);
});

test('plans go with the account', async (t) => {
  const { server, a } = await twoPhones(t);
  await plan(a, ['ruy']);
  await a.sync();
  assert.equal((await server.db.selectFrom('plans').select('id').execute()).length, 1);
  await a.account.deleteAccount();
  assert.deepEqual([await server.db.selectFrom('plans').select('id').execute(), a.disk.size], [[], 0]);
});

test('planning a peak on a phone that never saw its earlier plan does not bring back that plan’s day', async (t) => {
  const { a, b, pass, syncAll } = await twoPhones(t);
  await plan(a, ['musala'], today(a));
  await a.save({ climbed_on: today(a) });
  await a.sync();
  pass(7 * DAY);
  await plan(b, ['musala']);
  await syncAll(b, a);
  assert.deepEqual([planOf(a), planOf(b)], [['musala undated'], ['musala undated']]);
});

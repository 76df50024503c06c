import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { diaryCsv } from '../../rules/climb_list/write_csv.js';
import { localDay } from '../../rules/days.js';
import { createAddManyForm, LONGEST_KEPT_TEXT } from '../../state/add_many_form.js';
import { createWording } from '../../state/core/wording.js';
import { signedInPhone } from '../support/headless_phone.js';
import { startLocalApi } from '../support/local_api.js';
import { gist } from '../support/pasted_lists.js';
import { newEmail } from '../support/samples.js';

const server = await startLocalApi({ after });

const formOn = (phone) =>
  createAddManyForm({ diary: phone.session().diary, newId: randomUUID, today: () => localDay(phone.clock.now()) });

async function formWith(text) {
  const phone = await signedInPhone(server, newEmail());
  phone.offline = true;
  const form = formOn(phone);
  form.setText(text);
  form.read();
  return { phone, form, gists: () => phone.diary().climbs.map(gist) };
}

const keyOf = (form, at) => form.store.getState().reading.entries[at].key;

/** Starts the app again, once its disk has caught up with the form. */
async function relaunch(phone) {
  for (let before; before !== phone.diary().drafts;) {
    before = phone.diary().drafts;
    await phone.session().diary.markBadgesSeen([]);
  }
  return formOn(await phone.launch());
}

test('two taps on Save add the list and the ticks once, and leave no draft', async () => {
  const { phone, form, gists } = await formWith('Musala 2003\nKom 2010');
  form.togglePeak('ruy');
  assert.deepEqual(await Promise.all([form.save(), form.save()]), [2, 0]);
  assert.equal(await form.save(), 0);
  await relaunch(phone);
  assert.deepEqual(gists(), [
    ['musala', '2003', ''],
    ['ruy', '', ''],
  ]);
  assert.equal(phone.diary().drafts.size, 0);
});

test('on a full disk nothing is added and nothing is lost', async () => {
  const { phone, form, gists } = await formWith('Musala 2003\nRuy 2019');
  phone.diskFull = true;
  assert.equal(await form.save(), 0);
  assert.deepEqual([gists(), form.store.getState().failed], [[], true]);
  phone.diskFull = false;
  assert.equal(await form.save(), 2);
});

test('text, answers and ticks outlive the app, and corrections outlive a change to another line', async () => {
  const { phone, form, gists } = await formWith('Големи връх 2012\nKitka 03/04/2019');
  form.changeRow(keyOf(form, 0), { peak_id: 'strazha' });
  form.setText(`Ruy 2020\n${form.store.getState().text}`);
  form.read();
  form.chooseOrder('month_first');
  form.togglePeak('botev');
  form.changePeak('botev', { climbed_on: '1998-01-01', date_precision: 'year', notes: 'мъгла' });
  await (await relaunch(phone)).save();
  assert.deepEqual(gists(), [
    ['ruy', '2020', ''],
    ['kitka', '2019-03-04', ''],
    ['strazha', '2012', ''],
    ['botev', '1998', 'мъгла'],
  ]);
});

test('no draft is written that Android could not read back', async () => {
  const { phone, form } = await formWith('\u0001'.repeat(LONGEST_KEPT_TEXT));
  const again = await relaunch(phone);
  assert.equal(again.store.getState().text, form.store.getState().text);
  assert.ok([...phone.disk.values()].every((value) => Buffer.byteLength(value) < 2e6));
  again.setText('я'.repeat(LONGEST_KEPT_TEXT + 1));
  assert.equal((await relaunch(phone)).store.getState().text, '');
});

test('a row that waits for an answer stays after a save, and a second save adds only that row', async () => {
  const { form, gists } = await formWith('Ruy 2019\nRuy 2019\nГолеми връх 2012');
  form.tickRow(keyOf(form, 1), true);
  assert.equal(await form.save(), 2);
  form.changeRow(keyOf(form, 2), { peak_id: 'strazha' });
  assert.equal(await form.save(), 1);
  assert.equal(gists().length, 3);
});

test('Undo removes what was added but not what was edited since, and the list can be saved again', async () => {
  const { phone, form, gists } = await formWith('Musala 2003\nRuy 2019\nBotev 2010');
  await form.save();
  phone.offline = false;
  await phone.sync();
  await phone.clock.pass(5000);
  await phone.edit(phone.diary().climbs[0].id, { notes: 'a page' });
  await form.undo();
  assert.deepEqual(gists(), [['ruy', '2019', 'a page']]);
  assert.equal(await form.save(), 2);
});

test('an export keeps the order of the climbs of one day, and pasting it twice adds nothing', async () => {
  const first = await formWith('Ruy 12.05.2019\nLyubash 12.05.2019\nKitka 12.05.2019\nMusala\nBotev');
  await first.form.save();
  const csv = diaryCsv(first.phone.diary().climbs, createWording('bg'));
  const { form, gists } = await formWith(csv);
  await form.save();
  assert.deepEqual(gists(), first.gists());
  form.setText(csv);
  form.read();
  assert.equal(await form.save(), 0);
});

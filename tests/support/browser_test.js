import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startBrowserWorld } from './browser.js';

const world = await startBrowserWorld();
after(() => world.stop());

/** A test that also fails if a page writes to the console or calls another host. */
export function browserTest(name, run) {
  test(name, async (t) => {
    world.complaints.length = 0;
    t.after(() => Promise.all(world.browser.contexts().map((context) => context.close())));
    await run(world);
    assert.deepEqual(world.complaints, []);
  });
}

import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';

const run = (env, ...command) => spawnSync(process.execPath, command, { env, encoding: 'utf8', timeout: 60000 });

const PRINT = "import('./server/settings.js').then(({ readSettings }) => console.log(JSON.stringify(readSettings())))";
const settingsFrom = (env) => JSON.parse(run(env, '--eval', PRINT).stdout);

const REMOTE = 'smtps://mail.invalid';

test('a missing or malformed setting stops the server and is named', () => {
  const { status, stderr } = run({ PORT: 'high' }, 'server/main.js');
  assert.equal(status, 1);
  assert.match(stderr, /SMTP_URL/);
  assert.match(stderr, /PORT/);
});

test('a sender that mail servers would refuse stops the start', () => {
  for (const MAIL_FROM of [undefined, 'peaks@server', 'Peaks <peaks@nas.local>', 'a@example.com, b@example.com']) {
    const { status, stderr } = run({ SMTP_URL: REMOTE, MAIL_FROM }, 'server/main.js');
    assert.equal(status, 1);
    assert.match(stderr, /Set MAIL_FROM to one address at a domain of yours/);
  }
});

test('the privacy page’s contact is the sender, unless it has its own setting', () => {
  const env = { SMTP_URL: REMOTE, MAIL_FROM: '"Върхове, 39" <peaks@example.com>' };
  assert.equal(settingsFrom(env).OPERATOR_CONTACT, 'peaks@example.com');
  assert.equal(settingsFrom({ ...env, OPERATOR_CONTACT: 'Ana, Sofia' }).OPERATOR_CONTACT, 'Ana, Sofia');
});

test('a server that listens beyond loopback believes no proxy by default', () => {
  const trusted = (HOST) => settingsFrom({ HOST }).TRUST_PROXY;
  assert.deepEqual(['::1', 'localhost', '0.0.0.0'].map(trusted), ['loopback', 'loopback', 'false']);
});

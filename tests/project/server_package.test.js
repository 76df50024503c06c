import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';

function packagesImportedBy(file, seen = new Set()) {
  if (seen.has(file)) return [];
  seen.add(file);
  return [...readFileSync(file, 'utf8').matchAll(/ from '(?!node:)([^']+)'/g)].flatMap(([, name]) =>
    name.startsWith('.') ? packagesImportedBy(join(dirname(file), name), seen) : /^(@[^/]+\/)?[^/]+/.exec(name)[0],
  );
}

test('the server lists exactly the packages that it and its rules import, so that it installs alone', () => {
  const { dependencies } = JSON.parse(readFileSync('server/package.json', 'utf8'));
  assert.deepEqual([...new Set(packagesImportedBy('server/main.js'))].sort(), Object.keys(dependencies).sort());
});

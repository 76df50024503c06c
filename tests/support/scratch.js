import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export function scratchFolder() {
  const path = mkdtempSync(join(tmpdir(), 'peaks-'));
  return {
    path,
    file: (name = randomUUID()) => join(path, name),
    remove: () => rmSync(path, { recursive: true, force: true }),
  };
}

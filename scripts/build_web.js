// The browser build, with the service worker that opens it offline. Takes `expo export`'s options.
import { parseArgs } from 'node:util';
import { compressBuild } from './compress_build.js';
import { runExpo } from './expo_cli.js';
import { hintCompilation } from './hint_compilation.js';
import { writeServiceWorker } from './service_worker.js';

const { values } = parseArgs({ options: { 'output-dir': { type: 'string', default: 'dist' } }, strict: false });

await runExpo(['export', '--platform', 'web', ...process.argv.slice(2)]);
hintCompilation(values['output-dir']);
await writeServiceWorker(values['output-dir']);
compressBuild(values['output-dir']);

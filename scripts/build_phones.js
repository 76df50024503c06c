// The Android and iOS bundles, compiled to Hermes bytecode as in a store build. Takes `expo export`'s options.
import { runExpo } from './expo_cli.js';

// The only Linux that Hermes ships a compiler for is x86-64.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const platforms = ['--platform', 'android', '--platform', 'ios'];

await runExpo(['export', ...platforms, ...bytecode, '--output-dir', '.expo/phones', ...process.argv.slice(2)]);

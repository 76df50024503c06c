import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Starts Expo's command line. Offline, it asks for no account and calls none of Expo's servers. */
export const spawnExpo = (args, env) =>
  spawn(process.execPath, [CLI, ...args], {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...env },
  });

/** Runs it to its end, and ends this process too if it fails. */
export async function runExpo(args, env) {
  const [exitCode] = await once(spawnExpo(args, env), 'exit');
  if (exitCode !== 0) process.exit(exitCode ?? 1);
}

// Development: the API on SQLite, which prints sign-in codes unless SMTP_URL is set, and Expo beside it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { smtpCodeSender } from '../server/mailer.js';
import { serve } from '../server/serve.js';
import { readSettings } from '../server/settings.js';

const printCode = async ({ email, code }) => console.log(`\nSign-in code for ${email}: ${code}\n`);

// Every address, so that a phone on the same network reaches it.
const settings = readSettings({ defaults: { HOST: '0.0.0.0' } });
const api = await serve(settings, settings.SMTP_URL ? smtpCodeSender(settings) : printCode);

console.log(`API: http://localhost:${api.port}${settings.SMTP_URL ? '' : ' (sign-in codes are printed here)'}
Browser: open the address that Expo prints below, usually http://localhost:8081
Phone: scan the QR code with Expo Go, on the same network
Stop both with Ctrl-C.
`);

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
const expo = spawn(process.execPath, [expoCli, 'start', ...process.argv.slice(2)], {
  stdio: 'inherit',
  // Offline, Expo asks for no account.
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, EXPO_PUBLIC_API_PORT: api.port },
});
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill('SIGTERM'));

const [exitCode] = await once(expo, 'exit');
await api.stop();
process.exitCode = exitCode ?? 0;

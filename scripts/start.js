// Development: the API on SQLite, which prints sign-in codes unless SMTP_URL is set, and Expo beside it.
import { once } from 'node:events';
import { smtpCodeSender } from '../server/mailer.js';
import { serve } from '../server/serve.js';
import { readSettings } from '../server/settings.js';
import { spawnExpo } from './expo_cli.js';

const printCode = async ({ email, code }) => console.log(`\nSign-in code for ${email}: ${code}\n`);

// Every address, so that a phone on the same network reaches it.
const settings = readSettings({ defaults: { HOST: '0.0.0.0' } });
const api = await serve(settings, settings.SMTP_URL ? smtpCodeSender(settings) : printCode);

console.log(`API: http://localhost:${api.port}${settings.SMTP_URL ? '' : ' (sign-in codes are printed here)'}
Browser: open the address that Expo prints below, usually http://localhost:8081
Phone, on the same network (more in docs/phones.md):
  Android  Install Expo Go for SDK 57 from https://expo.dev/go, and scan the QR code.
  iPhone   Install Expo Go for SDK 57 from https://sign.expo.dev, and sign in to it. Run "npx expo login" with the
           same account, start again with "EXPO_OFFLINE=0 npm start", and scan the QR code.
  Either   With Android Studio or Xcode: "npm run android" or "npm run ios" in another terminal. No Expo account.
Stop with Ctrl-C.
`);

const options = process.argv.slice(2);
// With expo-dev-client installed, Expo's QR code would open only a development build.
const target = options.some((option) => ['--dev-client', '-d'].includes(option)) ? [] : ['--go'];
const expo = spawnExpo(['start', ...target, ...options], { EXPO_PUBLIC_API_PORT: api.port });
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill('SIGTERM'));

const [exitCode] = await once(expo, 'exit');
await api.stop();
process.exitCode = exitCode ?? 0;

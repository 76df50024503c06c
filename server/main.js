import closeWithGrace from 'close-with-grace';
import { smtpCodeSender } from './mailer.js';
import { serve } from './serve.js';
import { readSettings } from './settings.js';

const settings = readSettings({ required: ['SMTP_URL'] });
const api = await serve(settings, smtpCodeSender(settings));

closeWithGrace({ delay: 30000 }, async ({ err }) => {
  if (err) console.error(err.stack);
  await api.stop();
});
console.log(`API listening on http://${settings.HOST}:${api.port}`);

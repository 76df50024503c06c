import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { httpClient } from './http_client.js';
import { openMailbox } from './mailbox.js';
import { scratchFolder } from './scratch.js';

/** Starts a Node program that prints its http address once it listens. */
export async function startListener(script, env) {
  const child = spawn(process.execPath, [script], { env: { ...process.env, ...env } });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        const address = /http:\S+(?=\n)/.exec((output += chunk));
        if (address) resolve(address[0]);
      });
    }
    exited.then(() => reject(new Error(`${script} did not start: ${output}`)));
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/** The server as deployed, in a process of its own, with a mailbox. Its default database is a new SQLite file. */
export async function startServer(settings) {
  const mailbox = await openMailbox();
  const folder = scratchFolder();
  const env = { PORT: 0, HOST: '127.0.0.1', SMTP_URL: mailbox.url, DATABASE_URL: folder.file(), ...settings };
  const server = await startListener('server/main.js', env);
  return {
    ...server,
    ...httpClient(server.url, mailbox.codeFor),
    mailbox,
    async stop(signal) {
      const exitCode = await server.stop(signal);
      await mailbox.close();
      folder.remove();
      return exitCode;
    },
  };
}

/** The server on a database that outlives it, until test `t` ends. */
export async function serverOn(t, DATABASE_URL) {
  const server = await startServer({ DATABASE_URL });
  t.after(() => server.stop('SIGKILL'));
  return server;
}

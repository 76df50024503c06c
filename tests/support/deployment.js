import { createHash } from 'node:crypto';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { writeServiceWorker } from '../../scripts/service_worker.js';
import { startLocalApi } from './local_api.js';
import { scratchFolder } from './scratch.js';

const SCRIPTS = '_expo/static/js/web';

/**
 * The real server with a browser build of its own, which `deploy` replaces as an operator would: every script gets a
 * new name, and the old ones go. Each script notes its version in `window.scriptVersions` as it runs.
 */
export async function startDeployment(t) {
  const folder = scratchFolder();
  t.after(folder.remove);
  const takeDown = () => readdirSync(folder.path).forEach((name) => rmSync(folder.file(name), { recursive: true }));

  async function deploy(version) {
    const scripts = readdirSync(join('dist', SCRIPTS)).filter((name) => name.endsWith('.js'));
    const renamed = (name) => name.replace(/\w{32}/, createHash('md5').update(`${version} ${name}`).digest('hex'));
    const withNewNames = (path) =>
      scripts.reduce((text, name) => text.replaceAll(name, renamed(name)), readFileSync(join('dist', path), 'utf8'));

    takeDown();
    cpSync('dist', folder.path, {
      recursive: true,
      filter: (path) => !/(\w{32}|service_worker)\.js$|\.(br|gz)$/.test(path),
    });
    writeFileSync(folder.file('index.html'), withNewNames('index.html'));
    for (const name of scripts) {
      const code = `(window.scriptVersions ??= []).push(${version});\n${withNewNames(join(SCRIPTS, name))}`;
      writeFileSync(folder.file(join(SCRIPTS, renamed(name))), code);
    }
    await writeServiceWorker(folder.path);
  }

  await deploy(1);
  return { server: await startLocalApi(t, { webRoot: folder.path }), deploy, takeDown, file: folder.file };
}

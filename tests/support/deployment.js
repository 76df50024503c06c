import { createHash } from 'node:crypto';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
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
  const webRoot = folder.file('live');
  const file = (name) => join(webRoot, name);
  const takeDown = () => readdirSync(webRoot).forEach((name) => rmSync(file(name), { recursive: true }));

  /** Resolves to a function that makes the version live in one step, so that no request meets half of it. */
  async function stage(version) {
    const build = mkdtempSync(folder.file('build-'));
    const scripts = readdirSync(join('dist', SCRIPTS)).filter((name) => name.endsWith('.js'));
    const renamed = (name) => name.replace(/\w{32}/, createHash('md5').update(`${version} ${name}`).digest('hex'));
    const withNewNames = (path) =>
      scripts.reduce((text, name) => text.replaceAll(name, renamed(name)), readFileSync(join('dist', path), 'utf8'));

    cpSync('dist', build, {
      recursive: true,
      filter: (path) => !/(\w{32}|service_worker)\.js$|\.(br|gz)$/.test(path),
    });
    writeFileSync(join(build, 'index.html'), withNewNames('index.html'));
    for (const name of scripts) {
      const code = `(window.scriptVersions ??= []).push(${version});\n${withNewNames(join(SCRIPTS, name))}`;
      writeFileSync(join(build, SCRIPTS, renamed(name)), code);
    }
    await writeServiceWorker(build);
    symlinkSync(build, `${build}.link`);
    return () => renameSync(`${build}.link`, webRoot);
  }
  const deploy = (version) => stage(version).then((goLive) => goLive());

  await deploy(1);
  return { server: await startLocalApi(t, { webRoot }), stage, deploy, takeDown, file };
}

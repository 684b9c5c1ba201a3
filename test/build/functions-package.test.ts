import { cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { getOfflineGoogleEnvironment } from '../../dev/stack/offline-environment';
import { resolveFromRoot } from '../../dev/stack/paths';
import { TEST_STACK } from '../../dev/stack/stack';

/** Returns `name@version` for each package in the lockfile of `directory`. */
async function listLockedPackages(directory: string): Promise<string[]> {
  const lockfile = JSON.parse(await readFile(path.join(directory, 'package-lock.json'), 'utf8'));
  return Object.entries<{ version: string }>(lockfile.packages)
    .filter(([location]) => location !== '')
    .map(([location, { version }]) => `${location.split('node_modules/').at(-1)}@${version}`);
}

describe('the functions package, installed outside the repository', () => {
  let directory: string;

  beforeAll(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'baton-functions-'));
    await cp(resolveFromRoot('baton-backend/dist'), directory, { recursive: true });
    await execa({ cwd: directory })`npm ci --prefer-offline --no-audit`;
  });
  afterAll(() => rm(directory, { recursive: true }));

  it('loads and exports every function', async () => {
    const script = "import('./index.js').then((entry) => console.log(Object.keys(entry).join()))";
    const { stdout } = await execa({
      cwd: directory,
      env: getOfflineGoogleEnvironment(TEST_STACK),
    })`node --eval ${script}`;
    expect(stdout.split(',')).toEqual([
      'job',
      'releaseDevice',
      'sweep',
      'team',
      'visitor',
      'widget',
    ]);
  });

  it('locks only versions that the repository locks', async () => {
    const repositoryPackages = new Set(await listLockedPackages(resolveFromRoot()));
    const deployedPackages = await listLockedPackages(directory);
    expect(deployedPackages.filter((name) => !repositoryPackages.has(name))).toEqual([]);
  });

  it('locks no workspace package', async () => {
    const deployedPackages = await listLockedPackages(directory);
    expect(deployedPackages.filter((name) => /^@?baton\b/.test(name))).toEqual([]);
  });

  it('includes the widget', async () => {
    expect(await readdir(path.join(directory, 'widget'))).toContain('widget.js');
  });
});

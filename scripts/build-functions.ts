import { cp, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { execa } from 'execa';
import backendManifest from '../baton-backend/package.json' with { type: 'json' };

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'baton-backend');
const OUTPUT_DIRECTORY = path.join(BACKEND_DIRECTORY, 'dist');

/** Writes a deployable package with no workspace dependency. The widget must be built first. */
export async function buildFunctions(): Promise<void> {
  const dependencies = Object.fromEntries(
    Object.entries(backendManifest.dependencies).filter(([name]) => !name.startsWith('@baton/')),
  );
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await build({
    entryPoints: [path.join(BACKEND_DIRECTORY, 'src/index.ts')],
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: Object.keys(dependencies),
    logLevel: 'info',
  });
  await cp(path.join(ROOT_DIRECTORY, 'baton-widget/dist'), path.join(OUTPUT_DIRECTORY, 'widget'), {
    recursive: true,
  });
  await copyEnvironmentFiles();
  await writePackageFiles(dependencies);
}

/** The Firebase CLI reads `.env` and `.env.<project id>` from the directory that it deploys. */
async function copyEnvironmentFiles(): Promise<void> {
  for (const fileName of await readdir(BACKEND_DIRECTORY)) {
    if (fileName.startsWith('.env') && fileName !== '.env.example') {
      await cp(path.join(BACKEND_DIRECTORY, fileName), path.join(OUTPUT_DIRECTORY, fileName));
    }
  }
}

/** npm prunes a copy of the root lockfile, so production installs the versions that were tested. */
async function writePackageFiles(dependencies: Record<string, string>): Promise<void> {
  const { version, type } = backendManifest;
  const manifest = {
    name: 'baton-functions',
    version,
    private: true,
    type,
    main: 'index.js',
    dependencies,
  };
  await writeFile(path.join(OUTPUT_DIRECTORY, 'package.json'), JSON.stringify(manifest, null, 2));
  await cp(
    path.join(ROOT_DIRECTORY, 'package-lock.json'),
    path.join(OUTPUT_DIRECTORY, 'package-lock.json'),
  );
  // `--offline` would fail: npm needs registry metadata for a dependency that the root does not hoist.
  await execa`npm install --prefix ${OUTPUT_DIRECTORY} --package-lock-only --prefer-offline --no-audit`;
}

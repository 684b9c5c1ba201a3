import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context, type Plugin } from 'esbuild';
import type { Closeable } from '../http/listen';
import { resolveFromRoot, resolveStackOutput } from './paths';
import type { Stack } from './stack';

// Each emulator worker has these loaded already. Inlining all other packages shortens its cold start.
const MANIFEST = {
  main: 'index.js',
  dependencies: { express: '*', 'firebase-admin': '*', 'firebase-functions': '*' },
};

/** Bundles the dev functions entry for the emulator. The dev stack rebuilds it on changes. */
export async function startFunctionsBundler(
  stack: Stack,
  entryPath: string = 'dev/functions/index.ts',
): Promise<Closeable> {
  const outputDirectory = resolveStackOutput(stack, 'functions');
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(MANIFEST));

  const bundler = await context({
    entryPoints: [resolveFromRoot(entryPath)],
    outfile: path.join(outputDirectory, MANIFEST.main),
    bundle: true,
    platform: 'node',
    // CommonJS keeps the import order; ESM would hoist the external imports above the entry's setup.
    format: 'cjs',
    external: Object.keys(MANIFEST.dependencies),
    define: { 'process.env.BATON_STACK': JSON.stringify(stack.name) },
    write: false,
    plugins: [createWriteOnChangePlugin()],
  });
  try {
    await bundler.rebuild();
  } catch (error) {
    await bundler.dispose();
    throw error;
  }
  if (stack.name === 'dev') await bundler.watch();
  return { close: () => bundler.dispose() };
}

/** Every write restarts the emulator's workers, so failed and identical builds write nothing. */
function createWriteOnChangePlugin(): Plugin {
  let writtenHash: string | undefined;
  return {
    name: 'write-on-change',
    setup(build) {
      build.onEnd(async ({ outputFiles }) => {
        const bundle = outputFiles?.[0];
        if (!bundle || bundle.hash === writtenHash) return;
        // The rename is atomic, so a starting worker never loads a partial file.
        await writeFile(`${bundle.path}.tmp`, bundle.contents);
        await rename(`${bundle.path}.tmp`, bundle.path);
        writtenHash = bundle.hash;
      });
    },
  };
}

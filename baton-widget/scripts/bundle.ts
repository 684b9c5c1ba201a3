import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { build, context, transform, type BuildOptions, type Plugin } from 'esbuild';

const PAGE_ENTRY_PATH = resolve(import.meta.dirname, '../src/widget.entry.ts');
const PANEL_ENTRY_PATH = resolve(import.meta.dirname, '../src/panel.entry.tsx');
// The first releases with the Popover API and Intl.Segmenter.
const BROWSER_TARGETS = ['chrome114', 'firefox125', 'safari17'];

export interface BundleOptions {
  /** The entry of `chat.js`: a module that exports `startChat`. */
  chatEntryPath: string;
  outputDirectory: string;
  /** Values that replace `process.env.NAME` in the entry. */
  environment: Record<string, string>;
}

/** Imports a stylesheet as minified text, which the widget adopts in its shadow root. */
const stylesheetPlugin: Plugin = {
  name: 'stylesheet-text',
  setup(pluginBuild) {
    pluginBuild.onLoad({ filter: /\.css$/ }, async ({ path }) => {
      const { code } = await transform(await readFile(path), {
        loader: 'css',
        minify: true,
        target: BROWSER_TARGETS,
      });
      return { contents: code, loader: 'text' };
    });
  },
};

/** Two builds, because the page script is a classic script and the lazy bundles are ES modules. */
function createBuildOptions({
  chatEntryPath,
  outputDirectory,
  environment,
}: BundleOptions): BuildOptions[] {
  const sharedOptions: BuildOptions = {
    bundle: true,
    minify: true,
    target: BROWSER_TARGETS,
    outdir: outputDirectory,
    plugins: [stylesheetPlugin],
  };
  const define = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [
      `process.env.${name}`,
      JSON.stringify(value),
    ]),
  );
  return [
    { ...sharedOptions, entryPoints: { widget: PAGE_ENTRY_PATH }, format: 'iife' },
    {
      ...sharedOptions,
      entryPoints: { panel: PANEL_ENTRY_PATH, chat: chatEntryPath },
      format: 'esm',
      define,
    },
  ];
}

/** Writes `widget.js`, `panel.js` and `chat.js` to `outputDirectory`. */
export async function buildWidget(options: BundleOptions): Promise<void> {
  await Promise.all(createBuildOptions(options).map((buildOptions) => build(buildOptions)));
}

/** Builds once, then rebuilds on every source change until it is closed. */
export async function watchWidget(options: BundleOptions): Promise<{ close(): Promise<void> }> {
  const bundlers = await Promise.all(
    createBuildOptions(options).map((buildOptions) => context(buildOptions)),
  );
  for (const bundler of bundlers) {
    await bundler.rebuild();
    await bundler.watch();
  }
  return {
    async close() {
      await Promise.all(bundlers.map((bundler) => bundler.dispose()));
    },
  };
}

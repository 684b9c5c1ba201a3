import type { Store } from '../store/store';

const RETRY_DELAY_MS = 3000;

/** Returns a function that imports and starts the module once, retrying until the import succeeds. */
export function createModuleLoader<Module, Result>(
  moduleUrl: URL,
  store: Store,
  startModule: (module: Module) => Result,
): () => Promise<Result> {
  async function importModule(retryCount: number): Promise<Module> {
    try {
      const module = (await import(moduleUrl.href)) as Module;
      if (retryCount > 0) store.update({ isReconnecting: false });
      return module;
    } catch {
      store.update({ isReconnecting: true });
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
      // Browsers cache a failed import by its URL.
      moduleUrl.search = `retry=${retryCount + 1}`;
      return importModule(retryCount + 1);
    }
  }

  let result: Promise<Result> | undefined;
  return () => (result ??= importModule(0).then(startModule));
}

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const PARENT_CHECK_INTERVAL_MS = 500;

/** A failure that the user of a script can correct. It is printed without a stack trace. */
export class ScriptError extends Error {
  override readonly name = 'ScriptError';
}

/**
 * Runs the `main` function of a command-line script, then exits. `signal` aborts on Ctrl-C, so
 * that `main` can stop its child processes first.
 */
export async function runScript(main: (signal: AbortSignal) => Promise<void>): Promise<never> {
  const controller = new AbortController();
  for (const name of TERMINATION_SIGNALS) process.on(name, () => controller.abort());
  if (process.env.npm_lifecycle_event) abortOnParentExit(controller);
  try {
    await main(controller.signal);
    process.exit(0);
  } catch (error) {
    if (!controller.signal.aborted) console.error(isUsageError(error) ? error.message : error);
    process.exit(1);
  }
}

/** npm forwards a signal only to its shell, and some shells exit without forwarding it further. */
function abortOnParentExit(controller: AbortController): void {
  const initialParentId = process.ppid;
  setInterval(() => {
    if (process.ppid !== initialParentId) controller.abort();
  }, PARENT_CHECK_INTERVAL_MS).unref();
}

function isUsageError(error: unknown): error is Error {
  return (
    error instanceof ScriptError ||
    (error instanceof TypeError &&
      'code' in error &&
      String(error.code).startsWith('ERR_PARSE_ARGS'))
  );
}

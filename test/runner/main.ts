import { execa, ExecaError } from 'execa';
import { runScript, ScriptError } from '../../dev/stack/script';
import { listProjectIds, resetProjectIds } from '../support/project-ids';
import { stack } from '../support/stack';
import { assertIndexesDeclared } from './index-usage';
import { runWithTestStack } from './test-stack';

await runScript(async (signal) => {
  const runCommand = execa({
    env: { BATON_TEST_STACK: stack.name },
    preferLocal: true,
    stdio: 'inherit',
    cancelSignal: signal,
    killSignal: 'SIGINT',
  });
  resetProjectIds();

  await runWithTestStack(signal, (waitForApp) =>
    runSuites(signal, {
      unit: () => runCommand`vitest run --project unit`,
      integration: () => runCommand`vitest run --project integration`,
      'iOS and Android': () => runCommand`npm test --workspace @baton/mobile`,
      browser: () => waitForApp().then(() => runCommand`playwright test`),
      indexes: () => assertIndexesDeclared(stack, listProjectIds()),
    }),
  );
});

/** Runs every suite, even after a failure, then prints one line for each. */
async function runSuites(
  signal: AbortSignal,
  suites: Record<string, () => Promise<unknown>>,
): Promise<void> {
  const summaryLines: string[] = [];
  const failedNames: string[] = [];
  for (const [name, runSuite] of Object.entries(suites)) {
    const startTime = Date.now();
    try {
      await runSuite();
    } catch (error) {
      signal.throwIfAborted();
      console.error(
        error instanceof ExecaError || error instanceof ScriptError ? error.message : error,
      );
      failedNames.push(name);
    }
    const durationSeconds = Math.round((Date.now() - startTime) / 1000);
    summaryLines.push(
      `${failedNames.includes(name) ? 'FAIL' : 'PASS'}  ${name} (${durationSeconds} s)`,
    );
  }
  console.log(`\n${summaryLines.join('\n')}`);
  if (failedNames.length > 0) throw new ScriptError(`Failed suites: ${failedNames.join(', ')}.`);
}

import { parseArgs } from 'node:util';
import { runScript, ScriptError } from '../../dev/stack/script';
import { startStack } from '../../dev/stack/start-stack';
import { isStackRunning, stack } from '../support/stack';
import { findViolations } from './checker';
import { runSoak } from './run-soak';

await runScript(async (signal) => {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      commands: { type: 'string', default: '10000' },
    },
  });
  if (!/^[1-9]\d*$/.test(values.commands))
    throw new ScriptError(`--commands must be a positive integer; received "${values.commands}".`);
  const options = {
    seed: values.seed,
    commandCount: Number(values.commands),
    visitorCount: 200,
    operatorCount: 10,
  };
  console.log('Running the soak with', options);

  const runningStack = isStackRunning ? null : await startStack(stack, { signal });
  const onProgress = (sentCount: number): void => console.log(`${sentCount} commands sent`);
  const result = await runSoak({ ...options, signal, onProgress }).finally(() =>
    runningStack?.close(),
  );
  const violations = findViolations(result);
  console.table({
    ...result.counts,
    conversations: result.conversations.length,
    storedMessages: result.messages.length,
    acknowledgedMessages: result.acknowledgedMessages.length,
    aiReplies: result.messages.filter(({ sender_type }) => sender_type === 'ai').length,
    takeovers: result.messages.filter(({ event }) => event?.type === 'taken_over').length,
    violations: violations.length,
  });
  if (violations.length > 0) throw new ScriptError(violations.join('\n'));
});

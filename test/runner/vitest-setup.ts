import { isStackRunning, stack } from '../support/stack';

export default async function setUpStack(): Promise<(() => Promise<void>) | undefined> {
  if (isStackRunning) return undefined;
  const { startStack } = await import('../../dev/stack/start-stack');
  const runningStack = await startStack(stack);
  return () => runningStack.close();
}

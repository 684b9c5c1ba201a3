import { getStack } from '../../dev/stack/stack';

/** `BATON_TEST_STACK` names a stack that is already running. Without it, the runner starts one. */
export const isStackRunning = process.env.BATON_TEST_STACK !== undefined;

export const stack = getStack(process.env.BATON_TEST_STACK ?? 'test');

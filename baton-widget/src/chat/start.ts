import { createClientId } from '../client-id';
import type { Store } from '../store/store';
import type { Chat } from '../types';
import { createCommandRunner } from './commands';
import type { Firebase } from './firebase';
import { startOutboxSync } from './outbox.sync';
import { startSession } from './session';
import { startVisitorSync } from './visitor.sync';

/** The entry point supplies `connectFirebase`, which is not called before the first message. */
export function createChat(
  widgetKey: string,
  store: Store,
  connectFirebase: (appName: string) => Firebase,
): Chat {
  const session = startSession(`baton-${widgetKey}`, connectFirebase, store);
  const runCommand = createCommandRunner(widgetKey, session, store);
  startVisitorSync(store, runCommand);
  return {
    flushOutbox: startOutboxSync(store, runCommand),
    async askForHuman() {
      await runCommand({ command: 'askForHuman', client_id: createClientId() });
    },
  };
}

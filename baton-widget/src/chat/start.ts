import { createClientId } from '../client-id';
import type { ChatModule } from '../types';
import { createCommandRunner } from './commands';
import type { Firebase } from './firebase';
import { startOutboxSync } from './outbox.sync';
import { startSession } from './session';
import { startVisitorSync } from './visitor.sync';

/** Creates the export of `chat.js`. The entry point supplies the Firebase instances. */
export function createChatStarter(
  connectFirebase: (appName: string) => Firebase,
): ChatModule['startChat'] {
  return (widgetKey, store) => {
    const session = startSession(`baton-${widgetKey}`, connectFirebase, store);
    const runCommand = createCommandRunner(widgetKey, session, store);
    startVisitorSync(store, runCommand);
    return {
      flushOutbox: startOutboxSync(store, runCommand),
      async askForHuman() {
        await runCommand({ command: 'askForHuman', client_id: createClientId() });
      },
    };
  };
}

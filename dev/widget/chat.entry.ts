import { initializeFirebase, type Firebase } from '@baton/widget/chat/firebase';
import { createChat } from '@baton/widget/chat/start';
import type { ChatModule } from '@baton/widget/types';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { getFirebaseOptions, getOrigin, getStack } from '../stack/stack';

// With `--lan`, the emulators are on the host that served the page, not on the phone's loopback.
const stack = { ...getStack(process.env.BATON_STACK), host: location.hostname };

function connectEmulators(appName: string): Firebase {
  const firebase = initializeFirebase(appName, {
    ...getFirebaseOptions(stack),
    region: stack.region,
  });
  connectAuthEmulator(firebase.auth, getOrigin(stack, 'auth'), { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, stack.host, stack.ports.firestore);
  connectFunctionsEmulator(firebase.functions, stack.host, stack.ports.functions);
  return firebase;
}

export const startChat: ChatModule['startChat'] = (widgetKey, store) =>
  createChat(widgetKey, store, connectEmulators);

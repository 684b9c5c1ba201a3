import { createFirebaseClients } from '@baton/mobile/lib/firebase';
import { startApp } from '@baton/mobile/start';
import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { getFirebaseOptions, getOrigin, getStack } from '../stack/stack';
import { LocalPushChannel } from './push-channel';

/** The machine that served this bundle also runs the emulators. */
function getDevServerHost(): string {
  // Expo sets `hostUri` on iOS and Android only.
  const hostUri = Constants.expoConfig?.hostUri ?? location.host;
  return new URL(`http://${hostUri}`).hostname;
}

const stack = { ...getStack(process.env.EXPO_PUBLIC_BATON_STACK), host: getDevServerHost() };
const { auth, db, functions } = createFirebaseClients(getFirebaseOptions(stack), stack.region);

connectAuthEmulator(auth, getOrigin(stack, 'auth'), { disableWarnings: true });
connectFirestoreEmulator(db, stack.host, stack.ports.firestore);
connectFunctionsEmulator(functions, stack.host, stack.ports.functions);

startApp({
  auth,
  db,
  functions,
  googleSignIn: {
    authorizationEndpoint: `${getOrigin(stack, 'google')}/authorize`,
    tokenEndpoint: `${getOrigin(stack, 'google')}/token`,
    clientId: 'baton-dev',
  },
  pushChannel: new LocalPushChannel(auth, db),
  widgetScriptUrl: `${getOrigin(stack, 'shop')}/baton/widget.js`,
});

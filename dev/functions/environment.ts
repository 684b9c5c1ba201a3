import { getOfflineGoogleEnvironment } from '../stack/offline-environment';
import { getStack } from '../stack/stack';

/** The bundler inlines `BATON_STACK`, because function discovery inherits no environment. */
export const stack = getStack(process.env.BATON_STACK);

Object.assign(process.env, getOfflineGoogleEnvironment(stack));
// Google's libraries take `K_SERVICE` as proof of running on Google Cloud.
delete process.env.K_SERVICE;

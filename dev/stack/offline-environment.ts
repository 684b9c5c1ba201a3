import { LOOPBACK_ADDRESS, type Stack } from './stack';

type Environment = Record<string, string>;

/** Stops Google's client libraries from querying the cloud metadata server for credentials. */
export function getOfflineGoogleEnvironment(stack: Stack): Environment {
  return {
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK_ADDRESS}:${stack.ports.hub}`,
  };
}

/** Disables the Firebase CLI's prompts and version checks. */
export const OFFLINE_FIREBASE_CLI_ENVIRONMENT: Environment = {
  CI: 'true',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

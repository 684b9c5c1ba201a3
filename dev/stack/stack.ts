// Metro bundles this module for the dev app, so it imports nothing from Node.

export const LOOPBACK_ADDRESS = '127.0.0.1';

const DEV_PORTS = {
  app: 8081,
  shop: 8090,
  mailbox: 8091,
  google: 8092,
  ai: 8093,
  smtp: 8094,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  firestoreWebsocket: 9150,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};
const TEST_PORT_OFFSET = 10_000;

export type ServiceName = keyof typeof DEV_PORTS;
type Ports = Record<ServiceName, number>;

/** One set of emulators and stand-in servers. */
export interface Stack {
  name: 'dev' | 'test';
  projectId: string;
  region: string;
  /** The address that clients connect to. */
  host: string;
  /** The address that servers listen on. It differs from `host` only with `--lan`. */
  bindAddress: string;
  ports: Ports;
}

export const DEV_STACK: Stack = {
  name: 'dev',
  projectId: 'demo-baton',
  region: 'us-central1',
  host: LOOPBACK_ADDRESS,
  bindAddress: LOOPBACK_ADDRESS,
  ports: DEV_PORTS,
};

/** Has its own ports and project, so that it can run beside the dev stack. */
export const TEST_STACK: Stack = {
  ...DEV_STACK,
  name: 'test',
  projectId: 'demo-baton-test',
  ports: Object.fromEntries(
    Object.entries(DEV_PORTS).map(([service, port]) => [service, port + TEST_PORT_OFFSET]),
  ) as Ports,
};

export function getStack(name: string | undefined): Stack {
  const stack = [DEV_STACK, TEST_STACK].find((candidate) => candidate.name === name);
  if (!stack) throw new Error(`The stack name must be "dev" or "test"; received "${name}".`);
  return stack;
}

export function getOrigin(stack: Stack, service: ServiceName): string {
  return `http://${stack.host}:${stack.ports[service]}`;
}

export function getFunctionUrl(stack: Stack, functionName: string): string {
  return `${getOrigin(stack, 'functions')}/${stack.projectId}/${stack.region}/${functionName}`;
}

/** Options for the client SDK's `initializeApp`. The emulators accept any API key. */
export function getFirebaseOptions(stack: Stack): { apiKey: string; projectId: string } {
  return { apiKey: 'emulator-api-key', projectId: stack.projectId };
}

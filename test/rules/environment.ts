import { readFile } from 'node:fs/promises';
import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll } from 'vitest';
import { stack } from '../support/stack';
import { ACTORS, STORED_DOCUMENTS, type Actor, type Fields } from './fixtures';

export type Database = ReturnType<RulesTestContext['firestore']>;

interface RulesEnvironment {
  /** Runs `request` as `actor`. Resolves to false if the rules deny it. */
  isAllowed: (actor: Actor, request: (database: Database) => Promise<unknown>) => Promise<boolean>;
  /** Writes `fields` with the rules disabled. Null deletes the document. */
  storeDocument: (path: string, fields: Fields | null) => Promise<void>;
}

// Every token carries these claims, which shows that the rules grant nothing for a claim.
const CLAIMS = { email_verified: true, role: 'admin', admin: true };

/** Registers the hooks that give one test file its own project, with the rules and the fixtures. */
export function setUpRulesEnvironment(): RulesEnvironment {
  let environment: RulesTestEnvironment;
  const databases = new Map<Actor, Database>();

  beforeAll(async () => {
    // The SDK logs each denied write as a warning.
    setLogLevel('error');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${crypto.randomUUID().slice(0, 8)}`,
      firestore: {
        host: stack.host,
        port: stack.ports.firestore,
        rules: await readFile('baton-backend/firestore.rules', 'utf8'),
      },
    });
    for (const actor of ACTORS) {
      const context =
        actor === 'nobody'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(`${actor}-uid`, CLAIMS);
      databases.set(actor, context.firestore());
    }
    await storeDocuments(STORED_DOCUMENTS);
  });
  afterAll(() => environment.cleanup());

  function storeDocuments(documents: Record<string, Fields | null>): Promise<void> {
    return environment.withSecurityRulesDisabled(async (context) => {
      const database = context.firestore();
      const batch = database.batch();
      for (const [path, fields] of Object.entries(documents)) {
        if (fields) batch.set(database.doc(path), fields);
        else batch.delete(database.doc(path));
      }
      await batch.commit();
    });
  }

  return {
    storeDocument: (path, fields) => storeDocuments({ [path]: fields }),
    async isAllowed(actor, request) {
      try {
        await request(databases.get(actor)!);
        return true;
      } catch (error) {
        if (isPermissionDenied(error)) return false;
        throw error;
      }
    },
  };
}

function isPermissionDenied(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'permission-denied';
}

import { afterAll, describe, expect, it } from 'vitest';
import { setUpRulesEnvironment, type Database } from './environment';
import {
  ACTORS,
  ADMIN_ACCESS,
  CONVERSATION,
  CONVERSATION_DOCUMENT,
  MEMBER,
  MEMBER_PRESENCE,
  NOTIFICATION,
  OWNER_ACCESS,
  PREFS,
  PROFILE,
  READ_MARKER,
  REPLY_TYPING,
  SUBSCRIPTION,
  VISITOR_PRESENCE,
  WORKSPACE,
  type Actor,
  type TestDocument,
} from './fixtures';

const REQUESTS = {
  get: (database, { path }) => database.doc(path).get(),
  list: (database, { path }) => database.doc(path).parent.get(),
  create: (database, { path, fields }) => database.doc(path).set(fields),
  update: (database, { path, fields }) => database.doc(path).update(fields),
  delete: (database, { path }) => database.doc(path).delete(),
} satisfies Record<string, (database: Database, document: TestDocument) => Promise<unknown>>;
type Operation = keyof typeof REQUESTS;

/** The actors that may perform each operation. An omitted operation is denied to all. */
type Permissions = Partial<Record<Operation, Actor[]>>;

const MEMBERS: Actor[] = ['operator', 'owner', 'admin'];
const MEMBERS_READ: Permissions = { get: MEMBERS, list: MEMBERS };
const OWNER_READS: Permissions = { get: ['owner'], list: ['owner'] };
const OWNER_WRITES: Permissions = { create: ['owner'], update: ['owner'] };
const SERVER_ONLY: Permissions = {};

function createDocument(path: string, fields: TestDocument['fields'] = { id: 'a' }): TestDocument {
  return { path, fields };
}

const ACCESS_TABLE: [TestDocument, Permissions][] = [
  [OWNER_ACCESS, OWNER_READS],
  [ADMIN_ACCESS, { get: ['admin'], list: ['admin'] }],
  [createDocument(WORKSPACE), { get: MEMBERS }],
  [createDocument(`${WORKSPACE}/tags/vip`), MEMBERS_READ],
  [createDocument(`${WORKSPACE}/visitors/mara`), MEMBERS_READ],
  [createDocument(`${WORKSPACE}/visitors/mara/page_views/home`), MEMBERS_READ],
  [createDocument(`${WORKSPACE}/visitor_views/visitor-uid`), { get: ['visitor'] }],
  [
    createDocument(`${WORKSPACE}/deletion_requests/owner`, { member_id: 'owner' }),
    { get: ['owner', 'admin'], list: ['admin'] },
  ],

  [CONVERSATION_DOCUMENT, MEMBERS_READ],
  [
    createDocument(`${CONVERSATION}/messages/reply`, { visible_to: 'visitor-uid' }),
    { get: ['visitor', ...MEMBERS], list: MEMBERS },
  ],
  [createDocument(`${CONVERSATION}/messages/note`, { visible_to: null }), MEMBERS_READ],
  [createDocument(`${CONVERSATION}/ai_draft/current`), MEMBERS_READ],
  [MEMBER_PRESENCE, { ...MEMBERS_READ, ...OWNER_WRITES, delete: ['owner'] }],
  [
    VISITOR_PRESENCE,
    { ...MEMBERS_READ, create: ['visitor'], update: ['visitor'], delete: ['visitor'] },
  ],
  [
    REPLY_TYPING,
    {
      get: ['visitor', ...MEMBERS],
      list: ['visitor', ...MEMBERS],
      ...OWNER_WRITES,
      delete: ['owner'],
    },
  ],

  [PROFILE, { ...MEMBERS_READ, update: ['owner'] }],
  [READ_MARKER, { ...OWNER_READS, ...OWNER_WRITES }],
  [PREFS, { ...OWNER_READS, ...OWNER_WRITES }],
  [SUBSCRIPTION, { ...OWNER_READS, ...OWNER_WRITES, delete: ['owner'] }],
  [NOTIFICATION, { ...OWNER_READS, update: ['owner'] }],

  [createDocument('users/owner-uid'), SERVER_ONLY],
  [createDocument('jobs/job'), SERVER_ONLY],
  [createDocument('rate_counters/counter'), SERVER_ONLY],
  [createDocument(`${WORKSPACE}/search_filters/filter`), SERVER_ONLY],
  [createDocument(`${CONVERSATION}/search_entries/entry`), SERVER_ONLY],
  [createDocument(`${CONVERSATION}/receipts/receipt`), SERVER_ONLY],
  [createDocument(`${MEMBER}/receipts/receipt`), SERVER_ONLY],
  [createDocument(`${MEMBER}/unknown_collection/plan`), SERVER_ONLY],
];

const { isAllowed, storeDocument } = setUpRulesEnvironment();

async function findAllowedActors(
  actors: readonly Actor[],
  request: (database: Database) => Promise<unknown>,
): Promise<Actor[]> {
  const results = await Promise.all(actors.map((actor) => isAllowed(actor, request)));
  return actors.filter((_actor, index) => results[index]);
}

for (const [document, permissions] of ACCESS_TABLE) {
  describe(document.path, () => {
    afterAll(() => storeDocument(document.path, document.fields));

    for (const operation of Object.keys(REQUESTS) as Operation[]) {
      const allowedActors = permissions[operation] ?? [];
      const deniedActors = ACTORS.filter((actor) => !allowedActors.includes(actor));
      const request = (database: Database) => REQUESTS[operation](database, document);

      it(`allows ${operation} to ${allowedActors.join(', ') || 'no client'}`, async () => {
        await storeDocument(document.path, operation === 'create' ? null : document.fields);

        // Denied actors go first, because an allowed write changes whether the document exists.
        expect(await findAllowedActors(deniedActors, request)).toEqual([]);
        expect(await findAllowedActors(allowedActors, request)).toEqual(allowedActors);
      });
    }
  });
}

describe('filtered queries', () => {
  function queryMessages(visibleTo: string | null) {
    return (database: Database) =>
      database
        .collection(`${CONVERSATION}/messages`)
        .where('visible_to', '==', visibleTo)
        .orderBy('seq')
        .get();
  }

  it('lets a visitor list the messages that are visible to them', async () => {
    expect(await findAllowedActors(ACTORS, queryMessages('visitor-uid'))).toEqual([
      'visitor',
      ...MEMBERS,
    ]);
  });

  it('lets only members list notes and system messages', async () => {
    expect(await findAllowedActors(ACTORS, queryMessages(null))).toEqual(MEMBERS);
  });

  it('lets a member query their own deletion request', async () => {
    const request = (database: Database) =>
      database.collection(`${WORKSPACE}/deletion_requests`).where('member_id', '==', 'owner').get();

    expect(await findAllowedActors(ACTORS, request)).toEqual(['owner', 'admin']);
  });

  it.each(['access', 'conversations', 'members', 'messages'])(
    'denies a query of %s across workspaces',
    async (collectionId) => {
      const request = (database: Database) => database.collectionGroup(collectionId).get();

      expect(await findAllowedActors(ACTORS, request)).toEqual([]);
    },
  );
});

describe('live membership', () => {
  afterAll(() => storeDocument(ADMIN_ACCESS.path, ADMIN_ACCESS.fields));

  it('denies a member’s first request after their removal', async () => {
    await storeDocument(ADMIN_ACCESS.path, null);

    expect(await isAllowed('admin', (database) => database.doc(CONVERSATION).get())).toBe(false);
  });

  it('denies an admin’s first admin request after their demotion', async () => {
    await storeDocument(ADMIN_ACCESS.path, { ...ADMIN_ACCESS.fields, role: 'operator' });
    const request = (database: Database) =>
      database.collection(`${WORKSPACE}/deletion_requests`).get();

    expect(await isAllowed('admin', request)).toBe(false);
  });
});

import type { BackendContext } from '@baton/backend/context';
import { getJobCollection } from '@baton/backend/repositories/job.repository';
import { locateVisitor } from '@baton/backend/services/visitor-profile.service';
import pMap from 'p-map';
import { createDevContext } from '../functions/context';
import { connectAdminApp } from '../stack/admin-app';
import { runWithoutTriggers } from '../stack/emulators';
import { getOrigin, type Stack } from '../stack/stack';
import { createConversations } from './conversations';
import { markOlderActivityRead } from './read-state';
import { createTeams } from './teams';
import type { SeedVisitor } from './types';
import { AI_ANSWERED_VISITORS } from './visitors/ai-answered';
import { BOOKSHOP_VISITORS } from './visitors/bookshop';
import { ESCALATED_VISITORS } from './visitors/escalated';
import { HANDLED_VISITORS } from './visitors/handled';
import { RESOLVED_VISITORS } from './visitors/resolved';

const SHOP_VISITORS = [
  ...ESCALATED_VISITORS,
  ...HANDLED_VISITORS,
  ...AI_ANSWERED_VISITORS,
  ...RESOLVED_VISITORS,
];
const CONCURRENCY = 8;

/** Creates the test logins, their workspaces and the sample conversations. */
export function seedStack(stack: Stack): Promise<void> {
  const context = createDevContext(stack, connectAdminApp(stack));
  // The job trigger would answer the seed's visitors with the live AI, at the current time.
  return runWithoutTriggers(stack, () => seedProject(context, getOrigin(stack, 'shop')));
}

export async function seedProject(context: BackendContext, shopOrigin: string): Promise<void> {
  const { shop, bookshop } = await createTeams(context);
  const sessions = [
    ...SHOP_VISITORS.map((visitor) => ({ visitor, team: shop })),
    ...BOOKSHOP_VISITORS.map((visitor) => ({ visitor, team: bookshop })),
    // 192.0.2.0/24 is reserved for documentation. Each address only identifies a seed visitor.
  ].map((session, index) => ({ ...session, context, shopOrigin, ipAddress: `192.0.2.${index}` }));

  await pMap(sessions, createConversations, { concurrency: CONCURRENCY });
  await drainJobs(context, new Map(sessions.map(({ ipAddress, visitor }) => [ipAddress, visitor])));
  await markOlderActivityRead(context.db, shop);
}

/** Runs the geolocation jobs, and discards the rest: pushes to no device and superseded AI turns. */
async function drainJobs(
  context: BackendContext,
  visitorByAddress: Map<string, SeedVisitor>,
): Promise<void> {
  const { docs } = await getJobCollection(context.db).get();
  const batch = context.db.batch();
  for (const snapshot of docs) {
    const { task } = snapshot.data();
    const visitor = task.type === 'locate_visitor' && visitorByAddress.get(task.ip_address);
    if (visitor) {
      await locateVisitor(
        { ...context, geoLocator: { locateAddress: () => Promise.resolve(visitor) } },
        task,
      );
    }
    batch.delete(snapshot.ref);
  }
  await batch.commit();
}

import { createHash } from 'node:crypto';
import { RefusalError } from '@baton/core/errors';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { BackendContext, RateLimits } from '../context';
import { createConverter } from '../repositories/references';
import { runOptimistically, writeIfUnchanged, type Writer } from '../repositories/unit-of-work';

type LimitName = keyof RateLimits;

const WINDOWS: Record<LimitName, { durationMs: number; describeLimit: (limit: string) => string }> =
  {
    visitorMessagesPerMinute: {
      durationMs: 60_000,
      describeLimit: (limit) => `You can send up to ${limit} messages a minute. Try again shortly.`,
    },
    conversationsPerIpPerHour: {
      durationMs: 3_600_000,
      describeLimit: (limit) =>
        `Your network can start up to ${limit} chats an hour. Try again later.`,
    },
    aiAnswersPerDay: {
      durationMs: 86_400_000,
      describeLimit: (limit) => `This workspace has used its ${limit} AI answers for the day.`,
    },
  };

/** A fixed window that starts at its first request. */
const counterSchema = z.object({ count: z.int(), expires_at: z.number() });
export type Counter = z.infer<typeof counterSchema>;

/** `subject` is hashed because it may be an IP address. */
export function getCounterRef(
  { db }: BackendContext,
  name: LimitName,
  subject: string,
): DocumentReference<Counter> {
  const id = createHash('sha256').update(`${name}:${subject}`).digest('hex');
  return db.collection('rate_counters').withConverter(createConverter(counterSchema)).doc(id);
}

/** Stages an increment of the counter, or refuses with `RATE_LIMITED`. */
export function stageIncrement(
  context: BackendContext,
  writer: Writer,
  name: LimitName,
  snapshot: DocumentSnapshot<Counter>,
): void {
  const limit = context.rateLimits[name];
  if (limit === null) return;

  const now = context.getTime();
  const stored = snapshot.data();
  const counter =
    stored && stored.expires_at > now
      ? stored
      : { count: 0, expires_at: now + WINDOWS[name].durationMs };
  if (counter.count >= limit) {
    throw new RefusalError(
      { code: 'RATE_LIMITED' },
      WINDOWS[name].describeLimit(limit.toLocaleString('en-US')),
    );
  }
  writeIfUnchanged(writer, snapshot, { ...counter, count: counter.count + 1 });
}

export async function consumeAiQuota(context: BackendContext, workspaceId: string): Promise<void> {
  if (context.rateLimits.aiAnswersPerDay === null) return;
  const ref = getCounterRef(context, 'aiAnswersPerDay', workspaceId);
  await runOptimistically(context.db, async ({ writer }) =>
    stageIncrement(context, writer, 'aiAnswersPerDay', await ref.get()),
  );
}

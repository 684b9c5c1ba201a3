import { DEFAULT_RATE_LIMITS, type RateLimits } from '@baton/backend/context';
import { runJob } from '@baton/backend/services/job.service';
import { describe, expect, it } from 'vitest';
import { createScenario, type ConversationScenario } from '../support/conversation-scenario';

const RATE_LIMIT = 3;
const BURST_SIZE = 12;

function createList<Item>(length: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_, index) => createItem(index));
}

async function countFulfilled(requests: Promise<unknown>[]): Promise<number> {
  const results = await Promise.allSettled(requests);
  return results.filter(({ status }) => status === 'fulfilled').length;
}

interface SizeLimit {
  unit: string;
  limit: number;
  sendCommand: (scenario: ConversationScenario, size: number) => Promise<unknown>;
}

describe.each<SizeLimit>([
  {
    unit: 'mentions in a note',
    limit: 20,
    sendCommand: ({ ana, target }, size) =>
      ana.run('sendMessage', {
        ...target,
        kind: 'note',
        body: 'Check the refund',
        mentions: createList(size, (index) => `member-${index}`),
      }),
  },
  {
    unit: 'pages in an upload',
    limit: 50,
    sendCommand: ({ visitor }, size) =>
      visitor.run('updateVisitor', {
        pages: createList(size, (index) => ({ url: `https://shop.example/${index}` })),
      }),
  },
  {
    unit: 'characters in a search',
    limit: 200,
    sendCommand: ({ ana }, size) => ana.run('search', { query: 'a'.repeat(size) }),
  },
])('the limit of $limit $unit', ({ limit, sendCommand }) => {
  it('accepts a command at the limit', async () => {
    await expect(sendCommand(await createScenario(), limit)).resolves.toBeDefined();
  });

  it.each([limit + 1, limit * 100])('refuses %i and names the limit', async (size) => {
    await expect(sendCommand(await createScenario(), size)).rejects.toThrow(`at most ${limit} `);
  });
});

describe('simultaneous requests far over a rate limit', () => {
  function createLimitedScenario(name: keyof RateLimits): Promise<ConversationScenario> {
    return createScenario(
      {},
      {
        ai: { createCompletion: () => Promise.resolve('Hello') },
        rateLimits: { ...DEFAULT_RATE_LIMITS, [name]: RATE_LIMIT },
      },
    );
  }

  it('store exactly the limit of one visitor’s messages', async () => {
    const { visitor, readBodies } = await createLimitedScenario('visitorMessagesPerMinute');

    await Promise.allSettled(createList(BURST_SIZE, (index) => visitor.send(`Message ${index}`)));

    expect(await readBodies('visitor')).toHaveLength(RATE_LIMIT);
  });

  it('start exactly the limit of conversations from one IP address', async () => {
    const { workspace } = await createLimitedScenario('conversationsPerIpPerHour');

    const requests = createList(BURST_SIZE, () =>
      workspace.createConversation({ ipAddress: '203.0.113.7' }),
    );

    expect(await countFulfilled(requests)).toBe(RATE_LIMIT);
  });

  it('get exactly the limit of AI answers', async () => {
    const { workspace, context, store, listJobs } = await createLimitedScenario('aiAnswersPerDay');
    await Promise.all(createList(BURST_SIZE, () => workspace.createConversation()));

    await Promise.all((await listJobs('ai_turn')).map(({ id }) => runJob(context, id)));

    const conversations = await store.readConversations(workspace.id);
    expect(conversations.filter(({ mode }) => mode === 'ai')).toHaveLength(RATE_LIMIT);
  });
});

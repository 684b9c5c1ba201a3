import { DEFAULT_RATE_LIMITS } from '@baton/backend/context';
import { pageViewSchema, visitorSchema } from '@baton/core/models/visitor';
import { getPageViewsPath, getWorkspaceCollectionPath } from '@baton/core/paths';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { createScenario, type ConversationScenario } from '../support/conversation-scenario';

const IP_ADDRESS = '203.0.113.7';
const IPHONE_USER_AGENT =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 Version/18.0 Mobile Safari/604.1';

async function readVisitor(
  { store, workspace, target }: ConversationScenario,
  conversationId = target.conversation_id,
) {
  const { visitor_id } = await store.readConversation(workspace.id, conversationId);
  return {
    ...(await store.readDocument(
      `${getWorkspaceCollectionPath(workspace.id, 'visitors')}/${visitor_id}`,
      visitorSchema,
    )),
    pageViews: await store.readCollection(
      getPageViewsPath(workspace.id, visitor_id),
      pageViewSchema,
    ),
  };
}

describe('a visitor’s profile', () => {
  it('has the browser and device of the request', async () => {
    const scenario = await createScenario();
    const { id } = await scenario.workspace.createConversation({ userAgent: IPHONE_USER_AGENT });
    expect(await readVisitor(scenario, id)).toMatchObject({
      browser: 'Safari 18',
      device: 'iOS mobile',
    });
  });

  it('gets its location from a job that then discards the IP address', async () => {
    const location = { country: 'Norway', city: 'Bergen' };
    const scenario = await createScenario(
      {},
      { geoLocator: { locateAddress: () => Promise.resolve(location) } },
    );
    const { id } = await scenario.workspace.createConversation({ ipAddress: IP_ADDRESS });
    await scenario.runJobs('locate_visitor');
    expect(await readVisitor(scenario, id)).toMatchObject(location);
    expect(JSON.stringify(await scenario.listJobs())).not.toContain(IP_ADDRESS);
  });

  it('keeps only http(s) page addresses, without query or fragment', async () => {
    const scenario = await createScenario();
    await scenario.visitor.run('updateVisitor', {
      pages: [
        { url: 'https://user:secret@shop.example/cart?token=1#pay' },
        { url: 'javascript:alert(1)' },
      ],
    });
    expect((await readVisitor(scenario)).pageViews).toMatchObject([
      { url: 'https://shop.example/cart' },
    ]);
  });

  it('gives each page view a UUID', async () => {
    const scenario = await createScenario();
    await scenario.visitor.run('updateVisitor', { pages: [{ url: 'https://shop.example/' }] });
    expect((await readVisitor(scenario)).pageViews).toMatchObject([
      { id: expect.stringMatching(z.regexes.uuid()) },
    ]);
  });

  it('keeps the order of page views from a browser whose clock is ahead', async () => {
    const scenario = await createScenario();
    const browserTime = scenario.context.getTime() + 3_600_000;
    await scenario.visitor.run('updateVisitor', {
      pages: [
        { url: 'https://shop.example/', title: 'Home', viewed_at: browserTime },
        { url: 'https://shop.example/cart', title: 'Cart', viewed_at: browserTime + 1000 },
      ],
    });
    const { pageViews } = await readVisitor(scenario);
    const getViewTime = (title: string) =>
      Number(pageViews.find((pageView) => pageView.title === title)?.viewed_at);
    expect(getViewTime('Cart')).toBeGreaterThan(getViewTime('Home'));
  });

  it.each([
    [29, 1],
    [31, 2],
  ])('after %i idle minutes counts %i visits', async (minutes, visitCount) => {
    const scenario = await createScenario();
    scenario.advanceTime(minutes * 60_000);
    await scenario.visitor.send('I am back');
    expect(await readVisitor(scenario)).toMatchObject({ visit_count: visitCount });
  });

  it('names the conversation when the name arrives later', async () => {
    const { visitor, readConversation } = await createScenario();
    await visitor.run('updateVisitor', { name: ' Mara Olsen ' });
    expect(await readConversation()).toMatchObject({ visitor_label: 'Mara Olsen' });
  });

  it('has no name or email address if both are sent blank', async () => {
    const scenario = await createScenario();
    const { id } = await scenario.workspace.createConversation({ name: ' ', email: ' ' });
    expect(await readVisitor(scenario, id)).toMatchObject({ name: null, email: null });
  });

  it('is not shared by two browsers that type the same email address', async () => {
    const scenario = await createScenario();
    const first = await scenario.workspace.createConversation({ email: 'mara@example.com' });
    const second = await scenario.workspace.createConversation({ email: 'mara@example.com' });
    expect((await readVisitor(scenario, second.id)).id).not.toBe(
      (await readVisitor(scenario, first.id)).id,
    );
  });
});

describe('starting a new conversation', () => {
  async function createRestartedScenario() {
    const scenario = await createScenario();
    await scenario.visitor.run('sendMessage', { body: 'Thanks', client_id: 'thanks' });
    await scenario.ana.run('setStatus', { ...scenario.target, status: 'resolved' });
    const { conversation_id } = await scenario.visitor.run('sendMessage', {
      body: 'Another question',
      start_new: true,
    });
    return { ...scenario, newConversationId: conversation_id };
  }

  it('leaves the resolved one resolved', async () => {
    const { readConversation } = await createRestartedScenario();
    expect(await readConversation()).toMatchObject({ status: 'resolved' });
  });

  it('labels the previous one with a name that the visitor gives later', async () => {
    const { visitor, runJobs, readConversation } = await createRestartedScenario();
    await visitor.run('updateVisitor', { name: 'Ingrid Berg' });
    await runJobs('relabel_conversations');
    expect(await readConversation()).toMatchObject({ visitor_label: 'Ingrid Berg' });
  });

  it('lets search find both by an email that the visitor gives later', async () => {
    const { ana, visitor, runJobs } = await createRestartedScenario();
    await visitor.run('updateVisitor', { email: 'ingrid@mail.example' });
    await runJobs('relabel_conversations');
    expect((await ana.run('search', { query: 'ingrid@mail.example' })).hits).toHaveLength(2);
  });

  it('continues a conversation that is still open', async () => {
    const { visitor, target } = await createScenario();
    expect(await visitor.run('sendMessage', { body: 'Hi', start_new: true })).toMatchObject(target);
  });

  it('does not copy a retried message from the previous one', async () => {
    const { visitor, target } = await createRestartedScenario();
    expect(await visitor.run('sendMessage', { body: 'Thanks', client_id: 'thanks' })).toMatchObject(
      target,
    );
  });

  it('refuses a reply in the previous one, which the visitor no longer sees', async () => {
    const { ana, target } = await createRestartedScenario();
    await expect(
      ana.run('sendMessage', { ...target, kind: 'reply', body: 'Hello?', take_over: true }),
    ).rejects.toThrow('The visitor has started a newer chat');
  });

  it('keeps the visitor’s view when a member takes over the previous one', async () => {
    const { ana, target, newConversationId, readVisitorView } = await createRestartedScenario();
    await ana.run('takeOver', target);
    expect(await readVisitorView()).toMatchObject({
      conversation_id: newConversationId,
      mode: 'ai',
    });
  });
});

describe('rate limits', () => {
  async function createLimitedScenario() {
    const scenario = await createScenario(
      {},
      {
        rateLimits: {
          ...DEFAULT_RATE_LIMITS,
          visitorMessagesPerMinute: 2,
          conversationsPerIpPerHour: 2,
        },
      },
    );
    await scenario.visitor.run('sendMessage', { body: 'Second', client_id: 'second' });
    return scenario;
  }

  it('refuses the message past the limit and names the limit', async () => {
    const { visitor } = await createLimitedScenario();
    await expect(visitor.send('Third')).rejects.toThrow('up to 2 messages a minute');
  });

  it('accepts a replay at the limit', async () => {
    const { visitor, target } = await createLimitedScenario();
    expect(await visitor.run('sendMessage', { body: 'Second', client_id: 'second' })).toMatchObject(
      target,
    );
  });

  it('accepts messages again after a minute', async () => {
    const { visitor, target, advanceTime } = await createLimitedScenario();
    advanceTime(60_000);
    expect(await visitor.send('Third')).toMatchObject(target);
  });

  it('limits new conversations from one IP address', async () => {
    const { workspace } = await createLimitedScenario();
    const startConversation = () => workspace.createConversation({ ipAddress: IP_ADDRESS });
    await startConversation();
    await startConversation();
    await expect(startConversation()).rejects.toThrow('up to 2 chats an hour');
  });
});

import { runSweep } from '@baton/backend/services/sweep.service';
import { describe, expect, it } from 'vitest';
import { createScenario } from '../support/conversation-scenario';
import { getSortedOutcomes } from '../support/outcome';
import { overlapNextTransactions } from '../support/transaction-order';

const BOTH_ORDERS = [
  ['ana', 'ben'],
  ['ben', 'ana'],
] as const;
const REPLY = { kind: 'reply', body: 'Let me check.' } as const;

describe.each(['ai', 'human'] as const)('two takeovers of an unheld chat in %s mode', (mode) => {
  it.each(BOTH_ORDERS)('names %s, who was first, to %s', async (winner, loser) => {
    const scenario = await createScenario({ default_mode: mode });
    const { name } = scenario[winner];
    await scenario[winner].run('takeOver', { ...scenario.target, epoch: 0 });
    await expect(
      scenario[loser].run('takeOver', { ...scenario.target, epoch: 0 }),
    ).rejects.toMatchObject({
      message: `Already taken over by ${name}`,
      details: { code: 'ALREADY_TAKEN', holder_name: name },
    });
  });

  it('has one winner when the transactions overlap', async () => {
    const { context, ana, ben, target, readBodies } = await createScenario({ default_mode: mode });
    overlapNextTransactions(context.db);
    const outcomes = await getSortedOutcomes(
      ana.run('takeOver', target),
      ben.run('takeOver', target),
    );
    expect(outcomes).toEqual(['ALREADY_TAKEN', 'OK']);
    expect((await readBodies()).filter((body) => body.startsWith('Taken over'))).toHaveLength(1);
  });
});

describe('a replayed command', () => {
  it('does not undo a later handback', async () => {
    const { ana, target, readConversation } = await createScenario();
    const takeover = { ...target, client_id: 'takeover', epoch: 0 };
    await ana.run('takeOver', takeover);
    const { conversation } = await ana.run('returnToAi', target);
    await ana.run('takeOver', takeover);
    expect(await readConversation()).toEqual(conversation);
  });

  it('stays a no-op if it first was one', async () => {
    const { ana, target, readConversation } = await createScenario();
    const handback = { ...target, client_id: 'handback' };
    await ana.run('returnToAi', handback);
    await ana.run('takeOver', target);
    await ana.run('returnToAi', handback);
    expect(await readConversation()).toMatchObject({ mode: 'human' });
  });

  it('succeeds for a reply whose chat has since returned to the AI', async () => {
    const { ana, target, readBodies } = await createScenario({ default_mode: 'human' });
    const reply = { ...target, ...REPLY, client_id: 'reply' };
    await ana.run('sendMessage', reply);
    await ana.run('returnToAi', target);
    await ana.run('sendMessage', reply);
    expect(await readBodies('operator')).toEqual([REPLY.body]);
  });

  it('stores one message when the retry overtakes the original', async () => {
    const { ana, target, readBodies, runBeforeNextCommit } = await createScenario();
    await ana.run('takeOver', target);
    const sendReply = () => ana.run('sendMessage', { ...target, ...REPLY, client_id: 'reply' });
    runBeforeNextCommit(sendReply);
    await sendReply();
    expect(await readBodies('operator')).toEqual([REPLY.body]);
  });

  it('is refused when another sender has used its id', async () => {
    const { ana, ben, visitor, target } = await createScenario();
    const note = { ...target, kind: 'note', body: 'Internal', client_id: 'shared' } as const;
    const refusal = { details: { code: 'INVALID_INPUT', field: 'client_id' } };
    await ana.run('sendMessage', note);
    await expect(ben.run('sendMessage', note)).rejects.toMatchObject(refusal);
    await expect(
      visitor.run('sendMessage', { body: 'Hi', client_id: 'shared' }),
    ).rejects.toMatchObject(refusal);
  });
});

describe('two replies', () => {
  it.each(BOTH_ORDERS)(
    'sends the text of %s, who took over first, and not of %s',
    async (winner, loser) => {
      const scenario = await createScenario();
      const reply = { ...scenario.target, kind: 'reply', take_over: true, seen_seq: 1 } as const;
      scenario.runBeforeNextCommit(() =>
        scenario[winner].run('sendMessage', { ...reply, body: winner }),
      );
      await expect(
        scenario[loser].run('sendMessage', { ...reply, body: loser }),
      ).rejects.toMatchObject({ details: { code: 'ALREADY_TAKEN' } });
      expect(await scenario.readBodies('operator')).toEqual([winner]);
    },
  );

  it.each(BOTH_ORDERS)(
    'after %s replies, asks %s whether to send anyway',
    async (first, second) => {
      const scenario = await createScenario();
      const { conversation } = await scenario.ana.run('takeOver', scenario.target);
      const reply = { ...scenario.target, ...REPLY, seen_seq: conversation.seq };
      scenario.runBeforeNextCommit(() => scenario[first].run('sendMessage', reply));
      await expect(scenario[second].run('sendMessage', reply)).rejects.toThrow(
        `${scenario[first].name} just replied. Send anyway?`,
      );
    },
  );
});

describe('a reply and a return to the AI', () => {
  async function createOverdueScenario() {
    const scenario = await createScenario({ auto_return_minutes: 5 });
    await scenario.ana.run('takeOver', scenario.target);
    scenario.advanceTime(5 * 60_000);
    return {
      ...scenario,
      sendReply: () => scenario.ana.run('sendMessage', { ...scenario.target, ...REPLY }),
    };
  }

  it('cancels auto-return when the reply commits first', async () => {
    const { context, sendReply, readConversation, runBeforeNextCommit } =
      await createOverdueScenario();
    runBeforeNextCommit(sendReply);
    await runSweep(context);
    expect(await readConversation()).toMatchObject({
      mode: 'human',
      last_message_preview: REPLY.body,
    });
  });

  it('asks to take over when auto-return commits first', async () => {
    const { context, sendReply, runBeforeNextCommit } = await createOverdueScenario();
    runBeforeNextCommit(() => runSweep(context));
    await expect(sendReply()).rejects.toMatchObject({ details: { code: 'AI_MODE' } });
  });

  it('asks to take over when a handback commits first', async () => {
    const { ben, target, sendReply, runBeforeNextCommit } = await createOverdueScenario();
    runBeforeNextCommit(() => ben.run('returnToAi', target));
    await expect(sendReply()).rejects.toMatchObject({ details: { code: 'AI_MODE' } });
  });
});

describe('a stale handback', () => {
  it.each([
    ['ben', 'ALREADY_TAKEN'],
    ['ana', 'STALE'],
  ] as const)('is refused after a newer takeover by %s with %s', async (holder, code) => {
    const scenario = await createScenario();
    const { ana, ben, target } = scenario;
    const { conversation } = await ana.run('takeOver', target);
    await ben.run('returnToAi', target);
    await scenario[holder].run('takeOver', target);
    await expect(
      ana.run('returnToAi', { ...target, epoch: conversation.epoch }),
    ).rejects.toMatchObject({ details: { code } });
  });
});

describe('a resolve and a visitor message', () => {
  it('reopens the chat when the resolve commits first', async () => {
    const { ana, visitor, target, readBodies, runBeforeNextCommit } = await createScenario();
    runBeforeNextCommit(() => ana.run('setStatus', { ...target, status: 'resolved', seen_seq: 1 }));
    await visitor.send('One more thing');
    expect((await readBodies()).slice(1)).toEqual([
      'Resolved by Ana Reyes',
      'Reopened',
      'One more thing',
    ]);
  });

  it('asks whether to resolve anyway when the message commits first', async () => {
    const { ana, visitor, target } = await createScenario();
    await visitor.send('One more thing');
    await expect(
      ana.run('setStatus', { ...target, status: 'resolved', seen_seq: 1 }),
    ).rejects.toThrow('New message arrived. Resolve anyway?');
  });
});

describe('concurrent visitor messages', () => {
  it.each([
    ['from two tabs', 'second-tab', 2],
    ['with the same id', 'first-tab', 1],
  ])('start one conversation with one alert when sent %s', async (_, clientId, messageCount) => {
    const { workspace, ana, context, store, runBeforeNextCommit } = await createScenario();
    const visitor = workspace.createVisitor();
    runBeforeNextCommit(() => visitor.run('sendMessage', { body: 'Hi', client_id: clientId }));
    const { conversation_id } = await visitor.run('sendMessage', {
      body: 'Hi',
      client_id: 'first-tab',
    });

    // The scenario's own visitor accounts for one of each.
    expect((await context.db.collectionGroup('visitors').get()).size).toBe(2);
    expect((await context.db.collectionGroup('conversations').get()).size).toBe(2);
    expect(await store.readNotifications(workspace.id, ana.id)).toHaveLength(2);
    expect(await store.readMessages(workspace.id, conversation_id)).toHaveLength(messageCount);
  });

  it('are all stored, with consecutive numbers, in a burst of 20', async () => {
    const { workspace, visitor, target, store } = await createScenario();
    await Promise.all(Array.from({ length: 20 }, (_, index) => visitor.send(`Message ${index}`)));
    const messages = await store.readMessages(workspace.id, target.conversation_id);
    expect(messages.map(({ seq }) => seq)).toEqual(
      Array.from({ length: 21 }, (_, index) => index + 1),
    );
  });
});

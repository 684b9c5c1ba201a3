import { DEFAULT_RATE_LIMITS } from '@baton/backend/context';
import {
  getCollection,
  getConversationRef,
  getMemberRef,
} from '@baton/backend/repositories/references';
import { TYPING_HEARTBEAT_MS } from '@baton/core/presence';
import { describe, expect, it } from 'vitest';
import { createScenario, type ConversationScenario } from '../support/conversation-scenario';

function createFixedAi(output: string) {
  return { createCompletion: () => Promise.resolve(output) };
}

function getRef({ context, workspace, target }: ConversationScenario) {
  return getConversationRef(context.db, workspace.id, target.conversation_id);
}

async function readProgress(scenario: ConversationScenario, name: 'ai_draft' | 'reply_typing') {
  return (await getCollection(getRef(scenario), name).get()).docs.map((snapshot) =>
    snapshot.data(),
  );
}

async function addInternalContent({ ana, target }: ConversationScenario) {
  const { tag_id } = await ana.run('createTag', { name: 'internal-tag', color: '#0071E3' });
  await ana.run('addTag', { ...target, tag_id });
  await ana.run('sendMessage', { ...target, kind: 'note', body: 'internal-note' });
}

describe('the AI', () => {
  it.each([
    [
      'an error',
      { ai: { createCompletion: () => Promise.reject(new Error('Connection refused')) } },
    ],
    ['an empty answer', { ai: createFixedAi('<think>Hmm</think> ') }],
    ['no configured server', { ai: null }],
    [
      'the daily limit',
      { ai: createFixedAi('Hello'), rateLimits: { ...DEFAULT_RATE_LIMITS, aiAnswersPerDay: 0 } },
    ],
  ])('hands the chat to people on %s', async (_, overrides) => {
    const { runJobs, readBodies, readVisitorView } = await createScenario({}, overrides);
    await runJobs('ai_turn');
    expect((await readBodies()).slice(1)).toEqual(['AI unavailable — needs a human']);
    expect(await readVisitorView()).toMatchObject({
      mode: 'human',
      is_waiting: true,
      is_team_online: true,
    });
  });

  it('posts only what precedes the handoff marker', async () => {
    const { runJobs, readBodies } = await createScenario(
      {},
      { ai: createFixedAi('One moment. [[handoff]] wants a refund') },
    );
    await runJobs('ai_turn');
    expect((await readBodies()).slice(1)).toEqual([
      'One moment.',
      'AI asked for a human — wants a refund',
    ]);
  });

  it('tells the visitor at a handoff that nobody is online', async () => {
    const { context, workspace, ana, ben, runJobs, readVisitorView } = await createScenario(
      {},
      { ai: createFixedAi('[[handoff]]') },
    );
    for (const { id } of [ana, ben, workspace.secondOperator]) {
      await getMemberRef(context.db, workspace.id, id).update({ availability: 'away' });
    }
    await runJobs('ai_turn');
    expect(await readVisitorView()).toMatchObject({ is_waiting: true, is_team_online: false });
  });

  it('is prompted with no note, tag or system message', async () => {
    const scenario = await createScenario();
    await addInternalContent(scenario);
    const { request, completion } = await scenario.startAiTurn();
    request.resolve('Hello');
    await completion;
    expect(request.prompt.slice(1)).toEqual([{ role: 'user', content: 'Where is my order?' }]);
    expect(JSON.stringify(request.prompt)).not.toContain('internal-');
  });
});

describe('the AI’s draft', () => {
  async function startStreaming(memberId: string | null) {
    const scenario = await createScenario();
    const presence = {
      member_id: memberId,
      is_viewing: true,
      typing: null,
      seen_seq: 1,
      updated_at: scenario.context.getTime(),
    };
    await getCollection(getRef(scenario), 'presence').doc('viewer').set(presence);
    const { request, completion } = await scenario.startAiTurn();
    request.onProgress?.('It ships');
    const finishTurn = () => {
      request.resolve('It ships today.');
      return completion;
    };
    return { scenario, finishTurn };
  }

  it('exists while a member is viewing and the AI is writing', async () => {
    const { scenario, finishTurn } = await startStreaming('member');
    await expect
      .poll(() => readProgress(scenario, 'ai_draft'))
      .toMatchObject([{ text: 'It ships' }]);
    await finishTurn();
    expect(await readProgress(scenario, 'ai_draft')).toEqual([]);
  });

  it('is not written while only the visitor is viewing', async () => {
    const { scenario, finishTurn } = await startStreaming(null);
    await expect.poll(() => readProgress(scenario, 'reply_typing')).toHaveLength(1);
    // A typing heartbeat proves that the timer, which also publishes drafts, has fired.
    for (let heartbeat = 0; heartbeat < 2; heartbeat += 1) {
      scenario.advanceTime(TYPING_HEARTBEAT_MS);
      await expect
        .poll(() => readProgress(scenario, 'reply_typing'))
        .toEqual([{ updated_at: scenario.context.getTime() }]);
    }
    expect(await readProgress(scenario, 'ai_draft')).toEqual([]);
    await finishTurn();
  });
});

describe.each(['summarize', 'suggestReply'] as const)('%s', (command) => {
  it('returns text generated from replies only', async () => {
    const scenario = await createScenario();
    await addInternalContent(scenario);
    const response = scenario.ben.run(command, scenario.target);
    const request = await scenario.ai.waitForRequest();
    request.resolve('Generated text');
    expect(await response).toMatchObject({ text: 'Generated text' });
    expect(request.prompt.at(-1)?.content).toBe('Visitor: Where is my order?');
  });

  it('fails without changing the conversation', async () => {
    const { ben, target, readConversation } = await createScenario({}, { ai: null });
    const expected = await readConversation();
    await expect(ben.run(command, target)).rejects.toMatchObject({
      details: { code: 'AI_UNAVAILABLE' },
    });
    expect(await readConversation()).toEqual(expected);
  });

  it('counts toward the daily limit', async () => {
    const { ben, target } = await createScenario(
      {},
      { ai: createFixedAi('Text'), rateLimits: { ...DEFAULT_RATE_LIMITS, aiAnswersPerDay: 2 } },
    );
    await ben.run(command, target);
    await ben.run(command, target);
    await expect(ben.run(command, target)).rejects.toThrow(
      'This workspace has used its 2 AI answers for the day.',
    );
  });
});

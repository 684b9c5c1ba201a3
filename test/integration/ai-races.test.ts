import { JOB_LEASE_MS, MAX_JOB_ATTEMPTS } from '@baton/backend/services/job.service';
import { runSweep } from '@baton/backend/services/sweep.service';
import { describe, expect, it } from 'vitest';
import { createScenario, type ConversationScenario } from '../support/conversation-scenario';

const FAILURE_MESSAGE = 'AI unavailable — needs a human';

type Command = (scenario: ConversationScenario) => Promise<unknown>;

describe.each<[string, Command]>([
  ['a takeover', ({ ana, target }) => ana.run('takeOver', target)],
  ['a resolve', ({ ana, target }) => ana.run('setStatus', { ...target, status: 'resolved' })],
])('an AI turn and %s', (_, runCommand) => {
  it('drops the answer when the command commits just before it', async () => {
    const scenario = await createScenario();
    const { request, completion } = await scenario.startAiTurn();
    scenario.runBeforeNextCommit(() => runCommand(scenario));
    request.resolve('Too late');
    await completion;
    expect(await scenario.readConversation()).toMatchObject({ epoch: 1 });
    expect(await scenario.readBodies('ai')).toEqual([]);
  });

  it('keeps an answer that commits first', async () => {
    const scenario = await createScenario();
    const { request, completion } = await scenario.startAiTurn();
    request.resolve('In time');
    await completion;
    await runCommand(scenario);
    expect((await scenario.readBodies())[1]).toBe('In time');
  });

  it('ignores a failure that follows the command', async () => {
    const scenario = await createScenario();
    const { request, completion } = await scenario.startAiTurn();
    await runCommand(scenario);
    const expected = await scenario.readConversation();
    request.reject(new Error('Connection reset'));
    await completion;
    expect(await scenario.readConversation()).toEqual(expected);
  });

  it('aborts the request to the AI server', async () => {
    const scenario = await createScenario();
    const { request, completion } = await scenario.startAiTurn();
    await runCommand(scenario);
    await expect.poll(() => request.signal?.aborted).toBe(true);
    request.reject(new Error('Aborted'));
    await completion;
  });
});

describe('an AI turn', () => {
  it('is replaced by one fresh answer after a takeover and a handback', async () => {
    const { ana, target, startAiTurn, readBodies } = await createScenario();
    const staleTurn = await startAiTurn();
    await ana.run('takeOver', target);
    await ana.run('returnToAi', target);
    const freshTurn = await startAiTurn();
    staleTurn.request.resolve('Stale');
    await staleTurn.completion;
    freshTurn.request.resolve('Fresh');
    await freshTurn.completion;
    expect(await readBodies('ai')).toEqual(['Fresh']);
  });

  it('answers both messages once when the visitor writes again', async () => {
    const { ai, visitor, startAiTurn, readBodies, listJobs } = await createScenario();
    const { request, completion } = await startAiTurn();
    await visitor.send('It is order 4417.');
    request.resolve('Which order?');
    const restart = await ai.waitForRequest();
    restart.resolve('4417 ships today.');
    await completion;
    expect(restart.prompt.at(-1)?.content).toBe('Where is my order?\n\nIt is order 4417.');
    expect(await readBodies('ai')).toEqual(['4417 ships today.']);
    expect(await listJobs('ai_turn')).toEqual([]);
  });

  it('posts after two restarts, then follows up', async () => {
    const { ai, visitor, runJobs, startAiTurn, readBodies } = await createScenario();
    const completion = runJobs('ai_turn');
    for (const attempt of [1, 2, 3]) {
      const request = await ai.waitForRequest();
      await visitor.send(`Interruption ${attempt}`);
      request.resolve(`Answer ${attempt}`);
    }
    await completion;
    const followUp = await startAiTurn();
    followUp.request.resolve('Follow-up');
    await followUp.completion;
    expect(await readBodies('ai')).toEqual(['Answer 3', 'Follow-up']);
  });

  it.each<[string, Command]>([
    [
      'an assignment',
      ({ ana, ben, target }) => ana.run('assign', { ...target, assignee_id: ben.id }),
    ],
    [
      'a note',
      ({ ana, target }) => ana.run('sendMessage', { ...target, kind: 'note', body: 'Watching' }),
    ],
    [
      'a tag',
      async ({ ana, target }) => {
        const { tag_id } = await ana.run('createTag', { name: 'vip', color: '#0071E3' });
        await ana.run('addTag', { ...target, tag_id });
      },
    ],
  ])('still posts after %s', async (_, runCommand) => {
    const scenario = await createScenario();
    const { request, completion } = await scenario.startAiTurn();
    scenario.runBeforeNextCommit(() => runCommand(scenario));
    request.resolve('It ships today.');
    await completion;
    expect((await scenario.readBodies()).indexOf('It ships today.')).toBeGreaterThan(1);
  });

  it('answers once when two deliveries claim its job together', async () => {
    const { runJobs, startAiTurn, readBodies, runBeforeNextCommit } = await createScenario();
    let competingTurn: Awaited<ReturnType<typeof startAiTurn>> | undefined;
    runBeforeNextCommit(async () => (competingTurn = await startAiTurn()));
    // This delivery loses the claim, so it ends without a request to the AI.
    await runJobs('ai_turn');
    competingTurn?.request.resolve('Once');
    await competingTurn?.completion;
    expect(await readBodies('ai')).toEqual(['Once']);
  });

  it('is run by the sweep when its trigger is lost', async () => {
    const { ai, context, advanceTime, readBodies } = await createScenario();
    advanceTime(60_000);
    const sweep = runSweep(context);
    (await ai.waitForRequest()).resolve('Recovered');
    await sweep;
    expect(await readBodies('ai')).toEqual(['Recovered']);
  });

  it('answers once when a worker outlives its lease', async () => {
    const { advanceTime, startAiTurn, readBodies } = await createScenario();
    const stalledTurn = await startAiTurn();
    advanceTime(JOB_LEASE_MS);
    const retry = await startAiTurn();
    retry.request.resolve('Retry');
    await retry.completion;
    stalledTurn.request.resolve('Stalled');
    await stalledTurn.completion;
    expect(await readBodies('ai')).toEqual(['Retry']);
  });

  it('fails once after five workers have stalled', async () => {
    const { advanceTime, runJobs, startAiTurn, readBodies } = await createScenario();
    const stalledTurns = [];
    for (let attempt = 0; attempt < MAX_JOB_ATTEMPTS; attempt += 1) {
      stalledTurns.push(await startAiTurn());
      advanceTime(JOB_LEASE_MS);
    }
    await runJobs('ai_turn');
    for (const { request } of stalledTurns) request.resolve('Stalled');
    await Promise.all(stalledTurns.map(({ completion }) => completion));
    expect((await readBodies()).slice(1)).toEqual([FAILURE_MESSAGE]);
  });
});

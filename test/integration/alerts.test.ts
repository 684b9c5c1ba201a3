import { getCollection, getMemberRef } from '@baton/backend/repositories/references';
import { isUnread } from '@baton/core/conversation/state';
import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { createScenario } from '../support/conversation-scenario';

/** Ben has two devices, and no push is pending. */
async function createPushScenario() {
  const sendPush = vi.fn().mockResolvedValue(undefined);
  const scenario = await createScenario({}, { pushSender: { sendPush } });
  const { context, workspace, ana, ben, target, store } = scenario;
  await scenario.runJobs('push');
  const memberRef = getMemberRef(context.db, workspace.id, ben.id);
  for (const device_id of ['phone', 'tablet']) {
    await getCollection(memberRef, 'push_subscriptions')
      .doc(device_id)
      .set({ member_id: ben.id, device_id, push_id: device_id, platform: 'ios', updated_at: 0 });
  }
  return {
    ...scenario,
    sendPush,
    memberRef,
    mentionBen: () =>
      ana.run('sendMessage', { ...target, kind: 'note', body: '@ben check the refund' }),
    readRows: () => store.readNotifications(workspace.id, ben.id),
  };
}

describe('notifications', () => {
  it('pushes a mention without the note’s text', async () => {
    const { mentionBen, runJobs, sendPush } = await createPushScenario();
    await mentionBen();
    await runJobs('push');
    expect(sendPush.mock.lastCall?.[1]).toMatchObject({
      workspace_name: 'Fern & Field',
      body: 'Ana Reyes mentioned you in a note',
    });
    expect(JSON.stringify(sendPush.mock.calls)).not.toContain('refund');
  });

  it('gives each row a UUID', async () => {
    const { mentionBen, readRows } = await createPushScenario();
    await mentionBen();
    expect((await readRows()).at(-1)?.id).toMatch(z.regexes.uuid());
  });

  it('writes the row but sends no push when the pref is off', async () => {
    const { ben, memberRef, mentionBen, readRows, runJobs, sendPush } = await createPushScenario();
    await getCollection(memberRef, 'prefs').doc('current').set({
      member_id: ben.id,
      new_conversations: true,
      assigned_messages: true,
      mentions: false,
    });
    await mentionBen();
    await runJobs('push');
    expect((await readRows()).at(-1)).toMatchObject({ type: 'mention', read: false });
    expect(sendPush).not.toHaveBeenCalled();
  });

  it('reaches the other device when one fails', async () => {
    const { mentionBen, runJobs, sendPush } = await createPushScenario();
    sendPush.mockRejectedValueOnce(new Error('Device unreachable'));
    await mentionBen();
    await runJobs('push');
    expect(sendPush.mock.settledResults.map(({ type }) => type)).toEqual(['rejected', 'fulfilled']);
  });

  it('ignores an @name in a reply', async () => {
    const { ana, target, readRows } = await createPushScenario();
    await ana.run('sendMessage', {
      ...target,
      kind: 'reply',
      body: '@Ben will call you',
      take_over: true,
    });
    expect(await readRows()).toMatchObject([{ type: 'new_conversation' }]);
  });

  it('collapses a chat’s new messages into one row', async () => {
    const { ben, visitor, target, readRows } = await createPushScenario();
    await ben.run('takeOver', target);
    await visitor.send('Hello?');
    await visitor.send('Anyone?');
    expect(await readRows()).toMatchObject([
      { type: 'new_conversation' },
      { type: 'new_message', preview: 'Anyone?' },
    ]);
  });
});

describe('a member’s own command', () => {
  it.each([
    ['read', 0, false],
    ['unread', 1, true],
  ])('leaves a chat that was %s as it was', async (_, markerLagMs, expected) => {
    const { ben, memberRef, target, readConversation } = await createPushScenario();
    const markerRef = getCollection(memberRef, 'read_markers').doc(target.conversation_id);
    await markerRef.set({
      ...target,
      member_id: ben.id,
      last_read_at: (await readConversation()).last_message_at - markerLagMs,
    });
    const { conversation } = await ben.run('assign', { ...target, assignee_id: ben.id });
    expect(isUnread(conversation, (await markerRef.get()).data()!.last_read_at)).toBe(expected);
  });
});

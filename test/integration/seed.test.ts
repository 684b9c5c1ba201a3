import type { Conversation } from '@baton/core/models/conversation';
import type { Message } from '@baton/core/models/message';
import { visitorSchema } from '@baton/core/models/visitor';
import { workspaceSchema } from '@baton/core/models/workspace';
import { getWorkspaceCollectionPath, WORKSPACES_PATH } from '@baton/core/paths';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { createInProcessTeamRunner } from '../../dev/client/in-process-commands';
import { getSeedAccount } from '../../dev/seed/accounts';
import { seedProject } from '../../dev/seed/seed';
import { SHOP_WORKSPACE } from '../../dev/seed/shop-workspace';
import { createInProcessBackend } from '../support/backend';

describe('the seed', () => {
  const createCompletion = vi.fn();
  const { context, store, listJobs } = createInProcessBackend({ ai: { createCompletion } });
  let workspaceId: string;
  let conversations: Conversation[];
  let messages: Message[];

  beforeAll(async () => {
    await seedProject(context, 'https://shop.example');
    const workspaces = await store.readCollection(WORKSPACES_PATH, workspaceSchema);
    workspaceId = workspaces.find(({ name }) => name === SHOP_WORKSPACE.name)!.id;
    conversations = await store.readConversations(workspaceId);
    messages = (
      await Promise.all(conversations.map(({ id }) => store.readMessages(workspaceId, id)))
    ).flat();
  });

  it.each([
    ['admin', ['admin']],
    ['operator', ['operator']],
    ['second-operator', ['operator']],
    ['two-workspaces', ['admin', 'operator']],
    ['empty-workspace', ['admin']],
    ['no-workspace', []],
  ])('gives the %s login the roles %j', async (purpose, expectedRoles) => {
    const { email } = getSeedAccount(purpose);
    const { uid } = await context.auth.getUserByEmail(email);
    const { memberships } = await createInProcessTeamRunner(context, { uid })('join', {});
    expect(memberships.map(({ role }) => role).sort()).toEqual(expectedRoles);
  });

  it('has conversations of every status', () => {
    expect(new Set(conversations.map(({ status }) => status))).toEqual(
      new Set(['new', 'active', 'resolved']),
    );
  });

  it('has conversations that need a human', () => {
    expect(conversations.flatMap(({ needs_human }) => needs_human ?? []).sort()).toEqual([
      'ai_failed',
      'ai_handoff',
      'human_requested',
    ]);
  });

  it('has messages of every sender type', () => {
    expect(new Set(messages.map(({ sender_type }) => sender_type))).toEqual(
      new Set(['visitor', 'ai', 'operator', 'system']),
    );
  });

  it('resolves every mention to a member', () => {
    const notes = messages.filter(({ body }) => body.startsWith('@'));
    expect(notes.map(({ mentions }) => mentions.length)).toEqual([1, 1, 1, 1]);
  });

  it('gives every visitor a location and a browser', async () => {
    const visitors = await store.readCollection(
      getWorkspaceCollectionPath(workspaceId, 'visitors'),
      visitorSchema,
    );
    const visitorIds = new Set(conversations.map(({ visitor_id }) => visitor_id));
    expect(visitors.filter(({ city, browser }) => city && browser)).toHaveLength(visitorIds.size);
  });

  it('leaves no job for the sweep', async () => {
    expect(await listJobs()).toEqual([]);
  });

  it('never calls the AI server', () => {
    expect(createCompletion).not.toHaveBeenCalled();
  });
});

import type { TeamCommand, TeamCommandName } from '@baton/core/commands/team';
import { beforeAll, describe, expect, it } from 'vitest';
import type { CommandFields, TeamCommandRunner } from '../../dev/client/commands';
import { createInProcessTeamRunner } from '../../dev/client/in-process-commands';
import { getFunctionUrl } from '../../dev/stack/stack';
import { createInProcessBackend, type InProcessWorkspace } from '../support/backend';
import { getOutcome, type Outcome } from '../support/outcome';
import { stack } from '../support/stack';

type WorkspaceCommandName = Exclude<TeamCommandName, 'join'>;
type CommandTable = {
  [Name in WorkspaceCommandName]: [
    operatorOutcome: Outcome,
    createFields: () =>
      CommandFields<TeamCommand<Name>> | Promise<CommandFields<TeamCommand<Name>>>,
  ];
};

const backend = createInProcessBackend({ ai: { createCompletion: async () => 'It ships today.' } });
let workspace: InProcessWorkspace;
let conversation_id: string;
let tag_id: string;
let inviteeId: string;
let runnersByActor: Record<string, TeamCommandRunner>;

async function addOperator() {
  return { member_id: (await workspace.addMember({ name: 'Elif Kaya' })).id };
}

async function addDeletionRequester() {
  const member = await workspace.addMember({ name: 'Noor Haddad' });
  await member.run('requestDeletion', {});
  return { member_id: member.id };
}

// The type requires a row for every command, so a new command cannot go untested.
const COMMAND_TABLE: CommandTable = {
  sendMessage: ['OK', () => ({ conversation_id, kind: 'note', body: 'Check the refund.' })],
  takeOver: ['OK', async () => ({ conversation_id: (await workspace.createConversation()).id })],
  returnToAi: ['OK', () => ({ conversation_id })],
  assign: ['OK', () => ({ conversation_id, assignee_id: workspace.operator.id })],
  setStatus: ['OK', () => ({ conversation_id, status: 'active' })],
  addTag: ['OK', () => ({ conversation_id, tag_id })],
  removeTag: ['OK', () => ({ conversation_id, tag_id })],
  summarize: ['OK', () => ({ conversation_id })],
  suggestReply: ['OK', () => ({ conversation_id })],
  search: ['OK', () => ({ query: 'order' })],
  requestDeletion: ['OK', () => ({})],

  inviteMember: ['ADMIN_ONLY', () => ({ email: 'new@shop.example', role: 'admin' })],
  resendInvitation: ['ADMIN_ONLY', () => ({ member_id: inviteeId })],
  setRole: ['ADMIN_ONLY', async () => ({ ...(await addOperator()), role: 'admin' })],
  removeMember: ['ADMIN_ONLY', addOperator],
  completeDeletion: ['ADMIN_ONLY', addDeletionRequester],
  createTag: ['ADMIN_ONLY', () => ({ name: 'refund', color: '#0071E3' })],
  updateTag: ['ADMIN_ONLY', () => ({ tag_id, name: 'VIP', color: '#0071E3' })],
  deleteTag: ['ADMIN_ONLY', () => ({ tag_id: 'unused-tag' })],
  updateWorkspace: [
    'ADMIN_ONLY',
    () => ({ name: 'Fern', default_mode: 'ai', ai_instructions: '', auto_return_minutes: 0 }),
  ],
};

beforeAll(async () => {
  const { context } = backend;
  workspace = await backend.createWorkspace();
  const { admin, operator } = workspace;
  const otherWorkspace = await backend.createWorkspace();
  const conversation = await workspace.createConversation();
  conversation_id = conversation.id;
  ({ tag_id } = await admin.run('createTag', { name: 'vip', color: '#0071E3' }));

  const email = 'invitee@shop.example';
  inviteeId = (await admin.run('inviteMember', { email, role: 'admin' })).member_id;
  const removedAdmin = await workspace.addMember({ name: 'Dara Singh', role: 'admin' });
  await admin.run('removeMember', { member_id: removedAdmin.id });

  const createRunner = (caller: { uid: string }) =>
    createInProcessTeamRunner(context, caller, workspace.id);
  runnersByActor = {
    visitor: createRunner(conversation.visitor),
    otherVisitor: createRunner(workspace.createVisitor()),
    invitee: createRunner(await context.auth.getUserByEmail(email)),
    removedAdmin: removedAdmin.run,
    otherWorkspaceAdmin: createRunner(otherWorkspace.admin),
    operator: operator.run,
    admin: admin.run,
  };
});

describe('team commands', () => {
  for (const name of Object.keys(COMMAND_TABLE) as WorkspaceCommandName[]) {
    const [operatorOutcome, createFields] = COMMAND_TABLE[name];

    it(`allows ${name} only to ${operatorOutcome === 'OK' ? 'members' : 'admins'}`, async () => {
      const outcomes: Record<string, Outcome> = {};
      for (const [actor, run] of Object.entries(runnersByActor)) {
        outcomes[actor] = await getOutcome(run(name, await createFields()));
      }

      expect(outcomes).toEqual({
        visitor: 'ACCESS_REMOVED',
        otherVisitor: 'ACCESS_REMOVED',
        invitee: 'ACCESS_REMOVED',
        removedAdmin: 'ACCESS_REMOVED',
        otherWorkspaceAdmin: 'ACCESS_REMOVED',
        operator: operatorOutcome,
        admin: 'OK',
      });
    });
  }

  it.each(['visitor', 'otherVisitor', 'invitee', 'removedAdmin', 'otherWorkspaceAdmin'])(
    'does not list the workspace when the %s calls join',
    async (actor) => {
      const { memberships } = await runnersByActor[actor]!('join', {});

      expect(memberships.map(({ workspace_id }) => workspace_id)).not.toContain(workspace.id);
    },
  );

  it('finds no document of another workspace', async () => {
    const { run } = (await backend.createWorkspace()).admin;
    const { member_id } = await addDeletionRequester();

    const outcomes = [
      await getOutcome(run('takeOver', { conversation_id })),
      await getOutcome(run('resendInvitation', { member_id: inviteeId })),
      await getOutcome(run('setRole', { member_id, role: 'admin' })),
      await getOutcome(run('removeMember', { member_id })),
      await getOutcome(run('completeDeletion', { member_id })),
      await getOutcome(run('updateTag', { tag_id, name: 'other', color: '#0071E3' })),
    ];

    expect(new Set(outcomes)).toEqual(new Set(['NOT_FOUND']));
  });
});

describe('callable functions', () => {
  it.each(['team', 'visitor'])('%s refuses a caller who is not signed in', async (name) => {
    const response = await fetch(getFunctionUrl(stack, name), {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: { command: 'sendMessage' } }),
    });

    expect(await response.json()).toMatchObject({
      error: { details: { code: 'UNAUTHENTICATED' } },
    });
  });
});

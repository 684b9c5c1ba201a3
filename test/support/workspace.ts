import type { VisitorResponse } from '@baton/core/commands/visitor';
import type { Member } from '@baton/core/models/member';
import type { WorkspaceSettings } from '@baton/core/models/workspace';
import type { User } from 'firebase/auth';
import { signInAsVisitor } from '../../dev/client/auth';
import {
  createTeamCommandRunner,
  createVisitorCommandRunner,
  type VisitorCommandRunner,
} from '../../dev/client/commands';
import { writeMember, writeWorkspace } from '../../dev/seed/records';
import { createTestAccount, type TestAccount } from './accounts';
import { stack } from './stack';
import { firestore } from './store';

/** An account whose `run` targets one workspace. `id` is the member id. */
export interface TestMember extends TestAccount {
  id: string;
}

export interface TestVisitor {
  uid: string;
  user: User;
  run: VisitorCommandRunner;
  send: (body: string) => Promise<VisitorResponse>;
}

export interface TestConversation {
  id: string;
  visitor: TestVisitor;
}

interface MemberOptions extends Partial<Pick<Member, 'role' | 'availability'>> {
  name?: string;
  /** An existing login. By default a new one is created. */
  account?: TestAccount;
}

interface VisitorOptions {
  name?: string;
  email?: string;
  headers?: Record<string, string>;
}

export interface DefaultMembers<WorkspaceMember> {
  /** Ana Reyes. */
  admin: WorkspaceMember;
  /** Ben Okafor. */
  operator: WorkspaceMember;
  /** Chloe Martin. */
  secondOperator: WorkspaceMember;
}

export interface TestWorkspace extends DefaultMembers<TestMember> {
  id: string;
  name: string;
  widgetKey: string;
  addMember: (options: MemberOptions) => Promise<TestMember>;
  createVisitor: (options?: VisitorOptions) => Promise<TestVisitor>;
  /** Sends a new visitor's first message. Does not wait for the AI's answer. */
  createConversation: (options?: VisitorOptions & { body?: string }) => Promise<TestConversation>;
}

/** Creates a workspace that no other test uses, with three online members. */
export async function createTestWorkspace(
  settings: Partial<WorkspaceSettings> = {},
): Promise<TestWorkspace> {
  const { id, name, widget_key } = await writeWorkspace(firestore, {
    name: 'Fern & Field',
    ...settings,
  });
  return {
    id,
    name,
    widgetKey: widget_key,
    ...(await addDefaultMembers((options) => addMember(id, options))),
    addMember: (options) => addMember(id, options),
    createVisitor: (options) => createVisitor(widget_key, options),
    createConversation: async ({ body, ...options } = {}) =>
      startConversation(await createVisitor(widget_key, options), body),
  };
}

export async function addDefaultMembers<WorkspaceMember>(
  createMember: (options: { name: string; role: Member['role'] }) => Promise<WorkspaceMember>,
): Promise<DefaultMembers<WorkspaceMember>> {
  const [admin, operator, secondOperator] = await Promise.all([
    createMember({ name: 'Ana Reyes', role: 'admin' }),
    createMember({ name: 'Ben Okafor', role: 'operator' }),
    createMember({ name: 'Chloe Martin', role: 'operator' }),
  ]);
  return { admin, operator, secondOperator };
}

export async function startConversation<Visitor extends Pick<TestVisitor, 'send'>>(
  visitor: Visitor,
  body: string = 'Where is my order?',
): Promise<{ id: string; visitor: Visitor }> {
  const { conversation_id } = await visitor.send(body);
  return { id: conversation_id, visitor };
}

async function addMember(
  workspaceId: string,
  { name, account: existingAccount, ...fields }: MemberOptions,
): Promise<TestMember> {
  const account = existingAccount ?? (await createTestAccount({ name }));
  const member = await writeMember(firestore, {
    workspace_id: workspaceId,
    user_id: account.uid,
    email: account.email,
    display_name: name ?? account.name,
    ...fields,
  });
  return {
    ...account,
    id: member.id,
    name: member.display_name,
    run: createTeamCommandRunner({ stack, user: account.user }, workspaceId),
  };
}

async function createVisitor(
  widgetKey: string,
  { name, email, headers }: VisitorOptions = {},
): Promise<TestVisitor> {
  const user = await signInAsVisitor(stack);
  const run = createVisitorCommandRunner({ stack, user, headers }, widgetKey);
  return { uid: user.uid, user, run, send: (body) => run('sendMessage', { body, name, email }) };
}

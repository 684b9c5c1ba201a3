import type { TeamCommand } from '@baton/core/commands/team';
import type { Action } from '@baton/core/conversation/actions';
import { decideAction } from '@baton/core/conversation/decide';
import { createConversation } from '@baton/core/conversation/state';
import { conversationSchema, type Conversation } from '@baton/core/models/conversation';
import type { Member, Membership } from '@baton/core/models/member';
import { getMessageDocumentId } from '@baton/core/models/message';
import type { Workspace } from '@baton/core/models/workspace';
import {
  getAccessPath,
  getConversationCollectionPath,
  getWorkspaceCollectionPath,
  WORKSPACES_PATH,
} from '@baton/core/paths';
import { clearDocuments, readDocument, writeDocument } from './fake-firestore';

const WORKSPACE: Workspace = {
  id: 'workspace-1',
  name: 'Fern & Field',
  default_mode: 'ai',
  ai_instructions: '',
  auto_return_minutes: 0,
  widget_key: 'widget-key',
  created_at: 0,
};

export const MEMBER: Member = {
  id: 'member-1',
  workspace_id: WORKSPACE.id,
  user_id: 'user-1',
  email: 'ana@example.com',
  display_name: 'Ana Reyes',
  avatar_url: null,
  role: 'admin',
  availability: 'online',
  active: true,
  invited_at: 0,
  joined_at: 0,
  invitation_delivery: null,
};

const MEMBERSHIP: Membership = {
  workspace_id: WORKSPACE.id,
  workspace_name: WORKSPACE.name,
  member_id: MEMBER.id,
  role: MEMBER.role,
};

export const CONVERSATION_ID = 'conversation-1';
export const VISITOR_NAME = 'Mara Olsen';
export const VISITOR_QUESTION = 'Where is order 4417?';
export const ACCESS_PATH = `${getAccessPath(MEMBER.user_id)}/${WORKSPACE.id}`;
const MEMBER_PATH = `${getWorkspaceCollectionPath(WORKSPACE.id, 'members')}/${MEMBER.id}`;
export const CONVERSATION_PATH = `${getWorkspaceCollectionPath(WORKSPACE.id, 'conversations')}/${CONVERSATION_ID}`;

/** Runs `action` through the real state machine and stores the result. */
function commitAction(conversation: Conversation, action: Action, clientId: string): void {
  const decision = decideAction(conversation, action, {
    clientId,
    createMessageId: (seq) => `message-${seq}`,
    now: Date.now(),
    autoReturnMinutes: WORKSPACE.auto_return_minutes,
    memberNames: new Map([[MEMBER.id, MEMBER.display_name]]),
  });
  if (decision.outcome !== 'changed') {
    throw new Error(`The action "${action.type}" had the outcome "${decision.outcome}".`);
  }
  const messagesPath = getConversationCollectionPath(WORKSPACE.id, CONVERSATION_ID, 'messages');
  decision.messages.forEach((message) =>
    writeDocument(`${messagesPath}/${getMessageDocumentId(message)}`, message),
  );
  writeDocument(CONVERSATION_PATH, decision.conversation);
}

/** Replaces all documents with one workspace, its admin and one conversation in AI mode. */
export function seedWorkspace(): void {
  clearDocuments();
  writeDocument(`${WORKSPACES_PATH}/${WORKSPACE.id}`, WORKSPACE);
  writeDocument(MEMBER_PATH, MEMBER);
  writeDocument(ACCESS_PATH, MEMBERSHIP);
  const identity = {
    id: CONVERSATION_ID,
    workspace_id: WORKSPACE.id,
    visitor_id: 'visitor-1',
    visitor_uid: 'visitor-uid',
    visitor_label: VISITOR_NAME,
  };
  commitAction(
    createConversation(identity, 'ai', Date.now()),
    { type: 'visitorMessage', body: VISITOR_QUESTION, visitorLabel: VISITOR_NAME },
    'question',
  );
}

export function runTeamCommand(command: TeamCommand): object {
  if (command.command === 'join') return { memberships: [MEMBERSHIP] };
  if (command.command !== 'sendMessage') {
    throw new Error(`The fake backend does not implement the command "${command.command}".`);
  }
  commitAction(
    conversationSchema.parse(readDocument(CONVERSATION_PATH)),
    {
      type: 'reply',
      actorId: MEMBER.id,
      body: command.body,
      shouldTakeOver: command.take_over ?? false,
      seenSeq: command.seen_seq ?? null,
    },
    command.client_id,
  );
  return {};
}

import { z } from 'zod';
import { MAX_LENGTH, MAX_MENTIONS_PER_NOTE, MENTION_LIMIT_MESSAGE } from '../limits';
import { statusSchema, type Conversation } from '../models/conversation';
import { createRequiredTextSchema, emailSchema, idSchema } from '../models/fields';
import { roleSchema, type Membership } from '../models/member';
import { messageBodySchema, messageKindSchema } from '../models/message';
import { tagFieldsSchema } from '../models/tag';
import { workspaceSettingsSchema } from '../models/workspace';

const workspaceRead = { workspace_id: idSchema };
const workspaceWrite = { ...workspaceRead, client_id: idSchema };
const memberWrite = { ...workspaceWrite, member_id: idSchema };
const conversationRead = { ...workspaceRead, conversation_id: idSchema };
const conversationWrite = { ...workspaceWrite, conversation_id: idSchema };

/** A counter value that the caller last saw. Omitting it skips the comparison. */
const observedCounter = z.int().nonnegative().nullish();

export const searchQuerySchema = createRequiredTextSchema('A search', MAX_LENGTH.searchQuery);

export const teamCommandSchema = z.discriminatedUnion('command', [
  z.object({ command: z.literal('join') }),

  z.object({
    command: z.literal('sendMessage'),
    ...conversationWrite,
    kind: messageKindSchema,
    body: messageBodySchema,
    mentions: z.array(idSchema).max(MAX_MENTIONS_PER_NOTE, MENTION_LIMIT_MESSAGE).nullish(),
    take_over: z.boolean().nullish(),
    seen_seq: observedCounter,
  }),
  z.object({ command: z.literal('takeOver'), ...conversationWrite, epoch: observedCounter }),
  z.object({ command: z.literal('returnToAi'), ...conversationWrite, epoch: observedCounter }),
  z.object({
    command: z.literal('assign'),
    ...conversationWrite,
    assignee_id: idSchema.nullable(),
  }),
  z.object({
    command: z.literal('setStatus'),
    ...conversationWrite,
    status: statusSchema,
    seen_seq: observedCounter,
  }),
  z.object({ command: z.literal('addTag'), ...conversationWrite, tag_id: idSchema }),
  z.object({ command: z.literal('removeTag'), ...conversationWrite, tag_id: idSchema }),

  z.object({ command: z.literal('summarize'), ...conversationRead }),
  z.object({ command: z.literal('suggestReply'), ...conversationRead }),
  z.object({
    command: z.literal('search'),
    ...workspaceRead,
    query: searchQuerySchema,
    cursor: idSchema.nullish(),
  }),

  z.object({
    command: z.literal('inviteMember'),
    ...workspaceWrite,
    email: emailSchema,
    role: roleSchema,
  }),
  z.object({ command: z.literal('resendInvitation'), ...memberWrite }),
  z.object({ command: z.literal('setRole'), ...memberWrite, role: roleSchema }),
  z.object({ command: z.literal('removeMember'), ...memberWrite }),
  z.object({ command: z.literal('requestDeletion'), ...workspaceWrite }),
  z.object({ command: z.literal('completeDeletion'), ...memberWrite }),

  z.object({ command: z.literal('createTag'), ...workspaceWrite, ...tagFieldsSchema.shape }),
  z.object({
    command: z.literal('updateTag'),
    ...workspaceWrite,
    tag_id: idSchema,
    ...tagFieldsSchema.shape,
  }),
  z.object({ command: z.literal('deleteTag'), ...workspaceWrite, tag_id: idSchema }),
  z.object({
    command: z.literal('updateWorkspace'),
    ...workspaceWrite,
    ...workspaceSettingsSchema.shape,
  }),
]);

type AnyTeamCommand = z.infer<typeof teamCommandSchema>;
export type TeamCommandName = AnyTeamCommand['command'];
export type TeamCommand<Name extends TeamCommandName = TeamCommandName> = Extract<
  AnyTeamCommand,
  { command: Name }
>;

/** The commands that change a conversation. Each returns the conversation's resulting state. */
export type ConversationCommandName =
  'sendMessage' | 'takeOver' | 'returnToAi' | 'assign' | 'setStatus' | 'addTag' | 'removeTag';

export interface SearchHit {
  conversation_id: string;
  conversation: Conversation;
  /** The matching message. Null when only the visitor's name or email matched. */
  message_id: string | null;
  /** An excerpt of the matching message, name or email. */
  snippet: string;
  /** The matched ranges of `snippet`, in UTF-16 code units. */
  highlights: { start: number; end: number }[];
}

/** Result fields by command. A command that is not listed returns only `server_time`. */
export interface TeamResults extends Record<
  ConversationCommandName,
  { conversation: Conversation }
> {
  join: { memberships: Membership[] };
  summarize: { text: string };
  suggestReply: { text: string };
  search: { hits: SearchHit[]; cursor: string | null };
  inviteMember: { member_id: string };
  createTag: { tag_id: string };
}

export type TeamResponse<Name extends TeamCommandName> = {
  /** Epoch milliseconds. */
  server_time: number;
} & (Name extends keyof TeamResults ? TeamResults[Name] : unknown);

import type { Conversation, Status } from '../models/conversation';
import type { MentionSpan, Message } from '../models/message';
import type { NotificationType } from '../models/notification';
import type { Tag } from '../models/tag';
import type { AiTurn } from './state';

export type MemberAction = { actorId: string } & (
  | { type: 'reply'; body: string; shouldTakeOver: boolean; seenSeq: number | null }
  | { type: 'note'; body: string; mentionIds: string[]; mentionSpans: MentionSpan[] }
  | { type: 'takeOver'; epoch: number | null }
  | { type: 'returnToAi'; epoch: number | null }
  | { type: 'assign'; assigneeId: string | null }
  | { type: 'setStatus'; status: Status; seenSeq: number | null }
  | { type: 'addTag'; tag: Pick<Tag, 'id' | 'name'> }
  | { type: 'removeTag'; tag: Pick<Tag, 'id' | 'name'> }
);

type VisitorAction =
  { type: 'visitorMessage'; body: string; visitorLabel: string } | { type: 'askForHuman' };

type ServerAction =
  | {
      type: 'aiAnswer';
      turn: AiTurn;
      /** `last_visitor_seq` when the prompt was built. */
      promptSeq: number;
      /** Empty only together with `handoffReason`. */
      body: string;
      handoffReason: string | null;
      /** If true, a visitor message after `promptSeq` causes a `NEWER_MESSAGE` refusal. */
      canRestart: boolean;
    }
  | { type: 'aiFailure'; turn: AiTurn }
  | { type: 'autoReturn' }
  | { type: 'detachTag'; tag: Pick<Tag, 'id' | 'name'> }
  | { type: 'releaseMember'; memberId: string };

/** A validated command whose references to members and tags have been resolved. */
export type Action = MemberAction | VisitorAction | ServerAction;
export type ActionOf<Type extends Action['type']> = Extract<Action, { type: Type }>;

export interface DecisionContext {
  clientId: string;
  createMessageId: (seq: number) => string;
  now: number;
  autoReturnMinutes: number;
  /** Display names by member id, for the members that the action references. */
  memberNames: ReadonlyMap<string, string>;
}

export interface Alert {
  type: NotificationType;
  message: Message;
  recipients: string[] | 'online_members';
  actorId: string | null;
}

export type Refusal =
  | { code: 'AI_MODE' | 'STALE' }
  | { code: 'ALREADY_TAKEN'; holderId: string }
  /** `senderId` is null when the newer message is the visitor's. */
  | { code: 'NEWER_MESSAGE'; senderId: string | null }
  | { code: 'INVALID_INPUT'; message: string };

export interface Change {
  outcome: 'changed';
  conversation: Conversation;
  messages: Message[];
  alerts: Alert[];
  /** The AI turn that this change makes pending. The caller must enqueue its job. */
  aiTurn: AiTurn | null;
}

export type Decision = Change | { outcome: 'unchanged' } | { outcome: 'refused'; refusal: Refusal };

export const UNCHANGED: Decision = { outcome: 'unchanged' };

export function refuseAction(refusal: Refusal): Decision {
  return { outcome: 'refused', refusal };
}

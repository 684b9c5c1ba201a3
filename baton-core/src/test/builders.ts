import type { Action, ActionOf, Change, Decision } from '../conversation/actions';
import { decideAction } from '../conversation/decide';
import { createConversation } from '../conversation/state';
import type { Conversation, Mode } from '../models/conversation';
import type { Member } from '../models/member';
import type { Message } from '../models/message';

export const VISITOR_UID = 'visitor-uid';

const MEMBER_NAMES = new Map([
  ['ana', 'Ana'],
  ['ben', 'Ben'],
]);

/** An in-memory conversation that applies each accepted action. */
export class ConversationSimulator {
  conversation: Conversation;
  readonly messages: Message[] = [];
  autoReturnMinutes = 0;
  private now = 1_800_000_000_000;
  private commandCount = 0;

  /** Starts with one unanswered visitor message. */
  constructor(mode: Mode = 'ai') {
    const identity = {
      id: 'conversation',
      workspace_id: 'workspace',
      visitor_id: 'visitor',
      visitor_uid: VISITOR_UID,
      visitor_label: 'Mara',
    };
    this.conversation = createConversation(identity, mode, this.now);
    this.applyAction(buildVisitorMessage());
  }

  advanceClock(minutes: number): void {
    this.now += minutes * 60_000;
  }

  tryAction(action: Action): Decision {
    this.commandCount += 1;
    const decision = decideAction(this.conversation, action, {
      clientId: `command-${this.commandCount}`,
      createMessageId: (seq) => `message-${seq}`,
      now: this.now,
      autoReturnMinutes: this.autoReturnMinutes,
      memberNames: MEMBER_NAMES,
    });
    if (decision.outcome === 'changed') {
      this.conversation = decision.conversation;
      this.messages.push(...decision.messages);
    }
    return decision;
  }

  applyAction(action: Action): Change {
    const decision = this.tryAction(action);
    if (decision.outcome !== 'changed')
      throw new Error(`Action ${action.type} was ${decision.outcome}.`);
    return decision;
  }
}

export function buildVisitorMessage(body = 'Where is my order?'): Action {
  return { type: 'visitorMessage', body, visitorLabel: 'Mara' };
}

export function buildReply(actorId: string, overrides: Partial<ActionOf<'reply'>> = {}): Action {
  return {
    type: 'reply',
    actorId,
    body: 'Let me check.',
    shouldTakeOver: false,
    seenSeq: null,
    ...overrides,
  };
}

export function buildNote(actorId: string, mentionIds: string[] = []): Action {
  return { type: 'note', actorId, body: 'Check the refund.', mentionIds, mentionSpans: [] };
}

export function buildTakeOver(actorId: string, epoch: number | null = null): Action {
  return { type: 'takeOver', actorId, epoch };
}

export function buildReturnToAi(actorId: string, epoch: number | null = null): Action {
  return { type: 'returnToAi', actorId, epoch };
}

export function buildResolve(seenSeq: number | null = null): Action {
  return { type: 'setStatus', actorId: 'ana', status: 'resolved', seenSeq };
}

export function buildAssign(assigneeId: string | null): Action {
  return { type: 'assign', actorId: 'ana', assigneeId };
}

/** The answer of an AI turn that started at the state `conversation`. */
export function buildAiAnswer(
  conversation: Conversation,
  overrides: Partial<ActionOf<'aiAnswer'>> = {},
): Action {
  return {
    type: 'aiAnswer',
    turn: conversation,
    promptSeq: conversation.last_visitor_seq,
    body: 'It ships today.',
    handoffReason: null,
    canRestart: true,
    ...overrides,
  };
}

export function buildAiFailure(conversation: Conversation): Action {
  return { type: 'aiFailure', turn: conversation };
}

export function buildMember(id: string, overrides: Partial<Member> = {}): Member {
  return {
    id,
    workspace_id: 'workspace',
    user_id: `${id}-uid`,
    email: `${id}@example.com`,
    display_name: id,
    avatar_url: null,
    role: 'operator',
    availability: 'online',
    active: true,
    invited_at: 0,
    joined_at: 0,
    invitation_delivery: null,
    ...overrides,
  };
}

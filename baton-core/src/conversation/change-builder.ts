import type { Conversation } from '../models/conversation';
import type { Message, SystemEvent } from '../models/message';
import { UNCHANGED, type Alert, type Decision, type DecisionContext } from './actions';
import { createPreview } from './preview';
import { getNextUpdateTime, getPendingAiTurn, isAiTurnPending } from './state';
import { describeEvent } from './system-messages';

type MessageFields = Pick<Message, 'sender_type' | 'kind' | 'body'> &
  Partial<Pick<Message, 'sender_member_id' | 'mentions' | 'mention_spans' | 'event'>>;

/**
 * Accumulates the effects of one action without mutating its input.
 * It is the only code that assigns `seq`, `created_at` and `visible_to`.
 */
export class ChangeBuilder {
  conversation: Readonly<Conversation>;
  readonly context: DecisionContext;
  private readonly initialConversation: Conversation;
  private readonly messages: Message[] = [];
  private readonly alerts: Alert[] = [];

  constructor(conversation: Conversation, context: DecisionContext) {
    this.conversation = conversation;
    this.initialConversation = conversation;
    this.context = context;
  }

  updateFields(fields: Partial<Conversation>): void {
    this.conversation = { ...this.conversation, ...fields };
  }

  /** Updates `fields` and increments `epoch`, which invalidates any AI turn in progress. */
  startEpoch(fields: Partial<Conversation>): void {
    this.updateFields({ ...fields, epoch: this.conversation.epoch + 1 });
  }

  /** Appends a reply or a note, and makes it the preview. */
  addMessage(fields: MessageFields): Message {
    const message = this.appendMessage(fields);
    this.setPreview(message);
    return message;
  }

  addSystemMessage(event: SystemEvent): Message {
    return this.appendMessage({
      sender_type: 'system',
      kind: 'note',
      body: describeEvent(event, this.context.memberNames),
      event,
    });
  }

  /** Records `event` without moving the conversation in the inbox or making it unread. */
  addSilentSystemMessage(event: SystemEvent): void {
    const { last_message_at } = this.conversation;
    this.addSystemMessage(event);
    this.updateFields({ last_message_at });
  }

  setPreview({ id, body, sender_type, sender_member_id, kind }: Message): void {
    this.updateFields({
      last_message_preview: createPreview(body),
      preview_source: { message_id: id, sender_type, sender_member_id, kind },
    });
  }

  addAlert(alert: Alert): void {
    this.alerts.push(alert);
  }

  /** Every state change appends a message, so no message means no change. */
  toDecision(): Decision {
    if (this.messages.length === 0) return UNCHANGED;
    const aiTurn = getPendingAiTurn(this.conversation);
    return {
      outcome: 'changed',
      conversation: this.conversation,
      messages: this.messages,
      alerts: this.alerts,
      aiTurn: aiTurn && !isAiTurnPending(this.initialConversation, aiTurn) ? aiTurn : null,
    };
  }

  private appendMessage(fields: MessageFields): Message {
    const { conversation, context } = this;
    const seq = conversation.seq + 1;
    const senderId = fields.sender_member_id ?? null;
    const message: Message = {
      mentions: [],
      mention_spans: [],
      event: null,
      ...fields,
      id: context.createMessageId(seq),
      conversation_id: conversation.id,
      client_id: context.clientId,
      seq,
      sender_member_id: senderId,
      sender_name: senderId && (context.memberNames.get(senderId) ?? null),
      visible_to: fields.kind === 'reply' ? conversation.visitor_uid : null,
      // Server clocks differ between instances, and one action may append several messages.
      created_at: getNextUpdateTime(conversation, context.now),
      delivery: 'sent',
    };
    this.messages.push(message);
    this.updateFields({
      seq,
      last_message_at: message.created_at,
      updated_at: message.created_at,
    });
    return message;
  }
}

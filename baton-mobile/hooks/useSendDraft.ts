import { findMentions } from '@baton/core/conversation/mentions';
import { MAX_LENGTH } from '@baton/core/limits';
import type { Mode } from '@baton/core/models/conversation';
import type { Member } from '@baton/core/models/member';
import type { MessageKind } from '@baton/core/models/message';
import { isWithinLength } from '@baton/core/text/characters';
import { useState } from 'react';
import { getDraft, updateDraft } from '../store/draft.store';
import { getOutboxEntries } from '../store/outbox.store';
import { enqueueMessage } from '../sync/outbox.sync';
import { reportTyping } from '../sync/presence.sync';
import type { Draft } from '../types/draft';
import { useActiveMembers } from './useActiveMembers';
import { useSession } from './useSession';

export type SendConfirmation = { type: 'takeOver' } | { type: 'mention'; memberName: string };

export interface DraftSender {
  /** The question that must be answered before the draft is sent. */
  confirmation: SendConfirmation | null;
  submitDraft: () => void;
  sendAsNote: () => void;
  sendAsReply: () => void;
  takeOverAndSend: () => void;
  cancelSend: () => void;
}

export function canSendText(text: string): boolean {
  const body = text.trim();
  return body !== '' && isWithinLength(body, MAX_LENGTH.messageBody);
}

/** Uses the spans, so that a member who was picked and then deleted from the text is excluded. */
function findMentionedMembers(draft: Draft, members: Member[]): Member[] {
  const { spans } = findMentions(draft[draft.kind], members, draft.selectedMemberIds);
  return members.filter((member) => spans.some((span) => span.member_id === member.id));
}

/** Treats every teammate as selected, so that a name that several of them share also matches. */
function findNamedTeammate(draft: Draft, teammates: Member[]): Member | undefined {
  const selectedMemberIds = teammates.map(({ id }) => id);
  return findMentionedMembers({ ...draft, selectedMemberIds }, teammates)[0];
}

function isTakeoverInFlight(conversationId: string): boolean {
  return getOutboxEntries(conversationId).some(
    ({ shouldTakeOver, state }) => shouldTakeOver && state.status !== 'failed',
  );
}

/** Moves the draft to the outbox. The text stays in the composer until every question is answered. */
export function useSendDraft(conversationId: string, mode: Mode, onSend: () => void): DraftSender {
  const { memberId } = useSession();
  const members = useActiveMembers();
  const [confirmation, setConfirmation] = useState<SendConfirmation | null>(null);

  function sendDraft(kind: MessageKind, { shouldTakeOver }: { shouldTakeOver: boolean }): void {
    setConfirmation(null);
    // Read from the store, so that the second of two quick taps finds the draft empty.
    const draft = getDraft(conversationId);
    const body = draft[draft.kind].trim();
    if (!canSendText(body)) return;

    const mentionIds =
      kind === 'note' ? findMentionedMembers(draft, members).map(({ id }) => id) : [];
    enqueueMessage({ conversationId, kind, body, mentionIds, shouldTakeOver });
    updateDraft(conversationId, { [draft.kind]: '', selectedMemberIds: [] });
    reportTyping(conversationId, null);
    onSend();
  }

  const sendAsNote = (): void => sendDraft('note', { shouldTakeOver: false });
  const takeOverAndSend = (): void => sendDraft('reply', { shouldTakeOver: true });

  function sendAsReply(): void {
    if (mode === 'human') sendDraft('reply', { shouldTakeOver: false });
    else if (isTakeoverInFlight(conversationId)) takeOverAndSend();
    else setConfirmation({ type: 'takeOver' });
  }

  function submitDraft(): void {
    const draft = getDraft(conversationId);
    if (!canSendText(draft[draft.kind])) return;
    if (draft.kind === 'note') return sendAsNote();

    const teammate = findNamedTeammate(
      draft,
      members.filter(({ id }) => id !== memberId),
    );
    if (teammate) setConfirmation({ type: 'mention', memberName: teammate.display_name });
    else sendAsReply();
  }

  const cancelSend = (): void => setConfirmation(null);
  return { confirmation, submitDraft, sendAsNote, sendAsReply, takeOverAndSend, cancelSend };
}

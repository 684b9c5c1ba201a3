import type { MessageKind } from '@baton/core/models/message';
import type { Draft } from '../types/draft';
import { createKeyedStore, deleteStoreKey } from './keyed-store';

export const EMPTY_DRAFT: Draft = { kind: 'reply', reply: '', note: '', selectedMemberIds: [] };

/** Drafts by conversation id. */
export const useDraftStore = createKeyedStore<Draft>();

export function getDraft(conversationId: string): Draft {
  return useDraftStore.getState()[conversationId] ?? EMPTY_DRAFT;
}

export function updateDraft(conversationId: string, fields: Partial<Draft>): void {
  const draft = { ...getDraft(conversationId), ...fields };
  const isEmpty = draft.kind === 'reply' && draft.reply === '' && draft.note === '';
  if (isEmpty) deleteStoreKey(useDraftStore, conversationId);
  else useDraftStore.setState({ [conversationId]: draft });
}

/**
 * Adds a paragraph before or after the typed text. It never changes the draft's `kind`, which
 * could turn a note that is being typed into a reply.
 */
export function addDraftParagraph(
  conversationId: string,
  { kind, text, position }: { kind: MessageKind; text: string; position: 'start' | 'end' },
): void {
  const typedText = getDraft(conversationId)[kind];
  const paragraphs = position === 'start' ? [text, typedText] : [typedText.trimEnd(), text];
  updateDraft(conversationId, { [kind]: paragraphs.filter(Boolean).join('\n\n') });
}

import type { Member } from '@baton/core/models/member';
import type { MessageKind } from '@baton/core/models/message';
import { foldText } from '@baton/core/text/fold';
import { useState } from 'react';
import { EMPTY_DRAFT, updateDraft, useDraftStore } from '../store/draft.store';
import { reportTyping } from '../sync/presence.sync';
import { findMembersByName, findMentionQuery, insertMention } from '../utils/mention-suggestions';
import { useActiveMembers } from './useActiveMembers';
import { useSession } from './useSession';

interface Caret {
  index: number;
  /** True from the insertion of a mention until the input has moved its caret to `index`. */
  isControlled: boolean;
}

export interface DraftEditor {
  kind: MessageKind;
  text: string;
  /** The input's `selection`. Undefined while the user controls the caret. */
  selection: { start: number; end: number } | undefined;
  suggestedMembers: Member[];
  setKind: (kind: MessageKind) => void;
  setText: (text: string) => void;
  setCaretIndex: (index: number) => void;
  mentionMember: (member: Member) => void;
}

export function useDraftEditor(conversationId: string): DraftEditor {
  const { memberId } = useSession();
  const teammates = useActiveMembers().filter(({ id }) => id !== memberId);
  const draft = useDraftStore((drafts) => drafts[conversationId] ?? EMPTY_DRAFT);
  const [caret, setCaret] = useState<Caret | null>(null);
  const { kind } = draft;
  const text = draft[kind];
  const query = findMentionQuery(text, caret?.index ?? text.length);

  function setKind(nextKind: MessageKind): void {
    updateDraft(conversationId, { kind: nextKind });
    reportTyping(conversationId, null);
    setCaret(null);
  }

  function setText(nextText: string): void {
    updateDraft(conversationId, { [kind]: nextText });
    reportTyping(conversationId, nextText === '' ? null : kind);
    if (caret?.isControlled) setCaret({ ...caret, isControlled: false });
  }

  function mentionMember(member: Member): void {
    if (!query) return;
    const insertion = insertMention(text, query, member.display_name);
    // Among members who share a name, only the most recent pick stays selected.
    const otherSelectedIds = teammates
      .filter(({ id }) => draft.selectedMemberIds.includes(id))
      .filter(({ display_name }) => foldText(display_name) !== foldText(member.display_name))
      .map(({ id }) => id);
    updateDraft(conversationId, {
      [kind]: insertion.text,
      selectedMemberIds: [...otherSelectedIds, member.id],
    });
    setCaret({ index: insertion.caretIndex, isControlled: true });
  }

  return {
    kind,
    text,
    selection: caret?.isControlled ? { start: caret.index, end: caret.index } : undefined,
    suggestedMembers: query ? findMembersByName(teammates, query.name) : [],
    setKind,
    setText,
    setCaretIndex: (index) => setCaret({ index, isControlled: false }),
    mentionMember,
  };
}

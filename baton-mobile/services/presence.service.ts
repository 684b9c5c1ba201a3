import {
  aiDraftSchema,
  presenceSchema,
  type AiDraft,
  type Presence,
} from '@baton/core/models/activity';
import { SINGLETON_ID } from '@baton/core/paths';
import { deleteDoc, doc, limit, orderBy, query, serverTimestamp, setDoc } from 'firebase/firestore';
import { listenToDocument, listenToQuery } from '../lib/firestore';
import type { Session } from '../types/session';
import type { Observer, Unsubscribe } from '../types/subscription';
import { getConversationCollection } from './conversation-collection';

const MAX_PRESENCE_RECORDS = 12;

export function listenToPresence(
  session: Session,
  conversationId: string,
  observer: Observer<Presence[]>,
): Unsubscribe {
  const presenceQuery = query(
    getConversationCollection(session, conversationId, 'presence'),
    orderBy('updated_at', 'desc'),
    limit(MAX_PRESENCE_RECORDS),
  );
  return listenToQuery(presenceQuery, presenceSchema, observer);
}

export function listenToAiDraft(
  session: Session,
  conversationId: string,
  observer: Observer<AiDraft | null>,
): Unsubscribe {
  const drafts = getConversationCollection(session, conversationId, 'ai_draft');
  return listenToDocument(doc(drafts, SINGLETON_ID), aiDraftSchema, observer);
}

export function writePresence(
  session: Session,
  conversationId: string,
  fields: Pick<Presence, 'is_viewing' | 'typing' | 'seen_seq'>,
): Promise<void> {
  const records = getConversationCollection(session, conversationId, 'presence');
  return setDoc(doc(records, session.uid), {
    ...fields,
    member_id: session.memberId,
    updated_at: serverTimestamp(),
  });
}

/** Starts, renews or stops the typing indicator that the visitor sees. */
export function writeReplyTyping(
  session: Session,
  conversationId: string,
  isTyping: boolean,
): Promise<void> {
  const records = getConversationCollection(session, conversationId, 'reply_typing');
  const reference = doc(records, session.memberId);
  return isTyping ? setDoc(reference, { updated_at: serverTimestamp() }) : deleteDoc(reference);
}

import { randomUUID } from 'node:crypto';
import type { VisitorCommand } from '@baton/core/commands/visitor';
import { RefusalError } from '@baton/core/errors';
import type { Conversation } from '@baton/core/models/conversation';
import type { Message } from '@baton/core/models/message';
import type { Visitor, VisitorView } from '@baton/core/models/visitor';
import type { Workspace } from '@baton/core/models/workspace';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { lru } from 'tiny-lru';
import type { BackendContext } from '../context';
import { getReceiptRef, type Receipt } from '../repositories/receipt.repository';
import { getCollection, getWorkspaceRef } from '../repositories/references';
import { readDocuments, readQuery } from '../repositories/unit-of-work';
import { getCounterRef, type Counter } from './rate-limit.service';

// These caches only predict which documents to read. Each prediction is checked against the result.
const workspaceIdCache = lru<string>(10_000);
const viewCache = lru<VisitorView | undefined>(10_000);

export interface VisitorDocuments {
  workspace: Workspace;
  view: DocumentSnapshot<VisitorView>;
  /** Before the first message, this and `conversation` do not exist and have random ids. */
  profile: DocumentSnapshot<Visitor>;
  conversation: DocumentSnapshot<Conversation>;
  counter: DocumentSnapshot<Counter>;
  receipt: DocumentSnapshot<Receipt>;
  /** The message with the command's `client_id`, in the current or the previous conversation. */
  storedMessage: Message | undefined;
}

/** Reads all that a visitor command needs, in one round trip if this instance knows the visitor. */
export async function readVisitorDocuments(
  context: BackendContext,
  uid: string,
  command: VisitorCommand,
): Promise<VisitorDocuments> {
  const { db } = context;
  const { widget_key, client_id } = command;
  const workspaceId = workspaceIdCache.get(widget_key) ?? (await findWorkspaceId(db, widget_key));
  const workspaceRef = getWorkspaceRef(db, workspaceId);
  const viewRef = getCollection(workspaceRef, 'visitor_views').doc(uid);
  const conversations = getCollection(workspaceRef, 'conversations');
  const cachedView = viewCache.get(viewRef.path);
  const messageRefs = [cachedView?.conversation_id, cachedView?.previous_conversation_id]
    .filter((id) => typeof id === 'string')
    .map((id) => getCollection(conversations.doc(id), 'messages').doc(client_id));

  const [workspaceSnapshot, view, profile, conversation, counter, receipt, ...messages] =
    await readDocuments(
      db,
      workspaceRef,
      viewRef,
      getCollection(workspaceRef, 'visitors').doc(cachedView?.visitor_id ?? randomUUID()),
      conversations.doc(cachedView?.conversation_id ?? randomUUID()),
      // A counter per command, so that page views never use up the visitor's messages.
      getCounterRef(context, 'visitorMessagesPerMinute', `${uid}:${command.command}`),
      getReceiptRef(viewRef, uid, client_id),
      ...messageRefs,
    );

  const workspace = workspaceSnapshot.data();
  if (workspace?.widget_key !== widget_key) {
    workspaceIdCache.delete(widget_key);
    return readVisitorDocuments(context, uid, command);
  }
  workspaceIdCache.set(widget_key, workspaceId);
  if (view.data()?.conversation_id !== cachedView?.conversation_id) {
    viewCache.set(viewRef.path, view.data());
    return readVisitorDocuments(context, uid, command);
  }
  const storedMessage = messages.find((snapshot) => snapshot.exists)?.data();
  return { workspace, view, profile, conversation, counter, receipt, storedMessage };
}

async function findWorkspaceId(db: Firestore, widgetKey: string): Promise<string> {
  const [workspace] = await readQuery(
    getCollection(db, 'workspaces').where('widget_key', '==', widgetKey).limit(1),
  );
  if (!workspace)
    throw new RefusalError({ code: 'NOT_FOUND' }, 'Chat is not set up for this site.');
  return workspace.id;
}

import { notificationSchema, type Notification } from '@baton/core/models/notification';
import { getMemberCollectionPath } from '@baton/core/paths';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
  writeBatch,
  type CollectionReference,
  type Query,
} from 'firebase/firestore';
import { getDependencies } from '../lib/dependencies';
import { fetchQuery, listenToQuery } from '../lib/firestore';
import type { Session } from '../types/session';
import type { Observer, Unsubscribe } from '../types/subscription';

const WRITE_BATCH_SIZE = 200;

function getNotificationCollection({ workspaceId, memberId }: Session): CollectionReference {
  const path = getMemberCollectionPath(workspaceId, memberId, 'notifications');
  return collection(getDependencies().db, path);
}

function createUnreadQuery(session: Session, maxCount: number): Query {
  return query(getNotificationCollection(session), where('read', '==', false), limit(maxCount));
}

/** Emits the newest `maxCount` notifications, newest first. */
export function listenToNotifications(
  session: Session,
  maxCount: number,
  observer: Observer<Notification[]>,
): Unsubscribe {
  const newestQuery = query(
    getNotificationCollection(session),
    orderBy('created_at', 'desc'),
    limit(maxCount),
  );
  return listenToQuery(newestQuery, notificationSchema, observer);
}

export function listenToUnreadNotifications(
  session: Session,
  maxCount: number,
  observer: Observer<Notification[]>,
): Unsubscribe {
  return listenToQuery(createUnreadQuery(session, maxCount), notificationSchema, observer);
}

export function listenToUnreadInConversation(
  session: Session,
  conversationId: string,
  observer: Observer<Notification[]>,
): Unsubscribe {
  const conversationQuery = query(
    createUnreadQuery(session, WRITE_BATCH_SIZE),
    where('conversation_id', '==', conversationId),
  );
  return listenToQuery(conversationQuery, notificationSchema, observer);
}

export async function markNotificationsRead(
  session: Session,
  notifications: Notification[],
): Promise<void> {
  const batch = writeBatch(getDependencies().db);
  for (const { id } of notifications) {
    batch.update(doc(getNotificationCollection(session), id), { read: true });
  }
  await batch.commit();
}

/** Includes the notifications that the list has not loaded. */
export async function markAllNotificationsRead(session: Session): Promise<void> {
  let notifications: Notification[];
  do {
    notifications = await fetchQuery(
      createUnreadQuery(session, WRITE_BATCH_SIZE),
      notificationSchema,
    );
    await markNotificationsRead(session, notifications);
  } while (notifications.length === WRITE_BATCH_SIZE);
}

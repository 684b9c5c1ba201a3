import {
  deletionRequestSchema,
  type DeletionRequest,
  type Member,
} from '@baton/core/models/member';
import { notificationPrefsSchema, type NotificationPrefs } from '@baton/core/models/notification';
import {
  getMemberCollectionPath,
  getWorkspaceCollectionPath,
  SINGLETON_ID,
} from '@baton/core/paths';
import { doc, setDoc, updateDoc, type DocumentReference } from 'firebase/firestore';
import { getDependencies } from '../lib/dependencies';
import { listenToDocument } from '../lib/firestore';
import type { Session } from '../types/session';
import type { Observer, Unsubscribe } from '../types/subscription';

/** The member fields that the security rules let their owner write. */
type OwnMemberFields = Pick<Member, 'display_name' | 'avatar_url' | 'availability'>;

function getPrefsReference({ workspaceId, memberId }: Session): DocumentReference {
  const path = getMemberCollectionPath(workspaceId, memberId, 'prefs');
  return doc(getDependencies().db, path, SINGLETON_ID);
}

export function listenToNotificationPrefs(
  session: Session,
  observer: Observer<NotificationPrefs | null>,
): Unsubscribe {
  return listenToDocument(getPrefsReference(session), notificationPrefsSchema, observer);
}

export function writeNotificationPrefs(session: Session, prefs: NotificationPrefs): Promise<void> {
  return setDoc(getPrefsReference(session), prefs);
}

export function listenToDeletionRequest(
  { workspaceId, memberId }: Session,
  observer: Observer<DeletionRequest | null>,
): Unsubscribe {
  const path = getWorkspaceCollectionPath(workspaceId, 'deletion_requests');
  return listenToDocument(
    doc(getDependencies().db, path, memberId),
    deletionRequestSchema,
    observer,
  );
}

export function updateOwnMember(
  { workspaceId, memberId }: Session,
  fields: Partial<OwnMemberFields>,
): Promise<void> {
  const path = getWorkspaceCollectionPath(workspaceId, 'members');
  return updateDoc(doc(getDependencies().db, path, memberId), fields);
}

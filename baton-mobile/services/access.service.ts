import { accessSchema, type Access } from '@baton/core/models/member';
import { getAccessPath } from '@baton/core/paths';
import { doc } from 'firebase/firestore';
import { getDependencies } from '../lib/dependencies';
import { listenToDocument } from '../lib/firestore';
import type { Session } from '../types/session';
import type { Unsubscribe } from '../types/subscription';

/** Emits null only when the server confirms that the access record does not exist. */
export function listenToAccess(
  session: Session,
  onValue: (access: Access | null) => void,
): Unsubscribe {
  const reference = doc(getDependencies().db, getAccessPath(session.uid), session.workspaceId);
  return listenToDocument(reference, accessSchema, { onValue });
}

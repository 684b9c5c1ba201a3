import {
  deletionRequestSchema,
  memberSchema,
  type DeletionRequest,
  type Member,
} from '@baton/core/models/member';
import { tagSchema, type Tag } from '@baton/core/models/tag';
import { workspaceSchema, type Workspace } from '@baton/core/models/workspace';
import {
  getWorkspaceCollectionPath,
  WORKSPACES_PATH,
  type WorkspaceCollection,
} from '@baton/core/paths';
import {
  collection,
  doc,
  limit,
  query,
  where,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import { getDependencies } from '../lib/dependencies';
import { fetchQuery, listenToDocument, listenToQuery } from '../lib/firestore';
import type { Observer, Unsubscribe } from '../types/subscription';

const MAX_DIRECTORY_ENTRIES = 500;

function createDirectoryQuery(
  workspaceId: string,
  name: WorkspaceCollection,
  ...filters: QueryConstraint[]
): Query {
  const path = getWorkspaceCollectionPath(workspaceId, name);
  return query(collection(getDependencies().db, path), ...filters, limit(MAX_DIRECTORY_ENTRIES));
}

export function listenToWorkspace(
  workspaceId: string,
  observer: Observer<Workspace | null>,
): Unsubscribe {
  const reference = doc(getDependencies().db, WORKSPACES_PATH, workspaceId);
  return listenToDocument(reference, workspaceSchema, observer);
}

/** Joined members and invitees. Excludes removed members. */
export function fetchActiveMembers(workspaceId: string): Promise<Member[]> {
  return fetchQuery(
    createDirectoryQuery(workspaceId, 'members', where('active', '==', true)),
    memberSchema,
  );
}

export function listenToMembers(workspaceId: string, observer: Observer<Member[]>): Unsubscribe {
  return listenToQuery(createDirectoryQuery(workspaceId, 'members'), memberSchema, observer);
}

export function fetchTags(workspaceId: string): Promise<Tag[]> {
  return fetchQuery(createDirectoryQuery(workspaceId, 'tags'), tagSchema);
}

export function listenToTags(workspaceId: string, observer: Observer<Tag[]>): Unsubscribe {
  return listenToQuery(createDirectoryQuery(workspaceId, 'tags'), tagSchema, observer);
}

/** The security rules allow this query to admins only. */
export function listenToPendingDeletionRequests(
  workspaceId: string,
  observer: Observer<DeletionRequest[]>,
): Unsubscribe {
  const pendingQuery = createDirectoryQuery(
    workspaceId,
    'deletion_requests',
    where('state', '==', 'pending'),
  );
  return listenToQuery(pendingQuery, deletionRequestSchema, observer);
}

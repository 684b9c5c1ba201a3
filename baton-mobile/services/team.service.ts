import {
  deletionRequestSchema,
  memberSchema,
  type DeletionRequest,
  type Member,
} from '@baton/core/models/member';
import { getWorkspaceCollectionPath, type WorkspaceCollection } from '@baton/core/paths';
import {
  collection,
  limit,
  query,
  where,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import { getDependencies } from '../lib/dependencies';
import { fetchQuery } from '../lib/firestore';

const MAX_TEAM_SIZE = 500;

export interface Team {
  /** Joined members and invitees. Excludes removed members. */
  members: Member[];
  pendingDeletionRequests: DeletionRequest[];
}

export async function fetchTeam(workspaceId: string): Promise<Team> {
  function createQuery(name: WorkspaceCollection, filter: QueryConstraint): Query {
    const path = getWorkspaceCollectionPath(workspaceId, name);
    return query(collection(getDependencies().db, path), filter, limit(MAX_TEAM_SIZE));
  }

  const [members, pendingDeletionRequests] = await Promise.all([
    fetchQuery(createQuery('members', where('active', '==', true)), memberSchema),
    fetchQuery(
      createQuery('deletion_requests', where('state', '==', 'pending')),
      deletionRequestSchema,
    ),
  ]);
  return { members, pendingDeletionRequests };
}

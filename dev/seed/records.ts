import { randomUUID } from 'node:crypto';
import { generateUid } from '@baton/backend/clients/auth.client';
import type { Access, Member } from '@baton/core/models/member';
import type { Workspace } from '@baton/core/models/workspace';
import { getAccessPath, getWorkspaceCollectionPath, WORKSPACES_PATH } from '@baton/core/paths';
import { encodeTimestamps } from '@baton/core/timestamps';
import type { Auth, CreateRequest } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

// The seed and the tests write teams directly, because an invitation would need its email opened.

/** Creates a login that the backend recognizes as server-made, and returns its uid. */
export async function createLogin(
  auth: Auth,
  fields: CreateRequest & { email: string },
): Promise<string> {
  const { uid } = await auth.createUser({
    uid: generateUid(fields.email),
    emailVerified: true,
    ...fields,
  });
  return uid;
}

export async function writeWorkspace(
  firestore: Firestore,
  fields: Pick<Workspace, 'name'> & Partial<Workspace>,
): Promise<Workspace> {
  const workspace: Workspace = {
    id: randomUUID(),
    widget_key: randomUUID(),
    default_mode: 'ai',
    ai_instructions: '',
    auto_return_minutes: 0,
    created_at: Date.now(),
    ...fields,
  };
  await firestore.collection(WORKSPACES_PATH).doc(workspace.id).create(encodeTimestamps(workspace));
  return workspace;
}

/** Writes a member who has already joined, with their access record. */
export async function writeMember(
  firestore: Firestore,
  fields: Pick<Member, 'workspace_id' | 'user_id' | 'email' | 'display_name'> & Partial<Member>,
): Promise<Member> {
  const member: Member = {
    id: randomUUID(),
    avatar_url: null,
    role: 'operator',
    availability: 'online',
    active: true,
    invited_at: Date.now(),
    joined_at: Date.now(),
    invitation_delivery: null,
    ...fields,
  };
  const { id, workspace_id, user_id, role } = member;
  const access: Access = { workspace_id, member_id: id, role };
  await firestore
    .batch()
    .create(
      firestore.collection(getWorkspaceCollectionPath(workspace_id, 'members')).doc(id),
      encodeTimestamps(member),
    )
    .create(firestore.collection(getAccessPath(user_id)).doc(workspace_id), access)
    .commit();
  return member;
}

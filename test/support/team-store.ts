import {
  getCollection,
  getMemberRef,
  getWorkspaceRef,
} from '@baton/backend/repositories/references';
import { readQuery } from '@baton/backend/repositories/unit-of-work';
import type { Access, Member } from '@baton/core/models/member';
import type { DocumentData, DocumentReference, Firestore } from 'firebase-admin/firestore';

export async function readMember(
  db: Firestore,
  workspaceId: string,
  memberId: string,
): Promise<Member | undefined> {
  return (await getMemberRef(db, workspaceId, memberId).get()).data();
}

export function readMembers(db: Firestore, workspaceId: string): Promise<Member[]> {
  return readQuery(getCollection(getWorkspaceRef(db, workspaceId), 'members'));
}

export function readAccessRecords(db: Firestore, uid: string): Promise<Access[]> {
  return readQuery(getCollection(db.doc(`users/${uid}`), 'access'));
}

/** Every document below `parent`, by path, including those whose parent document is missing. */
export async function readAllDocuments(
  parent: Firestore | DocumentReference,
): Promise<Record<string, DocumentData>> {
  const collections = await parent.listCollections();
  const refs = await Promise.all(collections.map((collection) => collection.listDocuments()));
  const documents: Record<string, DocumentData> = {};
  await Promise.all(
    refs.flat().map(async (ref) => {
      const fields = (await ref.get()).data();
      if (fields) documents[ref.path] = fields;
      Object.assign(documents, await readAllDocuments(ref));
    }),
  );
  return documents;
}

import { aiDraftSchema, presenceSchema, replyTypingSchema } from '@baton/core/models/activity';
import { conversationSchema, readMarkerSchema } from '@baton/core/models/conversation';
import { accessSchema, deletionRequestSchema, memberSchema } from '@baton/core/models/member';
import { messageSchema } from '@baton/core/models/message';
import {
  notificationPrefsSchema,
  notificationSchema,
  pushSubscriptionSchema,
} from '@baton/core/models/notification';
import { tagSchema } from '@baton/core/models/tag';
import { pageViewSchema, visitorSchema, visitorViewSchema } from '@baton/core/models/visitor';
import { workspaceSchema } from '@baton/core/models/workspace';
import { decodeTimestamps, encodeTimestamps } from '@baton/core/timestamps';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  FirestoreDataConverter,
  Query,
} from 'firebase-admin/firestore';
import type { z } from 'zod';

const SCHEMA_BY_COLLECTION = {
  access: accessSchema,
  ai_draft: aiDraftSchema,
  conversations: conversationSchema,
  deletion_requests: deletionRequestSchema,
  members: memberSchema,
  messages: messageSchema,
  notifications: notificationSchema,
  page_views: pageViewSchema,
  prefs: notificationPrefsSchema,
  presence: presenceSchema,
  push_subscriptions: pushSubscriptionSchema,
  read_markers: readMarkerSchema,
  reply_typing: replyTypingSchema,
  tags: tagSchema,
  visitor_views: visitorViewSchema,
  visitors: visitorSchema,
  workspaces: workspaceSchema,
};

type CollectionName = keyof typeof SCHEMA_BY_COLLECTION;
type Models = { [Name in CollectionName]: z.infer<(typeof SCHEMA_BY_COLLECTION)[Name]> };
const schemas: { [Name in CollectionName]: z.ZodType<Models[Name]> } = SCHEMA_BY_COLLECTION;

/** Parses on read and encodes timestamps on write. Firestore does not apply it to `update()`. */
export function createConverter<Model>(schema: z.ZodType<Model>): FirestoreDataConverter<Model> {
  return {
    toFirestore: (model: object) => encodeTimestamps(model),
    fromFirestore: (snapshot) => schema.parse(decodeTimestamps(snapshot.data())),
  } as FirestoreDataConverter<Model>;
}

/** The typed collection `name` under a document or at the database root. */
export function getCollection<Name extends CollectionName>(
  parent: Pick<Firestore, 'collection'>,
  name: Name,
): CollectionReference<Models[Name]> {
  return parent.collection(name).withConverter(createConverter(schemas[name]));
}

/** Every collection named `name`, in all workspaces. */
export function getCollectionGroup<Name extends CollectionName>(
  db: Firestore,
  name: Name,
): Query<Models[Name]> {
  return db.collectionGroup(name).withConverter(createConverter(schemas[name]));
}

export function getWorkspaceRef(
  db: Firestore,
  workspaceId: string,
): DocumentReference<Models['workspaces']> {
  return getCollection(db, 'workspaces').doc(workspaceId);
}

export function getConversationRef(
  db: Firestore,
  workspaceId: string,
  conversationId: string,
): DocumentReference<Models['conversations']> {
  return getCollection(getWorkspaceRef(db, workspaceId), 'conversations').doc(conversationId);
}

export function getMemberRef(
  db: Firestore,
  workspaceId: string,
  memberId: string,
): DocumentReference<Models['members']> {
  return getCollection(getWorkspaceRef(db, workspaceId), 'members').doc(memberId);
}

import { isDeepStrictEqual } from 'node:util';
import { conversationSchema, type Conversation } from '@baton/core/models/conversation';
import { messageSchema, type Message } from '@baton/core/models/message';
import { notificationSchema, type Notification } from '@baton/core/models/notification';
import {
  getConversationCollectionPath,
  getMemberCollectionPath,
  getWorkspaceCollectionPath,
} from '@baton/core/paths';
import { decodeTimestamps } from '@baton/core/timestamps';
import type { Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { waitUntil } from './wait';

/** Reads stored documents and parses them with core's schemas. Its methods can be destructured. */
export class StoreReader {
  readonly #firestore: Firestore;

  constructor(firestore: Firestore) {
    this.#firestore = firestore;
  }

  /** Returns null if no document exists at `path`. */
  readDocument = async <Value>(path: string, schema: z.ZodType<Value>): Promise<Value | null> => {
    const fields = (await this.#firestore.doc(path).get()).data();
    return fields ? schema.parse(decodeTimestamps(fields)) : null;
  };

  readCollection = async <Value>(path: string, schema: z.ZodType<Value>): Promise<Value[]> => {
    const { docs } = await this.#firestore.collection(path).get();
    return docs.map((snapshot) => schema.parse(decodeTimestamps(snapshot.data())));
  };

  readConversation = async (workspaceId: string, conversationId: string): Promise<Conversation> => {
    const path = `${getWorkspaceCollectionPath(workspaceId, 'conversations')}/${conversationId}`;
    const conversation = await this.readDocument(path, conversationSchema);
    if (!conversation) throw new Error(`No conversation exists at ${path}.`);
    return conversation;
  };

  readConversations = (workspaceId: string): Promise<Conversation[]> =>
    this.readCollection(
      getWorkspaceCollectionPath(workspaceId, 'conversations'),
      conversationSchema,
    );

  /** Returns the messages in `seq` order. */
  readMessages = async (workspaceId: string, conversationId: string): Promise<Message[]> => {
    const path = getConversationCollectionPath(workspaceId, conversationId, 'messages');
    const messages = await this.readCollection(path, messageSchema);
    return messages.sort((first, second) => first.seq - second.seq);
  };

  /** Returns the notifications, oldest first. */
  readNotifications = async (workspaceId: string, memberId: string): Promise<Notification[]> => {
    const path = getMemberCollectionPath(workspaceId, memberId, 'notifications');
    const notifications = await this.readCollection(path, notificationSchema);
    return notifications.sort((first, second) => first.created_at - second.created_at);
  };

  /** Waits for the first message that has all of `expectedFields`. */
  waitForMessage = (
    workspaceId: string,
    conversationId: string,
    expectedFields: Partial<Message>,
  ): Promise<Message> =>
    waitUntil(`a message has ${JSON.stringify(expectedFields)}`, async () => {
      const messages = await this.readMessages(workspaceId, conversationId);
      return messages.find((message) =>
        isDeepStrictEqual(message, { ...message, ...expectedFields }),
      );
    });
}

import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { StoreReader } from '../../dev/client/store-reader';
import { connectAdminApp } from '../../dev/stack/admin-app';
import { stack } from './stack';

// Admin access to the stack's own project, where the functions and their triggers run.
const adminApp = connectAdminApp(stack);
export const auth = getAuth(adminApp);
export const firestore = getFirestore(adminApp);

export const {
  readDocument,
  readCollection,
  readConversation,
  readConversations,
  readMessages,
  readNotifications,
  waitForMessage,
} = new StoreReader(firestore);

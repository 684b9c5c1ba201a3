export const WORKSPACES_PATH = 'workspaces';

/** Document id in the single-document collections `prefs` and `ai_draft`. */
export const SINGLETON_ID = 'current';

/** Document id of the AI in `reply_typing`. */
export const AI_TYPING_ID = 'ai';

export type WorkspaceCollection =
  'conversations' | 'deletion_requests' | 'members' | 'tags' | 'visitor_views' | 'visitors';
export type ConversationCollection = 'ai_draft' | 'messages' | 'presence' | 'reply_typing';
export type MemberCollection = 'notifications' | 'prefs' | 'push_subscriptions' | 'read_markers';

export function getAccessPath(uid: string): string {
  return `users/${uid}/access`;
}

export function getWorkspaceCollectionPath(workspaceId: string, name: WorkspaceCollection): string {
  return `${WORKSPACES_PATH}/${workspaceId}/${name}`;
}

export function getConversationCollectionPath(
  workspaceId: string,
  conversationId: string,
  name: ConversationCollection,
): string {
  return `${getWorkspaceCollectionPath(workspaceId, 'conversations')}/${conversationId}/${name}`;
}

export function getMemberCollectionPath(
  workspaceId: string,
  memberId: string,
  name: MemberCollection,
): string {
  return `${getWorkspaceCollectionPath(workspaceId, 'members')}/${memberId}/${name}`;
}

export function getPageViewsPath(workspaceId: string, visitorId: string): string {
  return `${getWorkspaceCollectionPath(workspaceId, 'visitors')}/${visitorId}/page_views`;
}

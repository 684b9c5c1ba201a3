import { useSessionStore } from '../store/session.store';
import { hasStoredDraftText } from './draft.sync';
import { hasStoredOutboxEntries } from './outbox.sync';

/** True if any of the user's workspaces has a draft or an unsent message on this device. */
export async function hasUnsentText(): Promise<boolean> {
  const { user, memberships } = useSessionStore.getState();
  if (!user || !memberships) return false;
  const scopes = memberships.map(({ workspace_id }) => ({
    uid: user.uid,
    workspaceId: workspace_id,
  }));
  const results = await Promise.all([
    ...scopes.map(hasStoredDraftText),
    ...scopes.map(hasStoredOutboxEntries),
  ]);
  return results.includes(true);
}

import { memberSchema } from '@baton/core/models/member';
import { tagSchema } from '@baton/core/models/tag';
import { workspaceSchema } from '@baton/core/models/workspace';
import { z } from 'zod';
import { listenToMembers, listenToTags, listenToWorkspace } from '../services/directory.service';
import { useDirectoryStore } from '../store/directory.store';
import type { Session } from '../types/session';
import type { Unsubscribe } from '../types/subscription';
import { limitAvatarSize } from '../utils/avatar-budget';
import { combineUnsubscribes } from '../utils/subscriptions';
import { startCachedSync } from './cached-sync';

// Android's AsyncStorage holds 6 MB in total and about 2 MB per entry.
const MAX_CACHED_AVATARS_LENGTH = 300_000;

const cachedDirectorySchema = z.object({
  workspace: workspaceSchema.nullable(),
  members: z.array(memberSchema),
  tags: z.array(tagSchema),
});
type CachedDirectory = z.infer<typeof cachedDirectorySchema>;

const { getState, setState } = useDirectoryStore;

function indexById<Value extends { id: string }>(values: Value[]): Record<string, Value> {
  return Object.fromEntries(values.map((value) => [value.id, value]));
}

function createCachedDirectory(): CachedDirectory {
  const { workspace, membersById, tagsById } = getState();
  const members = limitAvatarSize(Object.values(membersById), MAX_CACHED_AVATARS_LENGTH);
  return { workspace, members, tags: Object.values(tagsById) };
}

function restoreDirectory({ workspace, members, tags }: CachedDirectory): void {
  setState({ workspace, membersById: indexById(members), tagsById: indexById(tags) });
}

function listenToDirectory(workspaceId: string): Unsubscribe {
  return combineUnsubscribes([
    listenToWorkspace(workspaceId, { onValue: (workspace) => setState({ workspace }) }),
    listenToMembers(workspaceId, {
      onValue: (members) => setState({ membersById: indexById(members) }),
    }),
    listenToTags(workspaceId, { onValue: (tags) => setState({ tagsById: indexById(tags) }) }),
  ]);
}

export function startDirectorySync(session: Session): Unsubscribe {
  return combineUnsubscribes([
    startCachedSync(session, {
      entryName: 'directory',
      schema: cachedDirectorySchema,
      stores: [useDirectoryStore],
      createValue: createCachedDirectory,
      restoreValue: restoreDirectory,
      startListeners: () => listenToDirectory(session.workspaceId),
    }),
    () => setState(useDirectoryStore.getInitialState()),
  ]);
}

import type { Member } from '@baton/core/models/member';
import type { Tag } from '@baton/core/models/tag';
import type { Workspace } from '@baton/core/models/workspace';
import { create } from 'zustand';

interface DirectoryState {
  workspace: Workspace | null;
  /** Includes invitees and removed members; filter with `hasAccess`. */
  membersById: Record<string, Member>;
  tagsById: Record<string, Tag>;
}

/** The active workspace with its members and tags. */
export const useDirectoryStore = create<DirectoryState>(() => ({
  workspace: null,
  membersById: {},
  tagsById: {},
}));

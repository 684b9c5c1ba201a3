import type { Tag, TagFields } from '@baton/core/models/tag';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { queryClient } from '../lib/query-client';
import { fetchTags } from '../services/directory.service';
import { useDirectoryStore } from '../store/directory.store';
import { runCommand } from '../sync/command.sync';
import { sortTagsByName } from '../utils/tags';
import { useDirectoryChange } from './useDirectoryChange';
import { useIsOffline } from './useIsOffline';
import { useSession } from './useSession';

const TAGS_QUERY_KEY = ['tags'];

function invalidateTags(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: TAGS_QUERY_KEY });
}

async function saveTag(tagId: string | undefined, fields: TagFields): Promise<string> {
  if (tagId === undefined) return (await runCommand('createTag', fields)).tag_id;
  await runCommand('updateTag', { tag_id: tagId, ...fields });
  return tagId;
}

export function useTags(): UseQueryResult<Tag[]> {
  const { workspaceId } = useSession();
  const isOffline = useIsOffline();
  const cachedTags = Object.values(useDirectoryStore((state) => state.tagsById));
  const isDirectoryLoaded = useDirectoryStore((state) => state.workspace !== null);
  useDirectoryChange('tagsById', invalidateTags);
  return useQuery({
    queryKey: TAGS_QUERY_KEY,
    queryFn: () => fetchTags(workspaceId),
    enabled: !isOffline,
    // While online, only the server may confirm that there are no tags.
    placeholderData:
      (isOffline && isDirectoryLoaded) || cachedTags.length > 0 ? cachedTags : undefined,
    select: sortTagsByName,
  });
}

/** Updates the tag `tagId`, or creates a tag if it is undefined. Resolves to the tag's id. */
export function useSaveTag(tagId: string | undefined): UseMutationResult<string, Error, TagFields> {
  return useMutation({ mutationFn: (fields) => saveTag(tagId, fields), onSuccess: invalidateTags });
}

export function useDeleteTag(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (tagId) => runCommand('deleteTag', { tag_id: tagId }),
    onSuccess: invalidateTags,
  });
}

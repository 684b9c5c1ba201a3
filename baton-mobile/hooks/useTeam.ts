import type { Member } from '@baton/core/models/member';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { queryClient } from '../lib/query-client';
import { fetchActiveMembers } from '../services/directory.service';
import { useDirectoryStore } from '../store/directory.store';
import { runCommand, type CommandFields } from '../sync/command.sync';
import { useDirectoryChange } from './useDirectoryChange';
import { useIsOffline } from './useIsOffline';
import { useSession } from './useSession';

const TEAM_QUERY_KEY = ['team'];

export type TeamMutationName =
  'inviteMember' | 'resendInvitation' | 'setRole' | 'removeMember' | 'completeDeletion';

interface MutationCallbacks<Name extends TeamMutationName> {
  onSuccess: (fields: CommandFields<Name>) => void;
  onError: (error: Error) => void;
}

function invalidateTeam(): void {
  void queryClient.invalidateQueries({ queryKey: TEAM_QUERY_KEY });
}

/** Serves the saved directory until the first fetch completes, and while offline. */
export function useTeam(): UseQueryResult<Member[]> {
  const { workspaceId } = useSession();
  const isOffline = useIsOffline();
  const savedMembers = Object.values(useDirectoryStore((state) => state.membersById));

  useDirectoryChange('membersById', invalidateTeam);

  return useQuery({
    queryKey: [...TEAM_QUERY_KEY, workspaceId],
    queryFn: () => fetchActiveMembers(workspaceId),
    enabled: !isOffline,
    placeholderData:
      savedMembers.length > 0 ? savedMembers.filter(({ active }) => active) : undefined,
  });
}

export function useTeamMutation<Name extends TeamMutationName>(
  name: Name,
  { onSuccess, onError }: MutationCallbacks<Name>,
): UseMutationResult<unknown, Error, CommandFields<Name>> {
  return useMutation<unknown, Error, CommandFields<Name>>({
    mutationFn: (fields) => runCommand(name, fields),
    onSuccess: (_response, fields) => onSuccess(fields),
    onError,
    onSettled: invalidateTeam,
  });
}

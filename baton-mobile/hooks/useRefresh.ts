import { useMutation } from '@tanstack/react-query';
import { showErrorToast } from '../lib/toast';
import { probeServer, resetConnection } from '../services/connection.service';
import { useSession } from './useSession';

/** Reconnects, which makes every listener resynchronize with the server. */
export function useRefresh(): { isRefreshing: boolean; refreshData: () => void } {
  const session = useSession();
  const { isPending, mutate } = useMutation({
    mutationFn: () => resetConnection().then(() => probeServer(session)),
  });
  return {
    isRefreshing: isPending,
    refreshData: () => mutate(undefined, { onError: (error) => showErrorToast(error) }),
  };
}

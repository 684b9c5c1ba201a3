import { t } from 'i18next';
import { useConnectionStore } from '../store/connection.store';
import { useAnnouncement } from './useAnnouncement';

/** Separate from `ConnectionBanner`, which is mounted once for each screen on the stack. */
export function useConnectionAnnouncement(): void {
  const status = useConnectionStore((state) => state.status);
  useAnnouncement(status === 'live' ? undefined : t(`connection.${status}`));
}

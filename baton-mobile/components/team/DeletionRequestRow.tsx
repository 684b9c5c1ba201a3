import type { DeletionRequest } from '@baton/core/models/member';
import { format } from 'date-fns';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useIsLastAdmin } from '../../hooks/useIsLastAdmin';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMember } from '../../hooks/useMember';
import { SettingsRow } from '../ui/SettingsRow';
import { CompleteDeletionDialog } from './MemberDialogs';

interface Props {
  request: DeletionRequest;
}

export function DeletionRequestRow({ request }: Props): ReactElement | null {
  const isOffline = useIsOffline();
  // The directory still has a requester who has since been removed from the team.
  const member = useMember(request.member_id);
  const isLastAdmin = useIsLastAdmin(request.member_id);
  const [isConfirming, setIsConfirming] = useState(false);

  if (!member) return null;
  const label = t('team.deletion.action', { name: member.display_name });
  if (isLastAdmin) {
    return (
      <SettingsRow
        icon="hourglass-outline"
        label={label}
        description={t('team.deletion.lastAdmin')}
      />
    );
  }
  return (
    <>
      <SettingsRow
        icon="trash-outline"
        label={label}
        description={t('team.deletion.requestedOn', {
          date: format(request.requested_at, 'MMM d'),
        })}
        isDestructive
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <CompleteDeletionDialog member={member} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}

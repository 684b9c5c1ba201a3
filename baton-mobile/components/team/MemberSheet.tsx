import { hasAccess, type Member, type Role } from '@baton/core/models/member';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSession } from '../../hooks/useSession';
import { useTeamMutation } from '../../hooks/useTeam';
import { showErrorToast, showToast } from '../../lib/toast';
import { getMemberLabel } from '../../utils/member-name';
import { Sheet } from '../ui/Sheet';
import { SheetRow } from '../ui/SheetRow';
import { DemoteSelfDialog, RemoveMemberDialog } from './MemberDialogs';
import { RoleOptions } from './RoleOptions';

type Confirmation = 'remove' | 'demoteSelf';

interface Props {
  member: Member;
  onClose: () => void;
}

/** The actions on one member. A confirmation dialog replaces the sheet. */
export function MemberSheet({ member, onClose }: Props): ReactElement {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  if (confirmation === 'remove') return <RemoveMemberDialog member={member} onClose={onClose} />;
  if (confirmation === 'demoteSelf') return <DemoteSelfDialog member={member} onClose={onClose} />;
  return (
    <Sheet isOpen title={getMemberLabel(member)} onClose={onClose}>
      <MemberActions member={member} onClose={onClose} onConfirmationRequest={setConfirmation} />
    </Sheet>
  );
}

interface ActionsProps extends Props {
  onConfirmationRequest: (confirmation: Confirmation) => void;
}

function MemberActions({ member, onClose, onConfirmationRequest }: ActionsProps): ReactElement {
  const { memberId } = useSession();

  function closeWithToast(text: string): void {
    showToast(text);
    onClose();
  }

  const roleChange = useTeamMutation('setRole', {
    onSuccess: ({ role }) =>
      closeWithToast(t(`team.roleChanged.${role}`, { name: getMemberLabel(member) })),
    onError: showErrorToast,
  });
  const resend = useTeamMutation('resendInvitation', {
    onSuccess: () => closeWithToast(t('team.invite.resent', { email: member.email })),
    onError: showErrorToast,
  });
  const isDisabled = useIsOffline() || roleChange.isPending || resend.isPending;

  function handleRoleChange(role: Role): void {
    if (member.id === memberId) onConfirmationRequest('demoteSelf');
    else roleChange.mutate({ member_id: member.id, role });
  }

  return (
    <>
      <RoleOptions
        value={member.role}
        pendingRole={roleChange.isPending ? roleChange.variables.role : undefined}
        disabled={isDisabled}
        onChange={handleRoleChange}
      />
      <View className="my-2 border-hairline border-b-hair" />
      {!hasAccess(member) && (
        <SheetRow
          icon="mail-outline"
          label={t('team.invite.resend')}
          isBusy={resend.isPending}
          disabled={isDisabled}
          onPress={() => resend.mutate({ member_id: member.id })}
        />
      )}
      <SheetRow
        icon="person-remove-outline"
        label={t('team.remove.action')}
        isDestructive
        disabled={isDisabled}
        onPress={() => onConfirmationRequest('remove')}
      />
    </>
  );
}

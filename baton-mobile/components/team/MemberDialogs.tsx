import { hasAccess, type Member } from '@baton/core/models/member';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useSession } from '../../hooks/useSession';
import { useTeamMutation, type TeamMutationName } from '../../hooks/useTeam';
import { showErrorToast, showToast } from '../../lib/toast';
import type { CommandFields } from '../../sync/command.sync';
import { getMemberLabel } from '../../utils/member-name';
import { Dialog } from '../ui/Dialog';

interface Props {
  member: Member;
  onClose: () => void;
}

export function RemoveMemberDialog({ member, onClose }: Props): ReactElement {
  const { memberId } = useSession();
  const name = getMemberLabel(member);
  const messageKey = hasAccess(member) ? 'team.remove.message' : 'team.remove.inviteeMessage';
  return (
    <CommandDialog
      command="removeMember"
      fields={{ member_id: member.id }}
      title={t('team.remove.title', { name })}
      message={t(member.id === memberId ? 'team.remove.ownMessage' : messageKey)}
      confirmLabel={t('team.remove.confirm')}
      successText={t('team.remove.done', { name })}
      onClose={onClose}
    />
  );
}

export function DemoteSelfDialog({ member, onClose }: Props): ReactElement {
  return (
    <CommandDialog
      command="setRole"
      fields={{ member_id: member.id, role: 'operator' }}
      title={t('team.demoteSelf.title')}
      message={t('team.demoteSelf.message')}
      confirmLabel={t('team.demoteSelf.confirm')}
      successText={t('team.demoteSelf.done')}
      onClose={onClose}
    />
  );
}

export function CompleteDeletionDialog({ member, onClose }: Props): ReactElement {
  return (
    <CommandDialog
      command="completeDeletion"
      fields={{ member_id: member.id }}
      title={t('team.deletion.title', { name: member.display_name })}
      message={t('team.deletion.message')}
      confirmLabel={t('team.deletion.confirm')}
      successText={t('team.deletion.done')}
      onClose={onClose}
    />
  );
}

interface CommandDialogProps<Name extends TeamMutationName> {
  command: Name;
  fields: CommandFields<Name>;
  title: string;
  message: string;
  confirmLabel: string;
  successText: string;
  onClose: () => void;
}

/** Runs `command` on confirmation. It closes on failure too, because a modal covers toasts. */
function CommandDialog<Name extends TeamMutationName>({
  command,
  fields,
  successText,
  onClose,
  ...dialogProps
}: CommandDialogProps<Name>): ReactElement {
  const { mutate, isPending } = useTeamMutation(command, {
    onSuccess: () => showToast(successText),
    onError: showErrorToast,
  });
  return (
    <Dialog
      isOpen
      isDestructive
      isBusy={isPending}
      onConfirm={() => mutate(fields, { onSettled: onClose })}
      onCancel={onClose}
      {...dialogProps}
    />
  );
}

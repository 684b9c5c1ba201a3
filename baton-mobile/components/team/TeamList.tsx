import { hasAccess, type Member } from '@baton/core/models/member';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTeam } from '../../hooks/useTeam';
import { getErrorMessage } from '../../lib/error-message';
import { useDeletionRequestStore } from '../../store/deletion-request.store';
import { getMemberLabel } from '../../utils/member-name';
import { LoadingState } from '../connection/LoadingState';
import { ErrorState } from '../ui/ErrorState';
import { SettingsCard } from '../ui/SettingsCard';
import { DeletionRequestRow } from './DeletionRequestRow';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';

function compareMembers(first: Member, second: Member): number {
  return getMemberLabel(first).localeCompare(getMemberLabel(second));
}

export function TeamList(): ReactElement {
  const { data: teamMembers, error, refetch } = useTeam();
  const deletionRequests = useDeletionRequestStore((state) => state.pendingRequests);
  const [selectedMemberId, setSelectedMemberId] = useState<string | null>(null);

  if (!teamMembers && error) {
    return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />;
  }
  if (!teamMembers) return <LoadingState />;

  const selectedMember = teamMembers.find(({ id }) => id === selectedMemberId);
  const sections = [
    { title: t('team.invitations'), members: teamMembers.filter((member) => !hasAccess(member)) },
    { title: t('team.members'), members: teamMembers.filter(hasAccess) },
  ].filter(({ members }) => members.length > 0);

  return (
    <>
      {deletionRequests.length > 0 && (
        <SettingsCard title={t('team.deletion.section')} footer={t('team.deletion.footer')}>
          {deletionRequests.map((request) => (
            <DeletionRequestRow key={request.id} request={request} />
          ))}
        </SettingsCard>
      )}
      {sections.map(({ title, members }) => (
        <SettingsCard key={title} title={title}>
          {[...members].sort(compareMembers).map((member) => (
            <MemberRow
              key={member.id}
              member={member}
              onPress={() => setSelectedMemberId(member.id)}
            />
          ))}
        </SettingsCard>
      ))}
      {selectedMember && (
        <MemberSheet member={selectedMember} onClose={() => setSelectedMemberId(null)} />
      )}
    </>
  );
}

import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useActiveMembers } from '../../hooks/useActiveMembers';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSession } from '../../hooks/useSession';
import { assignConversation } from '../../sync/control.sync';
import type { ConversationSheetProps } from '../../types/conversation-sheet';
import { sortAssignees } from '../../utils/assignees';
import { getInlineName } from '../../utils/member-name';
import { Avatar } from '../ui/Avatar';
import { Sheet } from '../ui/Sheet';
import { SheetRow } from '../ui/SheetRow';

export function AssignSheet({
  conversation,
  isOpen,
  onClose,
}: ConversationSheetProps): ReactElement {
  const { memberId } = useSession();
  const isOffline = useIsOffline();
  const members = sortAssignees(useActiveMembers(), memberId);
  const title = t('conversation.actions.assign');

  function handleSelect(assigneeId: string | null): void {
    onClose();
    void assignConversation(conversation, assigneeId);
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {members.map(({ id, display_name: name, avatar_url, availability }) => (
          <SheetRow
            key={id}
            role="radio"
            label={
              id === memberId
                ? t('conversation.assign.ownName', { name: getInlineName(name) })
                : name
            }
            description={t(`common.${availability}`)}
            leading={<Avatar name={name} imageUrl={avatar_url} presence={availability} />}
            isSelected={id === conversation.assignee_id}
            disabled={isOffline}
            onPress={() => handleSelect(id)}
          />
        ))}
      </View>
      <SheetRow
        isDestructive
        icon="person-remove-outline"
        label={t('conversation.assign.unassign')}
        disabled={isOffline || conversation.assignee_id === null}
        onPress={() => handleSelect(null)}
      />
    </Sheet>
  );
}

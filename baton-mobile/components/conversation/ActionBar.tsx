import { canReturnToAi, canTakeOver } from '@baton/core/conversation/state';
import type { Conversation } from '@baton/core/models/conversation';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useIsControlPending } from '../../hooks/useIsControlPending';
import { useIsOffline } from '../../hooks/useIsOffline';
import { returnToAi } from '../../sync/control.sync';
import { BarTextScope } from '../ui/Text';
import { VisitorSheet } from '../visitor/VisitorSheet';
import { ActionBarItem } from './ActionBarItem';
import { AssignSheet } from './AssignSheet';
import { ModeButton } from './ModeButton';
import { StatusSheet } from './StatusSheet';
import { TagSheet } from './TagSheet';

type SheetName = 'assign' | 'status' | 'tags' | 'visitor';

interface Props {
  conversation: Conversation;
}

/** On a small phone the buttons are hidden while the keyboard is open, so that the thread fits. */
export function ActionBar({ conversation }: Props): ReactElement {
  const isCompactHeight = useIsCompactHeight();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const sheetProps = { conversation, onClose: () => setOpenSheet(null) };

  return (
    <>
      {!isCompactHeight && (
        <BarTextScope>
          <ActionButtons conversation={conversation} onOpenSheet={setOpenSheet} />
        </BarTextScope>
      )}
      <AssignSheet isOpen={openSheet === 'assign'} {...sheetProps} />
      <StatusSheet isOpen={openSheet === 'status'} {...sheetProps} />
      <TagSheet isOpen={openSheet === 'tags'} {...sheetProps} />
      <VisitorSheet isOpen={openSheet === 'visitor'} {...sheetProps} />
    </>
  );
}

interface ActionButtonsProps extends Props {
  onOpenSheet: (sheetName: SheetName) => void;
}

function ActionButtons({ conversation, onOpenSheet }: ActionButtonsProps): ReactElement {
  const isOffline = useIsOffline();
  const isModePending = useIsControlPending(conversation.id, 'mode');
  const isAssigneePending = useIsControlPending(conversation.id, 'assignee');
  const isStatusPending = useIsControlPending(conversation.id, 'status');

  return (
    <View
      role="toolbar"
      aria-label={t('conversation.actions.label')}
      className="flex-row flex-wrap items-center gap-1 border-hairline border-t-hair bg-surface py-1.5 pl-3 pr-2"
    >
      <ModeButton conversation={conversation} />
      {/* With large text, the items wrap below the button together. */}
      <View className="max-w-full grow-[3] flex-row flex-wrap justify-around">
        {canTakeOver(conversation) && canReturnToAi(conversation) && (
          <ActionBarItem
            icon="sparkles-outline"
            label={t('conversation.actions.returnToAi')}
            shortLabel={t('conversation.actions.returnToAiShort')}
            disabled={isOffline || isModePending}
            onPress={() => void returnToAi(conversation)}
          />
        )}
        <ActionBarItem
          icon="person-add-outline"
          label={t('conversation.actions.assign')}
          isBusy={isAssigneePending}
          disabled={isOffline}
          onPress={() => onOpenSheet('assign')}
        />
        <ActionBarItem
          icon="checkmark-circle-outline"
          label={t('conversation.actions.status')}
          isBusy={isStatusPending}
          disabled={isOffline}
          onPress={() => onOpenSheet('status')}
        />
        <ActionBarItem
          icon="pricetag-outline"
          label={t('conversation.actions.tags')}
          disabled={isOffline}
          onPress={() => onOpenSheet('tags')}
        />
        <ActionBarItem
          icon="information-circle-outline"
          label={t('visitor.title')}
          disabled={isOffline}
          onPress={() => onOpenSheet('visitor')}
        />
      </View>
    </View>
  );
}

import type { Conversation } from '@baton/core/models/conversation';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useLayoutLock } from '../../hooks/useLayoutLock';
import { selectFilterName, useInboxStore } from '../../store/inbox.store';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { ConversationList } from './ConversationList';
import { NeedsHumanStrip } from './NeedsHumanStrip';
import { QuickActionsSheet } from './QuickActionsSheet';

export function InboxContent(): ReactElement {
  const filterName = useInboxStore(selectFilterName);
  const [isInteracting, layoutLock] = useLayoutLock(filterName);
  // A covered screen has no layout on web, so reordering its list would lose the scroll position.
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  const isLayoutLocked = isInteracting || isHidden;
  const [actionTarget, setActionTarget] = useState<Conversation | null>(null);

  return (
    <>
      <ConnectionBanner isLayoutLocked={isLayoutLocked} />
      <NeedsHumanStrip isLayoutLocked={isLayoutLocked} />
      <ConversationList
        filterName={filterName}
        isLayoutLocked={isLayoutLocked}
        layoutLock={layoutLock}
        onLongPress={setActionTarget}
      />
      {actionTarget && (
        <QuickActionsSheet conversation={actionTarget} onClose={() => setActionTarget(null)} />
      )}
    </>
  );
}

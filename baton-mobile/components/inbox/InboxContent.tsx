import type { Conversation } from '@baton/core/models/conversation';
import { useState, type ReactElement } from 'react';
import { useLayoutLock } from '../../hooks/useLayoutLock';
import { selectFilterName, useInboxStore } from '../../store/inbox.store';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { ConversationList } from './ConversationList';
import { NeedsHumanStrip } from './NeedsHumanStrip';
import { QuickActionsSheet } from './QuickActionsSheet';

export function InboxContent(): ReactElement {
  const filterName = useInboxStore(selectFilterName);
  const [isLayoutLocked, layoutLock] = useLayoutLock(filterName);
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

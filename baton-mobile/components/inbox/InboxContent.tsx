import type { Conversation } from '@baton/core/models/conversation';
import { t } from 'i18next';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLayoutLock } from '../../hooks/useLayoutLock';
import { useVisitedValues } from '../../hooks/useVisitedValues';
import { selectFilterName, useInboxStore } from '../../store/inbox.store';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { RetainedPane } from '../ui/RetainedPane';
import { ConversationList } from './ConversationList';
import { NeedsHumanStrip } from './NeedsHumanStrip';
import { QuickActionsSheet } from './QuickActionsSheet';

export function InboxContent(): ReactElement {
  const filterName = useInboxStore(selectFilterName);
  const visitedFilterNames = useVisitedValues(filterName);
  // The frame that switches panes renders neither list.
  const deferredFilterName = useDeferredValue(filterName);
  const [isLayoutLocked, layoutLock] = useLayoutLock(filterName);
  const [actionTarget, setActionTarget] = useState<Conversation | null>(null);

  return (
    <>
      <ConnectionBanner isLayoutLocked={isLayoutLocked} />
      <NeedsHumanStrip isLayoutLocked={isLayoutLocked} />
      <View role="region" aria-label={t('inbox.conversations')} className="flex-1">
        {visitedFilterNames.map((name) => (
          <RetainedPane key={name} isVisible={name === filterName}>
            <ConversationList
              filterName={name}
              isSelected={name === deferredFilterName}
              isLayoutLocked={isLayoutLocked}
              layoutLock={layoutLock}
              onLongPress={setActionTarget}
            />
          </RetainedPane>
        ))}
      </View>
      {actionTarget && (
        <QuickActionsSheet conversation={actionTarget} onClose={() => setActionTarget(null)} />
      )}
    </>
  );
}

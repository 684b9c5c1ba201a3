import { INBOX_TABS, type InboxTab } from '@baton/core/conversation/inbox-filters';
import { t } from 'i18next';
import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { COUNTED_FILTER_NAMES, MAX_TAB_COUNT } from '../../constants/inbox';
import { selectFilterName, selectList, setInboxTab, useInboxStore } from '../../store/inbox.store';
import { formatCount } from '../../utils/inbox-rows';
import { Chip } from '../ui/Chip';

interface TabChipProps {
  tab: InboxTab;
  onSelect: (tab: InboxTab) => void;
}

function TabChip({ tab, onSelect }: TabChipProps): ReactElement {
  const isSelected = useInboxStore((state) => selectFilterName(state) === tab);
  const count = useInboxStore((state) => {
    const rowCount = selectList(state, tab).conversationIds.length;
    const hasCount = rowCount > 0 && COUNTED_FILTER_NAMES.includes(tab);
    return hasCount ? formatCount(rowCount, MAX_TAB_COUNT) : undefined;
  });
  return (
    <Chip
      label={t(`inbox.tabs.${tab}`)}
      count={count}
      isSelected={isSelected}
      onPress={() => onSelect(tab)}
    />
  );
}

export function InboxTabs(): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);

  // A phone displays at least half of the tabs, so one of the two ends reveals any tab.
  function revealTab(tab: InboxTab, animated: boolean): void {
    const isInFirstHalf = INBOX_TABS.indexOf(tab) < INBOX_TABS.length / 2;
    if (isInFirstHalf) scrollViewRef.current?.scrollTo({ x: 0, animated });
    else scrollViewRef.current?.scrollToEnd({ animated });
  }

  function handleSelect(tab: InboxTab): void {
    setInboxTab(tab);
    revealTab(tab, true);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={() => revealTab(useInboxStore.getState().tab, false)}
    >
      <View role="tablist" aria-label={t('inbox.filters')} className="flex-row gap-1.5 px-4 py-1">
        {INBOX_TABS.map((tab) => (
          <TabChip key={tab} tab={tab} onSelect={handleSelect} />
        ))}
      </View>
    </ScrollView>
  );
}

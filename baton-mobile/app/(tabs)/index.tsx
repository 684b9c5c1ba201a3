import { searchQuerySchema } from '@baton/core/commands/team';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { InboxContent } from '../../components/inbox/InboxContent';
import { InboxHeader } from '../../components/inbox/InboxHeader';
import { InboxTabs } from '../../components/inbox/InboxTabs';
import { SearchField } from '../../components/search/SearchField';
import { SearchResults } from '../../components/search/SearchResults';
import { Screen } from '../../components/ui/Screen';

export default function InboxScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const hasSearchText = searchText.trim() !== '';
  const query = searchQuerySchema.safeParse(searchText);
  const queryError = hasSearchText ? query.error?.issues[0]?.message : undefined;

  const header = (
    <InboxHeader>
      <View className={`px-4 ${hasSearchText ? 'pb-3' : 'pb-0'}`}>
        <SearchField value={searchText} error={queryError} onChange={setSearchText} />
      </View>
      {!hasSearchText && <InboxTabs />}
    </InboxHeader>
  );
  return (
    <Screen header={header} background="surface">
      {!hasSearchText && <InboxContent />}
      {query.success && <SearchResults query={query.data} />}
    </Screen>
  );
}

import { searchQuerySchema } from '@baton/core/commands/team';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { InboxContent } from '../../components/inbox/InboxContent';
import { InboxHeader } from '../../components/inbox/InboxHeader';
import { InboxTabs } from '../../components/inbox/InboxTabs';
import { SearchField } from '../../components/search/SearchField';
import { SearchResults } from '../../components/search/SearchResults';
import { Screen } from '../../components/ui/Screen';
import { listenToBackButton } from '../../hooks/useCloseRequest';

export default function InboxScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const hasSearchText = searchText.trim() !== '';
  const query = searchQuerySchema.safeParse(searchText);
  const queryError = hasSearchText ? query.error?.issues[0]?.message : undefined;
  const isFocused = useIsFocused();

  // Without this, the back button would exit the app from the search results.
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused || !hasSearchText) return;
    return listenToBackButton(() => setSearchText(''));
  }, [isFocused, hasSearchText]);

  const header = (
    <InboxHeader>
      <View className={`px-4 pt-1 ${hasSearchText ? 'pb-3' : 'pb-0'}`}>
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

import { LegendList } from '@legendapp/list/react-native';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LIST_KEYBOARD_PROPS } from '../../constants/list';
import { MAX_BAR_FONT_SCALE } from '../../constants/theme';
import { useIsLive } from '../../hooks/useIsLive';
import { useLayoutLock } from '../../hooks/useLayoutLock';
import { useLockedValue } from '../../hooks/useLockedValue';
import { useScrollReset } from '../../hooks/useScrollReset';
import { useSearch, type SearchResult } from '../../hooks/useSearch';
import { getErrorMessage } from '../../lib/error-message';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { NextPageFooter } from '../inbox/NextPageFooter';
import { ESTIMATED_ROW_HEIGHT } from '../inbox/RowLayout';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton } from '../ui/Skeleton';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { SearchHitRow } from './SearchHitRow';

function SearchPlaceholder({ search }: { search: SearchResult }): ReactElement {
  if (search.isSearching) return <Skeleton />;
  // The wrapper aligns the message to the top, where the keyboard does not cover it.
  return (
    <View>
      {search.error ? (
        <ErrorState message={getErrorMessage(search.error)} onRetry={search.retrySearch} />
      ) : (
        <EmptyState icon="search-outline" message={t('search.empty')} />
      )}
    </View>
  );
}

interface Props {
  query: string;
}

export function SearchResults({ query }: Props): ReactElement {
  const [isLayoutLocked, layoutLock] = useLayoutLock(query);
  // A change of connection status replaces the hits.
  const isLive = useLockedValue(useIsLive(), isLayoutLocked);
  const search = useSearch(query, isLive);
  const listRef = useScrollReset(search.query);

  return (
    <View role="region" aria-label={t('search.results')} className="flex-1">
      <ConnectionBanner isLayoutLocked={isLayoutLocked} />
      <View className="min-h-9 flex-row items-center gap-2 border-hairline border-b-hair bg-page px-4">
        <Text
          variant="chip"
          weight="medium"
          color="secondary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className="flex-1"
        >
          {isLive ? t('search.scope') : t('search.savedScope')}
        </Text>
        {search.isSearching && search.hits.length > 0 && <Spinner />}
      </View>
      {search.hits.length === 0 ? (
        <SearchPlaceholder search={search} />
      ) : (
        <View className="flex-1" {...layoutLock.touchHandlers}>
          <LegendList
            ref={listRef}
            data={search.hits}
            dataKey={search.query}
            keyExtractor={(hit) => hit.conversation_id}
            renderItem={({ item }) => <SearchHitRow hit={item} />}
            recycleItems
            estimatedItemSize={ESTIMATED_ROW_HEIGHT}
            style={{ flex: 1 }}
            {...LIST_KEYBOARD_PROPS}
            {...layoutLock.scrollHandlers}
            // The list reports its end again when its content resizes, which would retry in a loop.
            onEndReached={search.nextPageStatus === 'failed' ? undefined : search.loadNextPage}
            ListFooterComponent={
              <NextPageFooter status={search.nextPageStatus} onLoad={search.loadNextPage} />
            }
          />
        </View>
      )}
    </View>
  );
}

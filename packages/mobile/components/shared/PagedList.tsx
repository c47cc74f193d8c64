import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useScrollProps } from '../layout';
import { Button, Column, Subheading } from '../ui';
import { Disclaimer } from './FinePrint';
import { QueryView } from './QueryView';

/** Rows may follow live prices, so few are kept mounted off the screen. */
const SCREENS_MOUNTED = 7;
/** A new item leaves whoever has scrolled down in their place. */
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Item[]>>;
  empty: ReactElement;
  /** Items in a row that share a heading stand under it. */
  headingOf?(item: Item): string;
  children(item: Item): ReactElement;
}

/** A newest-first list that loads older pages as it is scrolled, and ends with the disclaimer. */
export function PagedList<Item extends { id: string }>({ query, empty, headingOf, children }: PagedListProps<Item>) {
  const { t } = useTranslation();
  const scrollProps = useScrollProps(query.refetch);
  const items = query.data?.pages.flat() ?? [];

  function loadOlder(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const older = (
    <Button
      compact
      variant="text"
      label={t(query.isFetchNextPageError ? 'states.olderFailed' : 'states.older')}
      loading={query.isFetchingNextPage}
      onPress={loadOlder}
    />
  );
  const end = items.length > 0 ? <Disclaimer /> : null;

  return (
    <FlatList
      {...scrollProps}
      data={items}
      windowSize={SCREENS_MOUNTED}
      maintainVisibleContentPosition={KEEP_PLACE}
      onEndReached={() => query.isFetchNextPageError || loadOlder()}
      renderItem={({ item, index }) => (
        <Column gap="sm">
          {headingOf && (index === 0 || headingOf(items[index - 1]) !== headingOf(item)) && (
            <Subheading>{headingOf(item)}</Subheading>
          )}
          {children(item)}
        </Column>
      )}
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      ListFooterComponent={query.hasNextPage ? older : end}
    />
  );
}

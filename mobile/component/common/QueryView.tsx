import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, RefreshControl, View } from 'react-native';
import type { ApiQuery, PagedQuery } from '@/services/queries';
import { LinkButton } from './Button';
import { EmptyState, ErrorState, Skeleton, Spinner, type EmptyProps } from './States';

interface QueryViewProps<Data> {
  query: Pick<ApiQuery<Data>, 'data' | 'error'> & { refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Loading, error and offline states. Data once fetched stays on screen when a later refetch fails. */
export function QueryView<Data>({ query, skeleton = <Skeleton />, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: EmptyProps;
  /** Scrolls with the list, and stays through every state. */
  header?: ReactElement;
  skeleton?: ReactNode;
  /** Older items, to show in place of the skeleton. */
  meanwhile?: Item[];
  /** How many items fill a screen, where that is few. The rest are drawn after them. */
  screenful?: number;
}

/** Scrolls and pads itself, so put it in a `<Screen scroll={false}>`. Pull to refresh; more loads near the end. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactNode {
  const { query, renderItem, empty, header, skeleton, meanwhile, screenful = 10 } = props;
  const { t } = useTranslation();
  const [pulled, setPulled] = useState(false);
  const refresh = (): void => {
    setPulled(true);
    void query.refetch().finally(() => setPulled(false));
  };
  return (
    <FlatList
      data={query.data ?? meanwhile}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      initialNumToRender={screenful}
      maxToRenderPerBatch={screenful}
      className="flex-1"
      contentContainerClassName="grow gap-3 px-5 pb-24 pt-2"
      keyboardShouldPersistTaps="handled"
      // Not `keyboardDismissMode`: on the web that drops the focus whenever the list shrinks.
      onScrollBeginDrag={() => Keyboard.dismiss()}
      refreshControl={<RefreshControl refreshing={pulled} onRefresh={refresh} />}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
      }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View className="grow">
          <QueryView query={query} skeleton={skeleton}>
            {() => <EmptyState {...empty} />}
          </QueryView>
        </View>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <Spinner />
        ) : query.isFetchNextPageError ? (
          <LinkButton label={t('common.retry')} onPress={query.fetchNextPage} />
        ) : null
      }
    />
  );
}

import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useWide} from '../theme';
import type {Paged} from '../utils/paged';
import {keyboardScrolling} from './keyboard-scrolling';
import {Page, useRefreshControl} from './screen';
import {Skeleton} from './skeleton';
import {EmptyState, ErrorState, StaleNotice, type EmptyStateProps} from './states';

interface Contents<Item> {
  list: Paged<Item>;
  empty: EmptyStateProps;
  /** While true, an empty list says that nothing matches. */
  searching?: boolean;
}

interface PagedListProps<Item> extends Contents<Item> {
  keyOf(item: Item): string;
  renderItem(item: Item, index: number): ReactNode;
  /** Stays above the list: the search bar and filters. */
  toolbar?: ReactNode;
  /** Scrolls with the list. */
  header?: ReactNode;
  floating?: ReactNode;
  columns?: number;
  wideColumns?: number;
  /** The search and filters as one value. When it changes, the list returns to its top. */
  filterKey?: string;
}

function Placeholder({list, empty, searching}: Contents<unknown>) {
  const {t} = useTranslation();
  if (!list.items) {
    return list.error && !list.refreshing ? (
      <ErrorState error={list.error} onRetry={list.refresh} />
    ) : (
      <Skeleton />
    );
  }
  if (!searching) return <EmptyState {...empty} />;
  return (
    <EmptyState
      icon="magnify"
      title={t('common.states.noMatches')}
      message={t('common.states.noMatchesHint')}
    />
  );
}

// By default FlashList holds its place, which would hide a record just added at the top.
const showNewItems = {disabled: true};
const gutterLessHalfGap = {paddingHorizontal: 10};

/** The list without a Page around it, as in a sheet. */
export function ListBody<Item>({
  list,
  empty,
  searching,
  keyOf,
  renderItem,
  toolbar,
  header,
  floating,
  columns = 1,
  wideColumns = columns,
  filterKey,
}: PagedListProps<Item>) {
  const refreshControl = useRefreshControl(list.refreshing, list.refresh);
  const scroller = useRef<FlashListRef<Item>>(null);
  useEffect(() => scroller.current?.scrollToTop({animated: false}), [filterKey]);
  return (
    <View className="w-full max-w-5xl flex-1 self-center">
      {!!toolbar && <View className="gap-3 px-4 pb-1 pt-4">{toolbar}</View>}
      {list.items && list.error && (
        <View className={`px-4 ${toolbar ? 'pt-2' : 'pt-4'}`}>
          <StaleNotice error={list.error} onRetry={list.refresh} />
        </View>
      )}
      <FlashList
        ref={scroller}
        data={list.items}
        numColumns={useWide() ? wideColumns : columns}
        keyExtractor={keyOf}
        renderItem={({item, index}) => (
          <View className="grow px-1.5 pb-3">{renderItem(item, index)}</View>
        )}
        ListHeaderComponent={
          <View className={`gap-3 px-1.5 ${toolbar ? 'pt-2' : 'pt-4'} ${header ? 'pb-3' : ''}`}>
            {header}
          </View>
        }
        ListEmptyComponent={
          <View className="px-1.5">
            <Placeholder list={list} empty={empty} searching={searching} />
          </View>
        }
        ListFooterComponent={
          <View className={`px-1.5 ${floating ? 'pb-24' : 'pb-1'}`}>
            {list.loadingMore && <Skeleton rows={1} />}
          </View>
        }
        onEndReached={() => list.loadMore()}
        onEndReachedThreshold={1}
        drawDistance={200}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={showNewItems}
        keyboardShouldPersistTaps="handled"
        tabIndex={keyboardScrolling}
        contentContainerStyle={gutterLessHalfGap}
      />
    </View>
  );
}

/** A whole screen that is a list, with its skeleton, empty and failed states. Rows are recycled. */
export function PagedList<Item>(props: PagedListProps<Item>) {
  return (
    <Page floating={props.floating}>
      <ListBody {...props} />
    </Page>
  );
}

import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, sizes, spacing } from '../../../theme/tokens';
import { ActionButton, Column } from '../atoms';
import { GroupedRow, GroupHeading } from '../molecules';
import { EmptyPlaceholder, type EmptyPlaceholderProps } from './EmptyPlaceholder';
import { QueryFallback, usePullToRefresh, type QueryState } from './QueryFallback';
import { SkeletonRows } from './skeletons';

export interface PagedQueryState extends QueryState {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'getItemType' | 'extraData' | 'onViewableItemsChanged' | 'viewabilityConfig'
> {
  query: PagedQueryState;
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  empty: EmptyPlaceholderProps;
  /** `cards` spaces the items, `rows` joins them in a white card, and `bare` adds nothing. */
  variant?: 'cards' | 'rows' | 'bare';
  /** Consecutive items with the same title share one heading. */
  getGroupTitle?: (item: Item) => string;
  header?: ReactNode;
  /** The loading state, if the variant's own does not resemble the items. */
  skeleton?: ReactNode;
}

const TOP_THRESHOLD = 40;

/** A virtualized list with pull to refresh, paging, and its loading, error and empty states. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const {
    query,
    items,
    renderItem,
    empty,
    variant = 'cards',
    getGroupTitle,
    header,
    skeleton = variant === 'rows' ? <SkeletonRows /> : undefined,
    ...listProps
  } = props;
  const { bottom } = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(query);
  const [isAtTop, setIsAtTop] = useState(true);
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);

  function renderCell({ item, index }: { item: Item; index: number }) {
    const title = getGroupTitle?.(item);
    const isInGroup = (other: Item | undefined) =>
      other !== undefined && getGroupTitle?.(other) === title;
    const isFirst = !isInGroup(items[index - 1]);
    const isLast = !isInGroup(items[index + 1]);
    const hasGapBelow = variant === 'cards' || (variant === 'rows' && isLast);
    const content = renderItem(item, index);
    return (
      <Column gap="sm" style={hasGapBelow && styles.gapBelow}>
        {isFirst && title !== undefined && <GroupHeading isSubtle title={title} />}
        {variant === 'rows' ? (
          <GroupedRow isFirst={isFirst} isLast={isLast}>
            {content}
          </GroupedRow>
        ) : (
          content
        )}
      </Column>
    );
  }

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderCell}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // A new first item comes into view at the top, and moves nothing further down.
      maintainVisibleContentPosition={{ disabled: isAtTop }}
      onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y < TOP_THRESHOLD)}
      onEndReachedThreshold={1}
      onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
      ListHeaderComponent={<View>{header}</View>}
      ListEmptyComponent={
        query.data === undefined ? (
          <QueryFallback query={query} skeleton={skeleton} />
        ) : (
          <EmptyPlaceholder {...empty} />
        )
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      contentContainerStyle={{
        paddingHorizontal: sizes.screenMargin,
        paddingBottom: bottom + sizes.listClearance,
      }}
      {...listProps}
    />
  );
}

function NextPageStatus({ query }: { query: PagedQueryState }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  if (query.isFetching)
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={palette.muted}
        style={styles.spinner}
      />
    );
  const label = query.isFetchNextPageError ? t('common.retry') : t('common.more');
  return <ActionButton variant="text" label={label} onPress={query.fetchNextPage} />;
}

const styles = StyleSheet.create({
  gapBelow: { paddingBottom: spacing.md },
  spinner: { height: sizes.touchTarget },
});

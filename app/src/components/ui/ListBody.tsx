import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { YStack } from '@tamagui/stacks';
import type { Ref } from 'react';
import { ActivityIndicator } from 'react-native';

import { space, usePalette } from '@/theme';

import { useBottomClearance } from './useBottomClearance';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

interface Pagination {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface ListBodyProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  ref?: Ref<FlashListRef<Item>>;
  onRefresh?: RefreshHandler;
  /** An infinite query, whose next page loads at the end of the list. */
  pagination?: Pagination;
}

function RowGap() {
  return <YStack height={space.md} />;
}

/** The list content of a `Screen`. */
export function ListBody<Item>({ onRefresh, pagination, ...listProps }: ListBodyProps<Item>) {
  const palette = usePalette();
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh);

  function loadNextPage() {
    if (pagination?.hasNextPage && !pagination.isFetchingNextPage) pagination.fetchNextPage();
  }

  return (
    <FlashList
      ItemSeparatorComponent={RowGap}
      ListHeaderComponentStyle={{ paddingBottom: space.md }}
      ListFooterComponentStyle={{ paddingTop: space.md }}
      ListFooterComponent={
        pagination?.isFetchingNextPage ? <ActivityIndicator color={palette.accent} /> : null
      }
      onEndReached={loadNextPage}
      // With the default, a row inserted at the top would arrive out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom }}
      {...listProps}
    />
  );
}

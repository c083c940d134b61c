import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import type { ListContentProps } from './listContentProps';
import { KeyboardScrollView } from './ScrollContent';
import { useScrollProps } from './useScrollProps';

// A row inserted at the top must appear, instead of being anchored out of view.
const UNANCHORED = { disabled: true };

/** A screen's body for a long list. */
export function ListContent<Item>({
  ref,
  header,
  footer,
  emptyView,
  isGapless,
  hasInputs,
  onRefresh,
  hasFloatingButton,
  ...listProps
}: ListContentProps<Item>) {
  const scrollProps = useScrollProps({ onRefresh, hasFloatingButton });
  const listRef = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => ({
    scrollToIndex: (index) => void listRef.current?.scrollToIndex({ index, viewPosition: 0.3 }),
  }));
  return (
    <FlashList
      ref={listRef}
      maintainVisibleContentPosition={UNANCHORED}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyView}
      ItemSeparatorComponent={isGapless ? null : ItemGap}
      renderScrollComponent={hasInputs ? KeyboardScrollView : undefined}
      {...scrollProps}
      {...listProps}
    />
  );
}

function ItemGap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  gap: { height: space.md },
});

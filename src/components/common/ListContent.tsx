import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme/tokens';
import { type ScrollOptions, useScrollProps } from './useScrollProps';

// A row inserted at the top must appear, instead of being anchored out of view.
const UNANCHORED = { disabled: true };

type ListContentProps<Item> = Omit<FlashListProps<Item>, 'onRefresh'> &
  ScrollOptions & { ref?: Ref<FlashListRef<Item>> };

/** A screen's virtualized body. A list of inputs also needs `renderScrollComponent={KeyboardScrollView}`. */
export function ListContent<Item>({ onRefresh, hasFloatingButton, ...listProps }: ListContentProps<Item>) {
  const scrollProps = useScrollProps({ onRefresh, hasFloatingButton });
  return (
    <FlashList
      {...scrollProps}
      maintainVisibleContentPosition={UNANCHORED}
      ItemSeparatorComponent={ItemGap}
      CellRendererComponent={ListCell}
      {...listProps}
    />
  );
}

/** A layout event can arrive after the cell was recycled. The old handler would throw for an index that is gone. */
function ListCell({ onLayout, ...viewProps }: ViewProps) {
  const latestOnLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    latestOnLayoutRef.current = onLayout;
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => latestOnLayoutRef.current?.(event)} />;
}

function ItemGap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  gap: { height: space.md },
});

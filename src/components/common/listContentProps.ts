import type { ReactElement, Ref } from 'react';
import type { ScrollOptions } from './useScrollProps';

export interface ListHandle {
  scrollToIndex(index: number): void;
}

export interface ListContentProps<Item> extends ScrollOptions {
  ref?: Ref<ListHandle>;
  data: readonly Item[];
  renderItem: (info: { item: Item; index: number }) => ReactElement | null;
  keyExtractor?: (item: Item, index: number) => string;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  emptyView?: ReactElement | null;
  /** Rows touch, with no gap between them. */
  isGapless?: boolean;
  /** Keeps a focused input in a row above the keyboard. */
  hasInputs?: boolean;
  /** Lets the keyboard scroll a list that holds no control. */
  tabIndex?: 0;
  onEndReached?: () => void;
}

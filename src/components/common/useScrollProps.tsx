import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { usePalette } from '../../theme/themedStyles';
import { space } from '../../theme/tokens';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingAddButton';

export interface ScrollOptions {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  hasFloatingButton?: boolean;
}

/** The props that `ScrollContent` and `ListContent` share. */
export function useScrollProps({ onRefresh, hasFloatingButton }: ScrollOptions) {
  const palette = usePalette();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: 'handled' as const,
    refreshControl: onRefresh && (
      <RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} tintColor={palette.muted} />
    ),
    contentContainerStyle: {
      paddingHorizontal: space.xl,
      paddingTop: space.xs,
      paddingBottom: space.xl + bottomInset + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0),
    },
  };
}

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext, useEffect } from 'react';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createThemedStyles } from '../../theme/themedStyles';
import { space } from '../../theme/tokens';
import { KeyboardStickyView } from './keyboard';
import { SetActionBarHeightContext } from './ScreenLayout';

/** The screen's main actions, stacked in a column at the bottom. It moves up with the keyboard. */
export function ActionBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const setActionBarHeight = useContext(SetActionBarHeightContext);
  useEffect(() => () => setActionBarHeight?.(0), [setActionBarHeight]);
  return (
    <KeyboardStickyView
      offset={{ opened: tabBarHeight ?? bottomInset }}
      onLayout={(event) => setActionBarHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: bottomInset + space.md }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.line,
    backgroundColor: palette.page,
  },
}));

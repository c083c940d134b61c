import { createContext, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/themedStyles';
import { type ContentWidth, contentWidth } from '../../theme/tokens';
import { TitleBar, type TitleBarProps } from './TitleBar';

/** The height of the screen's `ActionBar`, by which scroll areas keep a focused input clear of it. */
export const ActionBarHeightContext = createContext(0);
export const SetActionBarHeightContext = createContext<((height: number) => void) | null>(null);

interface ScreenLayoutProps extends Partial<TitleBarProps> {
  width?: ContentWidth;
  children: ReactNode;
}

/** The root of every screen. Without a `title` it has no title bar. */
export function ScreenLayout({ title, width = 'readable', children, ...titleBarProps }: ScreenLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [actionBarHeight, setActionBarHeight] = useState(0);
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View role="main" style={[styles.content, { maxWidth: contentWidth[width] }]}>
        {title !== undefined && <TitleBar title={title} {...titleBarProps} />}
        <SetActionBarHeightContext value={setActionBarHeight}>
          <ActionBarHeightContext value={actionBarHeight}>{children}</ActionBarHeightContext>
        </SetActionBarHeightContext>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: palette.page },
  content: { flex: 1, width: '100%' },
}));

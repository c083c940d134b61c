import { type ComponentProps, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { KeyboardAwareScrollView } from './keyboard';
import { ActionBarHeightContext } from './ScreenLayout';
import { type ScrollOptions, useScrollProps } from './useScrollProps';

type KeyboardScrollViewProps = ComponentProps<typeof KeyboardAwareScrollView>;

/** Keeps the focused input above the keyboard and the `ActionBar`. */
export function KeyboardScrollView(props: KeyboardScrollViewProps) {
  const actionBarHeight = useContext(ActionBarHeightContext);
  return <KeyboardAwareScrollView bottomOffset={actionBarHeight + space.xxl} {...props} />;
}

/** A screen's scrolling body, with the page margins and a gap between children. */
export function ScrollContent({
  onRefresh,
  hasFloatingButton,
  contentContainerStyle,
  ...scrollViewProps
}: KeyboardScrollViewProps & ScrollOptions) {
  const scrollProps = useScrollProps({ onRefresh, hasFloatingButton });
  return (
    <KeyboardScrollView
      {...scrollProps}
      style={styles.scroll}
      contentContainerStyle={[styles.content, scrollProps.contentContainerStyle, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { flexGrow: 1, gap: space.md },
});

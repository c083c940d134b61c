import { View, type ViewProps } from 'react-native';

// A browser resizes the viewport for its keyboard and scrolls the focused input into view itself.
export { Fragment as KeyboardProvider } from 'react';
export { View as KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView } from 'react-native';

/** Ignores `onLayout`: only a phone's keyboard handling needs the measurement. */
export function KeyboardStickyView({ style, children }: ViewProps) {
  return <View style={style}>{children}</View>;
}

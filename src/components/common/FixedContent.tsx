import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { contentWidth, space } from '../../theme/tokens';
import { Column } from './Stack';

/** Controls that stay between the title bar and the scrolling body, with the page margins. */
export function FixedContent({ children }: { children: ReactNode }) {
  return <Column style={styles.content}>{children}</Column>;
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: contentWidth.readable,
    alignSelf: 'center',
    paddingHorizontal: space.xl,
    paddingBottom: space.sm,
  },
});

import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { SearchField } from '../common/SearchField';

/** A search field that stays above a scrolling list. */
export function SearchBar(props: ComponentProps<typeof SearchField>) {
  return (
    <View style={styles.bar}>
      <SearchField {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.xl, paddingBottom: space.sm },
});

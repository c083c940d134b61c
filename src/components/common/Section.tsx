import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { AppText } from './AppText';
import { Column } from './Stack';

export function SectionLabel({ title }: { title: string }) {
  return (
    <AppText variant="label" role="heading" style={styles.label}>
      {title}
    </AppText>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column>
      <SectionLabel title={title} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: space.sm },
});

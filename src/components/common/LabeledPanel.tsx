import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { AppText } from './AppText';
import { Panel } from './Panel';

/** A panel headed by a small uppercase label. */
export function LabeledPanel({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Panel style={styles.panel}>
      <AppText variant="label" role="heading">
        {label}
      </AppText>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm },
});

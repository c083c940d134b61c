import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, targetSize } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Divider, Panel } from './Panel';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the chevron of a pressable row; `null` shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => unknown;
}

export function ListRow({ title, subtitle, icon, trailing, isDestructive, onPress }: ListRowProps) {
  const color = isDestructive ? 'negative' : 'text';
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={color} />}
      <Column gap="none" fills>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing === undefined && onPress ? <Icon name="chevron-forward" size={18} color="muted" /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

/** A panel of rows with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Panel style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: targetSize.main,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  group: { gap: 0, paddingVertical: 0 },
});

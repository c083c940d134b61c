import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, targetSize } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton, type IconButtonProps } from './IconButton';

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** A tab's first screen: a large title and no back button. */
  isTabRoot?: boolean;
  actions?: IconButtonProps[];
  /** Replaces the default `navigation.goBack`. */
  onBack?: () => unknown;
}

export function TitleBar({ title, subtitle, isTabRoot, actions = [], onBack }: TitleBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actionButtons = actions.map((action) => <IconButton key={action.label} {...action} />);

  if (isTabRoot) {
    return (
      <View style={styles.bar}>
        <AppText variant="title" role="heading" style={styles.largeTitle}>
          {title}
        </AppText>
        {actionButtons}
      </View>
    );
  }

  const sideWidth = { width: Math.max(actions.length, 1) * targetSize.minimum };
  return (
    <View style={styles.bar}>
      <View style={sideWidth}>
        <IconButton icon="chevron-back" label={t('actions.back')} onPress={onBack ?? navigation.goBack} />
      </View>
      <View style={styles.titles}>
        <AppText variant="heading" role="heading" numberOfLines={2} style={styles.centered}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="muted" numberOfLines={1} style={styles.centered}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={[styles.actions, sideWidth]}>{actionButtons}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 64, flexDirection: 'row', alignItems: 'center', padding: space.sm },
  largeTitle: { flex: 1, paddingLeft: space.md },
  titles: { flex: 1 },
  centered: { textAlign: 'center' },
  actions: { flexDirection: 'row' },
});

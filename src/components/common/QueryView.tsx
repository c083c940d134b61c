import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LiveQuery } from '../../hooks/useLiveQuery';
import { createThemedStyles } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';
import { MessageView } from './MessageView';
import { PillButton } from './PillButton';

interface QueryViewProps<Data> {
  query: LiveQuery<Data>;
  children: (data: NonNullable<Data>) => ReactNode;
}

/** Renders a query's loading and error states, "no longer here" for a `null` result, or `children`. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  if (query.status === 'loading') return <LoadingPlaceholder />;
  if (query.status === 'error') {
    return (
      <MessageView icon="alert-circle-outline" title={t('loadFailed.title')} message={t('loadFailed.message')}>
        <PillButton label={t('actions.retry')} onPress={query.retry} />
      </MessageView>
    );
  }
  return query.data === null || query.data === undefined ? <NotFoundView /> : children(query.data);
}

export function NotFoundView() {
  const { t } = useTranslation();
  return <MessageView icon="help-outline" title={t('notFound.title')} message={t('notFound.message')} />;
}

export function LoadingPlaceholder() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={t('loading')} style={styles.placeholder}>
      <View style={styles.block} />
      <View style={styles.block} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  placeholder: { flexGrow: 1, gap: space.md, paddingHorizontal: space.xl, paddingTop: space.xs },
  block: { height: 88, borderRadius: radius.card, backgroundColor: palette.well, opacity: 0.6 },
}));

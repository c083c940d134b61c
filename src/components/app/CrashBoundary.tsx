import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { MessageView } from '../common/MessageView';
import { PillButton } from '../common/PillButton';
import { ScreenLayout } from '../common/ScreenLayout';

export function CrashBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={CrashFallback}>{children}</ErrorBoundary>;
}

function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  return (
    <ScreenLayout>
      <MessageView icon="construct-outline" title={t('crash.title')} message={t('crash.message')}>
        <PillButton label={t('actions.retry')} onPress={resetErrorBoundary} />
        {navigation?.canGoBack() && (
          <PillButton variant="outline" label={t('crash.goBack')} onPress={navigation.goBack} />
        )}
      </MessageView>
    </ScreenLayout>
  );
}

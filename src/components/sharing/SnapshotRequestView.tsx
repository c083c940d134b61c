import type { ShareSnapshot } from '@crossweight/core/records/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { SnapshotRequest } from '../../hooks/useSharedSnapshot';
import type { ShareFailure } from '../../services/shares';
import type { IconName } from '../common/Icon';
import { MessageView } from '../common/MessageView';
import { PillButton } from '../common/PillButton';
import { LoadingPlaceholder } from '../common/QueryView';

const FAILURE_ICONS: Record<ShareFailure, IconName> = {
  notFound: 'unlink-outline',
  offline: 'cloud-offline-outline',
  rateLimited: 'time-outline',
  error: 'alert-circle-outline',
};

interface SnapshotRequestViewProps {
  request: SnapshotRequest;
  children: (snapshot: ShareSnapshot) => ReactNode;
}

/** Renders the request's loading and failure states, or `children`. */
export function SnapshotRequestView({ request, children }: SnapshotRequestViewProps) {
  const { t } = useTranslation(['sharing', 'common']);
  const navigation = useAppNavigation();
  if (request.status === 'loading') return <LoadingPlaceholder />;
  if (request.status === 'ready') return children(request.snapshot);

  const { failure, retry } = request;
  return (
    <MessageView
      icon={FAILURE_ICONS[failure]}
      title={t(`viewer.failure.${failure}.title`)}
      message={t(`viewer.failure.${failure}.message`)}
    >
      {failure === 'notFound' ? (
        <PillButton label={t('viewer.enterAnother')} onPress={() => navigation.popTo('EnterShareCode')} />
      ) : (
        <PillButton label={t('common:actions.retry')} onPress={retry} />
      )}
    </MessageView>
  );
}

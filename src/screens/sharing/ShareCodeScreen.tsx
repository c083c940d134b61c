import { formatShareCode } from '@crossweight/core/shares/shareCode';
import { buildShareLink } from '@crossweight/core/shares/shareLink';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/common/ActionBar';
import { Notice } from '../../components/common/Notice';
import { PillButton } from '../../components/common/PillButton';
import { LoadingPlaceholder } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SectionLabel } from '../../components/common/Section';
import { Row } from '../../components/common/Stack';
import { ShareCodePanel } from '../../components/sharing/ShareCodePanel';
import { SnapshotContents } from '../../components/sharing/SnapshotContents';
import { findShare } from '../../db/shares/shareQueries';
import { hasShareSheet, openShareSheet } from '../../device/shareSheet';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServices } from '../../hooks/useServices';
import { useShareActions } from '../../hooks/useShareActions';
import type { ScreenProps } from '../../navigation/types';

/** The sharer's view of one share. The code is shown even if the pull that brings its record has failed. */
export function ShareCodeScreen({ route, navigation }: ScreenProps<'ShareCode'>) {
  const { t } = useTranslation(['sharing', 'common']);
  const { code } = route.params;
  const link = buildShareLink(useServices().serverUrl, code);
  const { revokeShare, isPending } = useShareActions();
  const { status, data: share } = useLiveQuery(['shares'], findShare, code);

  if (status === 'loading') {
    return (
      <ScreenLayout title={t('code.title')}>
        <LoadingPlaceholder />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout title={t('code.title')} subtitle={share?.snapshot?.name}>
      <ScrollContent>
        {share?.revoked ? (
          <Notice icon="unlink-outline" message={t('code.revoked')} />
        ) : (
          <ShareCodePanel code={code} link={link} />
        )}
        {share?.snapshot && (
          <>
            <SectionLabel title={t('code.contents')} />
            <SnapshotContents {...share.snapshot} />
          </>
        )}
      </ScrollContent>
      {!share?.revoked && (
        <ActionBar>
          <Row>
            <PillButton
              variant="outline"
              label={t('revoke.action')}
              isLoading={isPending}
              onPress={() => revokeShare(code)}
            />
            {hasShareSheet() ? (
              <PillButton
                fillsRow
                icon="share-outline"
                label={t('code.send')}
                onPress={() => openShareSheet(t('code.message', { link, code: formatShareCode(code) }))}
              />
            ) : (
              <PillButton fillsRow label={t('common:actions.done')} onPress={navigation.goBack} />
            )}
          </Row>
        </ActionBar>
      )}
    </ScreenLayout>
  );
}

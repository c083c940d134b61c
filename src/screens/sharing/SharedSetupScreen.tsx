import { normalizeShareCode } from '@crossweight/core/shares/shareCode';
import { getClassName } from '@crossweight/core/templates/catalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/common/ActionBar';
import { PillButton } from '../../components/common/PillButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Row } from '../../components/common/Stack';
import { CopyToGarageSheet } from '../../components/sharing/CopyToGarageSheet';
import { OpenInAppNotice } from '../../components/sharing/OpenInAppNotice';
import { SnapshotContents } from '../../components/sharing/SnapshotContents';
import { SnapshotRequestView } from '../../components/sharing/SnapshotRequestView';
import type { SnapshotCopy } from '../../db/shares/copySnapshot';
import { useSharedSnapshot } from '../../hooks/useSharedSnapshot';
import { joinDetails } from '../../i18n/joinDetails';
import type { ScreenProps } from '../../navigation/types';
import { showSnackbar } from '../../stores/snackbarStore';

export function SharedSetupScreen({ route, navigation }: ScreenProps<'SharedSetup'>) {
  const { t } = useTranslation('sharing');
  const code = normalizeShareCode(route.params.code);
  const request = useSharedSnapshot(code);
  const [isCopying, setIsCopying] = useState(false);
  const name = request.snapshot?.name || t('snapshot.unnamed');

  function showCopy({ vehicleId, vehicleName }: SnapshotCopy) {
    setIsCopying(false);
    showSnackbar(t('copy.done', { vehicleName }));
    navigation.replace('VehicleDetail', { vehicleId });
  }

  return (
    <ScreenLayout
      title={name}
      subtitle={request.snapshot && joinDetails(getClassName(request.snapshot.templateId), t('viewer.readOnly'))}
    >
      <SnapshotRequestView request={request}>
        {(snapshot) => (
          <>
            <ScrollContent tabIndex={0}>
              <OpenInAppNotice code={code} />
              <SnapshotContents {...snapshot} />
            </ScrollContent>
            <ActionBar>
              <Row>
                <PillButton
                  variant="outline"
                  fillsRow
                  label={t('viewer.compare')}
                  onPress={() => navigation.navigate('CompareShared', { code })}
                />
                <PillButton fillsRow label={t('copy.title')} onPress={() => setIsCopying(true)} />
              </Row>
            </ActionBar>
            {isCopying && (
              <CopyToGarageSheet
                snapshot={{ ...snapshot, name }}
                onCopied={showCopy}
                onClose={() => setIsCopying(false)}
              />
            )}
          </>
        )}
      </SnapshotRequestView>
    </ScreenLayout>
  );
}

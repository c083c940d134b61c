import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { buildComparisonSide } from '../../components/compare/comparisonSide';
import { ComparisonView } from '../../components/compare/ComparisonView';
import { SnapshotRequestView } from '../../components/sharing/SnapshotRequestView';
import { SetupPicker } from '../../components/sheet/SetupPicker';
import { loadSetupContext, SETUP_CONTEXT_TABLES } from '../../db/insights/setupContext';
import { keepPreviousData } from '../../hooks/keepPreviousData';
import { useToday } from '../../hooks/useCurrentTime';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSharedSnapshot } from '../../hooks/useSharedSnapshot';
import type { ScreenProps } from '../../navigation/types';

/** The user's own setup is on the left, so each delta is the change that would reach the shared one. */
export function CompareSharedScreen({ route, navigation }: ScreenProps<'CompareShared'>) {
  const { t } = useTranslation(['sharing', 'insights']);
  const { code, setupId } = route.params;
  const today = useToday();
  const request = useSharedSnapshot(code);
  const { data: ownSetup = null } = keepPreviousData(useLiveQuery(SETUP_CONTEXT_TABLES, loadSetupContext, setupId));
  const [isPicking, setIsPicking] = useState(setupId === undefined);

  return (
    <ScreenLayout title={t('insights:compare.title')} subtitle={ownSetup?.vehicle.name}>
      <SnapshotRequestView request={request}>
        {({ name, templateId, values }) => (
          <>
            <ComparisonView
              left={ownSetup && buildComparisonSide(ownSetup, null, today)}
              right={{
                name: name || t('snapshot.unnamed'),
                details: t('viewer.sharedSide'),
                templateId,
                values,
                run: null,
              }}
              onPickLeft={() => setIsPicking(true)}
            />
            {isPicking && (
              <SetupPicker
                title={t('viewer.compare')}
                templateId={templateId}
                onSelect={(setup) => {
                  navigation.setParams({ setupId: setup.id });
                  setIsPicking(false);
                }}
                onClose={() => setIsPicking(false)}
              />
            )}
          </>
        )}
      </SnapshotRequestView>
    </ScreenLayout>
  );
}

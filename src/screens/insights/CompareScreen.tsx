import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { buildComparisonSide } from '../../components/compare/comparisonSide';
import { ComparisonView } from '../../components/compare/ComparisonView';
import { SetupPicker } from '../../components/sheet/SetupPicker';
import { loadSetupPair, SETUP_CONTEXT_TABLES } from '../../db/insights/setupContext';
import { keepPreviousData } from '../../hooks/keepPreviousData';
import { useToday } from '../../hooks/useCurrentTime';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { joinDetails } from '../../i18n/joinDetails';
import type { ScreenProps } from '../../navigation/types';

export function CompareScreen({ route, navigation }: ScreenProps<'Compare'>) {
  const { t } = useTranslation('insights');
  const { leftSetupId, rightSetupId } = route.params ?? {};
  const today = useToday();
  const query = keepPreviousData(useLiveQuery(SETUP_CONTEXT_TABLES, loadSetupPair, leftSetupId, rightSetupId));
  const [pickedParam, setPickedParam] = useState<'leftSetupId' | 'rightSetupId' | null>(null);

  function swapSides() {
    navigation.setParams({ leftSetupId: rightSetupId, rightSetupId: leftSetupId });
  }

  return (
    <ScreenLayout
      title={t('compare.title')}
      subtitle={joinDetails(...new Set([query.data?.left?.vehicle.name, query.data?.right?.vehicle.name]))}
      actions={[{ icon: 'swap-horizontal', label: t('compare.swap'), onPress: swapSides }]}
    >
      <QueryView query={query}>
        {({ left, right, templateId }) => (
          <>
            <ComparisonView
              left={left && buildComparisonSide(left, right, today)}
              right={right && buildComparisonSide(right, left, today)}
              onPickLeft={() => setPickedParam('leftSetupId')}
              onPickRight={() => setPickedParam('rightSetupId')}
            />
            {pickedParam && (
              <SetupPicker
                title={t('compare.pick')}
                templateId={templateId}
                excludedSetupId={pickedParam === 'leftSetupId' ? rightSetupId : leftSetupId}
                onSelect={(setup) => {
                  navigation.setParams({ [pickedParam]: setup.id });
                  setPickedParam(null);
                }}
                onClose={() => setPickedParam(null)}
              />
            )}
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}

import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { PartUsageForm } from '../../components/parts/PartUsageForm';
import { getRecord } from '../../db/records';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { ScreenProps } from '../../navigation/types';

export function PartUsageScreen({ route, navigation }: ScreenProps<'PartUsage'>) {
  const { t } = useTranslation('parts');
  const query = useLiveQuery(['parts'], getRecord<'part'>, 'part', route.params.partId);

  return (
    <ScreenLayout title={t('usageForm.title')} subtitle={query.data?.name}>
      <QueryView query={query}>{(part) => <PartUsageForm part={part} onSaved={() => navigation.goBack()} />}</QueryView>
    </ScreenLayout>
  );
}

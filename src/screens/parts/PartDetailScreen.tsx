import { listPartActions } from '@crossweight/core/parts/partChanges';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionBar } from '../../components/common/ActionBar';
import { PillButton } from '../../components/common/PillButton';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Row } from '../../components/common/Stack';
import { MaintenanceAction } from '../../components/parts/MaintenanceAction';
import { PartFacts } from '../../components/parts/PartFacts';
import { PartHistorySection } from '../../components/parts/PartHistorySection';
import { PartLifePanel } from '../../components/parts/PartLifePanel';
import { PartUsageSection } from '../../components/parts/PartUsageSection';
import { loadPartDetail, PART_DETAIL_TABLES } from '../../db/parts/partDetail';
import { keepPreviousData } from '../../hooks/keepPreviousData';
import { useToday } from '../../hooks/useCurrentTime';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { askConfirmation, showActionMenu } from '../../stores/dialogStore';
import { space } from '../../theme/tokens';

const HISTORY_PAGE_SIZE = 4;

export function PartDetailScreen({ route, navigation }: ScreenProps<'PartDetail'>) {
  const { partId } = route.params;
  const { t } = useTranslation(['parts', 'common']);
  const today = useToday();
  const runWrite = useWrite();
  const [historyLimit, setHistoryLimit] = useState(HISTORY_PAGE_SIZE);
  const query = keepPreviousData(useLiveQuery(PART_DETAIL_TABLES, loadPartDetail, partId, today, historyLimit));
  const title = query.data?.part.name ?? t('part');

  async function confirmDelete() {
    const isConfirmed = await askConfirmation({
      title: t('detail.deleteTitle', { name: title }),
      message: t('detail.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
    });
    if (isConfirmed)
      await runWrite(
        (transaction) => transaction.deleteRecord('part', partId),
        () => navigation.goBack(),
      );
  }

  function openMenu() {
    showActionMenu(title, [
      { icon: 'create-outline', label: t('detail.edit'), onPress: () => navigation.navigate('PartForm', { partId }) },
      { icon: 'trash-outline', label: t('detail.delete'), isDestructive: true, onPress: confirmDelete },
    ]);
  }

  return (
    <ScreenLayout
      title={title}
      subtitle={query.data ? (query.data.vehicle?.name ?? t('spare')) : undefined}
      actions={query.data ? [{ icon: 'ellipsis-horizontal', label: t('common:actions.more'), onPress: openMenu }] : []}
    >
      <QueryView query={query}>
        {(detail) => (
          <>
            <ScrollContent>
              <PartLifePanel detail={detail} today={today} />
              <MaintenanceAction detail={detail} today={today} />
              <PartUsageSection detail={detail} today={today} />
              <PartFacts detail={detail} today={today} />
              <PartHistorySection
                detail={detail}
                today={today}
                onShowEarlier={() => setHistoryLimit(historyLimit * 2)}
              />
            </ScrollContent>
            <ActionBar>
              <Row wraps>
                {listPartActions(detail.part, detail.vehicle !== null).map((action) => (
                  <PillButton
                    key={action}
                    variant={action === 'install' ? 'primary' : 'outline'}
                    label={t(`action.labels.${action}`)}
                    onPress={() => navigation.navigate('PartAction', { partId, action })}
                    style={styles.action}
                  />
                ))}
              </Row>
            </ActionBar>
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: space.md },
});

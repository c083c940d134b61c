import { formatDate, formatDateRange } from '@crossweight/core/dates/calendarDates';
import { deleteHistoryEntry, type HistoryEntry } from '@crossweight/core/parts/history';
import { listRelevantMeasures } from '@crossweight/core/parts/life';
import { useTranslation } from 'react-i18next';
import type { PartDetail } from '../../db/parts/partDetail';
import { changePart } from '../../db/parts/partWrites';
import { useWrite } from '../../hooks/useWrite';
import { joinDetails } from '../../i18n/joinDetails';
import { askConfirmation } from '../../stores/dialogStore';
import { IconButton } from '../common/IconButton';
import { ListRow, RowGroup } from '../common/ListRow';
import { PillButton } from '../common/PillButton';
import { Section } from '../common/Section';
import { describeUsage } from './partText';

interface PartHistorySectionProps {
  detail: PartDetail;
  today: string;
  onShowEarlier: () => void;
}

export function PartHistorySection({
  detail: { part, vehicles, history, hasMoreHistory },
  today,
  onShowEarlier,
}: PartHistorySectionProps) {
  const { t } = useTranslation(['parts', 'common']);
  const runWrite = useWrite();
  if (history.length === 0) return null;

  function describeEntry(entry: HistoryEntry): { title: string; dates: string; note?: string } {
    const dates = formatDate(entry.date, today);
    if (entry.kind === 'rebuild') return { title: t('history.rebuilt'), dates, note: entry.rebuild.note };
    if (entry.kind === 'addedUsage') {
      const { deletedVehicle, note } = entry.addedUsage;
      return {
        title: deletedVehicle ? t('history.carriedOver', { vehicle: deletedVehicle.name }) : t('history.addedByHand'),
        dates,
        note,
      };
    }
    const { vehicleId, start } = entry.install;
    const vehicle = [...vehicles, ...part.addedUsage.map(({ deletedVehicle }) => deletedVehicle)].find(
      (candidate) => candidate?.id === vehicleId,
    );
    return {
      title: t('history.ranOn', { vehicle: vehicle?.name ?? t('history.deletedVehicle') }),
      dates: start ? formatDateRange(start.date, entry.date, today) : t('history.until', { date: dates }),
    };
  }

  async function confirmDelete(entry: HistoryEntry) {
    const isConfirmed = await askConfirmation({
      title: t('history.deleteTitle'),
      message: t(`history.deleteMessage.${entry.kind}`),
      confirmLabel: t('common:actions.delete'),
    });
    if (isConfirmed)
      await runWrite((transaction) =>
        changePart(transaction, part.id, (storedPart) => deleteHistoryEntry(storedPart, entry)),
      );
  }

  return (
    <Section title={t('history.title')}>
      <RowGroup>
        {history.map(({ entry, usage }) => {
          const { title, dates, note } = describeEntry(entry);
          const summary = joinDetails(dates, usage && describeUsage(usage, listRelevantMeasures(part)));
          return (
            <ListRow
              key={`${entry.kind}:${entry.index}`}
              title={title}
              subtitle={note ? `${summary}\n${note}` : summary}
              trailing={
                <IconButton
                  icon="close-outline"
                  color="muted"
                  label={t('history.delete', { title })}
                  onPress={() => confirmDelete(entry)}
                />
              }
            />
          );
        })}
      </RowGroup>
      {hasMoreHistory && <PillButton variant="link" label={t('history.showEarlier')} onPress={onShowEarlier} />}
    </Section>
  );
}

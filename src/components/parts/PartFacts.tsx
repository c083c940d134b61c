import { formatDate } from '@crossweight/core/dates/calendarDates';
import { useTranslation } from 'react-i18next';
import type { PartDetail } from '../../db/parts/partDetail';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';
import { Section } from '../common/Section';
import { Column } from '../common/Stack';

export function PartFacts({ detail: { part, vehicle }, today }: { detail: PartDetail; today: string }) {
  const { t } = useTranslation('parts');
  const facts = [
    { label: t('form.installDate'), value: vehicle && part.installDate && formatDate(part.installDate, today) },
    { label: t('form.category'), value: part.category },
    { label: t('form.partNumber'), value: part.partNumber },
    { label: t('form.vendorNote'), value: part.vendorNote },
  ].filter(({ value }) => value);
  if (facts.length === 0) return null;

  return (
    <Section title={t('detail.details')}>
      <Panel>
        {facts.map(({ label, value }) => (
          <Column key={label} gap="none">
            <AppText variant="label">{label}</AppText>
            <AppText selectable>{value}</AppText>
          </Column>
        ))}
      </Panel>
    </Section>
  );
}

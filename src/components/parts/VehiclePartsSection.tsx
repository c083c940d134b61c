import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listVehicleParts, PART_TABLES } from '../../db/parts/partSummaries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useCurrentTime';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { QueryView } from '../common/QueryView';
import { Section } from '../common/Section';
import { Row } from '../common/Stack';
import { PartCard } from './PartCard';

const MAX_VISIBLE_PARTS = 5;

export function VehiclePartsSection({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation('parts');
  const navigation = useAppNavigation();
  const today = useToday();
  const query = useLiveQuery(PART_TABLES, listVehicleParts, vehicleId, today);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Section title={t('title')}>
      <QueryView query={query}>
        {(summaries) => (
          <>
            {summaries.length === 0 && <AppText color="muted">{t('list.emptyMessage')}</AppText>}
            {(isExpanded ? summaries : summaries.slice(0, MAX_VISIBLE_PARTS)).map((summary) => (
              <PartCard key={summary.part.id} summary={summary} today={today} />
            ))}
            {!isExpanded && summaries.length > MAX_VISIBLE_PARTS && (
              <PillButton
                variant="link"
                label={t('list.showMore', { count: summaries.length - MAX_VISIBLE_PARTS })}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </>
        )}
      </QueryView>
      <Row>
        <PillButton
          variant="outline"
          isCompact
          fillsRow
          icon="add"
          label={t('addPart')}
          onPress={() => navigation.navigate('PartForm', { vehicleId })}
        />
        <PillButton variant="link" label={t('allParts')} onPress={() => navigation.navigate('Parts')} />
      </Row>
    </Section>
  );
}

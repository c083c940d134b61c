import { useTranslation } from 'react-i18next';
import { listPartWarnings, PART_TABLES } from '../../db/parts/partSummaries';
import { useToday } from '../../hooks/useCurrentTime';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { Row } from '../common/Stack';
import { Tag } from '../common/Tag';
import { LIFE_APPEARANCE } from './lifeAppearance';
import { describeWarning } from './partText';

/** The most worn part of a vehicle, for a row that is itself a button. */
export function PartWarningBadge({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation('parts');
  const [warning, ...otherWarnings] = useLiveQuery(PART_TABLES, listPartWarnings, vehicleId, useToday()).data ?? [];
  if (!warning) return null;
  const { tone, icon } = LIFE_APPEARANCE[warning.gauge.status];
  return (
    <Row wraps>
      <Tag label={describeWarning(warning)} tone={tone} icon={icon} />
      {otherWarnings.length > 0 && <Tag label={t('warning.more', { count: otherWarnings.length })} />}
    </Row>
  );
}

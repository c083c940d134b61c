import { useTranslation } from 'react-i18next';
import type { PartWarning } from '../../db/parts/partSummaries';
import { Row } from '../common/Stack';
import { Tag } from '../common/Tag';
import { LIFE_APPEARANCE } from './lifeAppearance';
import { describeWarning } from './partText';

/** The most worn part of a vehicle, for a row that is itself a button. */
export function PartWarningBadge({ warnings }: { warnings: PartWarning[] }) {
  const { t } = useTranslation('parts');
  const [warning, ...otherWarnings] = warnings;
  if (!warning) return null;
  const { tone, icon } = LIFE_APPEARANCE[warning.gauge.status];
  return (
    <Row wraps>
      <Tag label={describeWarning(warning)} tone={tone} icon={icon} />
      {otherWarnings.length > 0 && <Tag label={t('warning.more', { count: otherWarnings.length })} />}
    </Row>
  );
}

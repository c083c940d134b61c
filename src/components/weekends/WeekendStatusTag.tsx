import type { WeekendStatus } from '@crossweight/core/records/weekend';
import { useTranslation } from 'react-i18next';
import { Tag } from '../common/Tag';

const STATUS_TONES = { planned: 'neutral', active: 'accent', completed: 'positive' } as const;

export function WeekendStatusTag({ status }: { status: WeekendStatus }) {
  const { t } = useTranslation('weekends');
  return <Tag label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}

import type { LifeStatus } from '@crossweight/core/parts/life';
import { useTranslation } from 'react-i18next';
import { Tag } from '../common/Tag';
import { LIFE_APPEARANCE } from './lifeAppearance';

export function LifeStatusTag({ status }: { status: LifeStatus }) {
  const { t } = useTranslation('parts');
  const { tone, icon } = LIFE_APPEARANCE[status];
  return <Tag label={t(`life.status.${status}`)} tone={tone} icon={icon} />;
}

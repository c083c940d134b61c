import { formatLapGap } from '@crossweight/core/laps/formatLapTime';
import type { SessionGap } from '@crossweight/core/laps/sessionGap';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/joinDetails';
import { Tag } from '../common/Tag';

const VERDICT_TONES = { faster: 'positive', slower: 'negative', equal: 'neutral', trackChanged: 'neutral' } as const;

/** Shows the bare gap, or with `referenceName` also what it is measured against. */
export function GapBadge({ gap, referenceName }: { gap: SessionGap; referenceName?: string }) {
  const { t } = useTranslation('timing');
  const gapText = formatLapGap(gap.gapMs);
  const label = referenceName
    ? joinDetails(
        t('overview.gapTo', { gap: gapText, session: referenceName }),
        gap.verdict === 'trackChanged' && t('overview.trackChanged'),
      )
    : gapText;
  return <Tag label={label} tone={VERDICT_TONES[gap.verdict]} />;
}

import type { SeriesScope } from '../../db/schedule/scheduleWrites';
import { i18n } from '../../i18n/i18n';
import { askChoice } from '../../stores/dialogStore';

const t = i18n.getFixedT(null, 'schedule');

interface SeriesQuestion {
  title: string;
  message?: string;
  followingCount: number;
  isDestructive?: boolean;
}

/** Resolves to `null` when cancelled. */
export function askSeriesScope({
  followingCount,
  isDestructive,
  ...text
}: SeriesQuestion): Promise<SeriesScope | null> {
  return askChoice<SeriesScope>({
    ...text,
    options: [
      { value: 'single', label: t('series.single'), variant: isDestructive ? 'destructive' : 'primary' },
      {
        value: 'following',
        label: t('series.withFollowing', { count: followingCount }),
        variant: isDestructive ? 'destructive' : 'outline',
      },
    ],
  });
}

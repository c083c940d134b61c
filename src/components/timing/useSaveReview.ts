import { combineLaps, suggestCombineMode, type CombineMode } from '@crossweight/core/laps/combineLaps';
import { MAX_LAPS_PER_SESSION, type Lap } from '@crossweight/core/records/lapSet';
import { useTranslation } from 'react-i18next';
import { saveSessionLaps } from '../../db/timing/sessionLaps';
import { finishReview, type UploadReview } from '../../db/timing/uploadReview';
import { useWrite } from '../../hooks/useWrite';
import { askChoice } from '../../stores/dialogStore';
import { useReturnToTiming } from './useReturnToTiming';

/** Returns the function that saves reviewed laps, after asking how to combine them with any that the session has. */
export function useSaveReview({ upload, session, laps: storedLaps }: UploadReview) {
  const { t } = useTranslation('timing');
  const runWrite = useWrite();
  const returnToTiming = useReturnToTiming(session.id);

  function askCombineMode(laps: Lap[]): Promise<CombineMode | null> {
    const isOverlapping = suggestCombineMode(storedLaps, laps) === 'merge';
    const modes: CombineMode[] = isOverlapping ? ['merge', 'append', 'replace'] : ['append', 'replace'];
    const options = modes
      .map((value) => ({ value, count: combineLaps(storedLaps, laps, value).length }))
      .filter(({ count }) => count <= MAX_LAPS_PER_SESSION)
      .map(({ value, count }, index) => ({
        value,
        label: t(`combine.${value}`, { laps: t('lapCount', { count }) }),
        variant: index === 0 ? ('primary' as const) : ('outline' as const),
      }));
    return askChoice({
      title: t('combine.title', { count: storedLaps.length }),
      message: t(isOverlapping ? 'combine.overlapMessage' : 'combine.message'),
      options,
    });
  }

  return async function saveReview(laps: Lap[]) {
    const mode = storedLaps.length === 0 ? 'replace' : await askCombineMode(laps);
    if (!mode) return;
    await runWrite(
      async (transaction) => {
        await saveSessionLaps(transaction, session.id, laps, mode);
        await finishReview(transaction, upload.id);
      },
      () => returnToTiming(t('editor.saved', { count: laps.length })),
    );
  };
}

import type { Standing } from '@crossweight/core/timing/reading';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { finishReview, type UploadReview } from '../../db/timing/uploadReview';
import { Notice } from '../common/Notice';
import { SessionResultForm } from './SessionResultForm';
import { useReturnToTiming } from './useReturnToTiming';

interface StandingReviewProps {
  review: UploadReview;
  standing: Standing;
  draftKey: string;
  header: ReactNode;
}

/** Offers one row of a results board. What the board does not show keeps the session's value. */
export function StandingReview({ review: { session, upload, laps }, standing, draftKey, header }: StandingReviewProps) {
  const { t } = useTranslation('timing');
  const returnToTiming = useReturnToTiming(session.id);
  return (
    <SessionResultForm
      key={draftKey}
      draftKey={draftKey}
      hasLaps={laps.length > 0}
      result={{
        bestLapMs: standing.bestLapMs ?? session.bestLapMs,
        lapsRun: standing.lapsRun ?? session.lapsRun,
        finishPosition: standing.position ?? session.finishPosition,
      }}
      header={
        <>
          {header}
          <Notice message={t('review.boardNotice')} />
          {standing.doubt && <Notice tone="warning" message={t('review.boardDoubt')} />}
        </>
      }
      onSave={async (transaction, result) => {
        await transaction.patchRecord('session', session.id, result);
        await finishReview(transaction, upload.id);
      }}
      onSaved={() => returnToTiming(t('result.saved'))}
    />
  );
}

import { countMissingLaps, createRunDrafts } from '@crossweight/core/laps/lapDrafts';
import { findCompetitorIndex } from '@crossweight/core/timing/competitors';
import type { TimingReading } from '@crossweight/core/timing/reading';
import { useTranslation } from 'react-i18next';
import { getReviewDraftKey, type ReviewDraft, type UploadReview } from '../../db/timing/uploadReview';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDraftState } from '../../hooks/useDraftState';
import { AppText } from '../common/AppText';
import { ListRow, RowGroup } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { LapDraftList } from './LapDraftList';
import { ReviewOptionList } from './ReviewOptionList';
import { describeRun, describeStanding, describeTimeColumn } from './reviewOptions';
import { StandingReview } from './StandingReview';
import { useSaveReview } from './useSaveReview';

/** Leaves a choice open unless it has one option, or the vehicle's number settles it. */
function createReviewDraft({ runs, standings, timeColumns }: TimingReading, carNumber: string | null): ReviewDraft {
  const labels = [...runs, ...standings].map((competitor) => competitor.label);
  const competitorIndex = labels.length === 1 ? 0 : findCompetitorIndex(labels, carNumber);
  return {
    columnIndex: timeColumns.length > 1 ? null : 0,
    competitorIndex: competitorIndex < 0 ? null : competitorIndex,
    editedRows: {},
  };
}

/** The preview: the time column and the competitor where they are open, then the editable laps or result. */
export function ReadingReview({ review, reading }: { review: UploadReview; reading: TimingReading }) {
  const { t } = useTranslation('timing');
  const navigation = useAppNavigation();
  const saveReview = useSaveReview(review);
  const { id: uploadId, sessionId, kind } = review.upload;
  const draftKey = getReviewDraftKey(uploadId);
  const [storedDraft, setDraft] = useDraftState(draftKey, review.draft);
  const draft = storedDraft ?? createReviewDraft(reading, review.carNumber);
  const updateDraft = (patch: Partial<ReviewDraft>) => setDraft({ ...draft, ...patch });

  const columns = reading.timeColumns.map(describeTimeColumn);
  if (draft.columnIndex === null) {
    return (
      <ReviewOptionList
        key="column"
        question={t('review.columnQuestion')}
        hint={t('review.columnHint')}
        options={columns}
        onSelect={(columnIndex) => updateDraft({ columnIndex })}
      />
    );
  }

  const runs = reading.timeColumns[draft.columnIndex]?.runs ?? reading.runs;
  const competitorIndex = draft.competitorIndex ?? -1;
  const run = runs[competitorIndex];
  const standing = reading.standings[competitorIndex];
  const competitor = run ? describeRun(run, competitorIndex) : standing && describeStanding(standing, competitorIndex);
  if (!competitor) {
    return (
      <ReviewOptionList
        question={t('review.competitorQuestion')}
        hint={t(review.carNumber ? 'review.competitorHint' : 'review.competitorHintWithoutNumber')}
        options={[...runs.map(describeRun), ...reading.standings.map(describeStanding)]}
        onSelect={(index) => updateDraft({ competitorIndex: index })}
      />
    );
  }

  const column = columns.length > 1 ? columns[draft.columnIndex] : undefined;
  const hasCompetitorChoice = runs.length + reading.standings.length > 1;
  const changeLabel = (
    <AppText variant="captionStrong" color="accentText">
      {t('review.change')}
    </AppText>
  );
  const header = (
    <>
      {reading.isPoorPhoto && (
        <Notice
          tone="negative"
          message={t('review.poorPhoto')}
          action={{ label: t('review.retake'), onPress: () => navigation.popTo('TimingUpload', { sessionId }) }}
        />
      )}
      {(hasCompetitorChoice || column) && (
        <RowGroup>
          {hasCompetitorChoice && (
            <ListRow
              {...competitor}
              icon="person-outline"
              trailing={changeLabel}
              onPress={() => updateDraft({ competitorIndex: null })}
            />
          )}
          {column && (
            <ListRow
              title={column.title}
              subtitle={t('review.timeColumn')}
              icon="stopwatch-outline"
              trailing={changeLabel}
              onPress={() => updateDraft({ columnIndex: null })}
            />
          )}
        </RowGroup>
      )}
    </>
  );

  const selectionKey = `${draft.columnIndex}:${competitorIndex}`;
  if (standing)
    return (
      <StandingReview review={review} standing={standing} draftKey={`${draftKey}:${selectionKey}`} header={header} />
    );

  const source = kind === 'photo' ? 'scan' : 'csv';
  const rows = draft.editedRows[selectionKey] ?? (run ? createRunDrafts(run, source) : []);
  const missingCount = countMissingLaps(rows);
  return (
    <LapDraftList
      key={selectionKey}
      drafts={rows}
      header={
        <>
          {header}
          {missingCount > 0 && <Notice message={t('review.missingLaps', { count: missingCount })} />}
        </>
      }
      onChange={(editedRows) => updateDraft({ editedRows: { ...draft.editedRows, [selectionKey]: editedRows } })}
      onSave={saveReview}
    />
  );
}

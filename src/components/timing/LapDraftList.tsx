import { formatLapTime } from '@crossweight/core/laps/formatLapTime';
import { appendLapDraft, isSavedDraft, parseLapDrafts, type LapDraft } from '@crossweight/core/laps/lapDrafts';
import type { Lap } from '@crossweight/core/records/lapSet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { askChoice } from '../../stores/dialogStore';
import { ActionBar } from '../common/ActionBar';
import { ListContent } from '../common/ListContent';
import type { ListHandle } from '../common/listContentProps';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';
import { Column, Row } from '../common/Stack';
import { LapDraftHeadings, LapDraftRow } from './LapDraftRow';

interface LapDraftListProps {
  drafts: LapDraft[];
  header: ReactNode;
  onChange: (drafts: LapDraft[]) => void;
  onSave: (laps: Lap[]) => Promise<void>;
}

/** Editable lap rows, with the buttons to add one and to save them. */
export function LapDraftList({ drafts, header, onChange, onSave }: LapDraftListProps) {
  const { t } = useTranslation('timing');
  const listRef = useRef<ListHandle>(null);
  const [focusIndex, setFocusIndex] = useState(drafts.length === 1 && !drafts[0]?.timeText ? 0 : null);
  const [showsErrors, setShowsErrors] = useState(false);
  const errors = showsErrors ? parseLapDrafts(drafts).errors : null;
  const savedCount = drafts.filter(isSavedDraft).length;
  const doubtfulDrafts = drafts.filter((draft) => draft.doubt);

  function scrollToRow(index: number) {
    listRef.current?.scrollToIndex(index);
  }

  useEffect(() => {
    if (focusIndex !== null) scrollToRow(focusIndex);
  }, [focusIndex]);

  function focusRow(index: number) {
    const isLastBlank = drafts.at(-1)?.timeText === '';
    const nextDrafts = index < drafts.length || isLastBlank ? drafts : appendLapDraft(drafts);
    if (nextDrafts !== drafts) onChange(nextDrafts);
    setFocusIndex(Math.min(index, nextDrafts.length - 1));
  }

  async function handleSave() {
    Keyboard.dismiss();
    const {
      laps,
      errors: rowErrors,
      suspectLaps: [suspectLap],
    } = parseLapDrafts(drafts);
    const [firstInvalidId] = rowErrors.keys();
    setShowsErrors(firstInvalidId !== undefined);
    if (firstInvalidId !== undefined) return scrollToRow(firstInvalidId);

    const isConfirmed =
      !suspectLap ||
      (await askChoice({
        title: t('editor.suspectTitle', { lap: suspectLap.lapNumber, time: formatLapTime(suspectLap.timeMs) }),
        message: t('editor.suspectMessage'),
        options: [{ value: true, label: t('editor.saveAnyway') }],
      }));
    if (isConfirmed) await onSave(laps);
  }

  return (
    <>
      <ListContent
        ref={listRef}
        data={drafts}
        keyExtractor={(draft) => String(draft.id)}
        hasInputs
        isGapless
        header={
          <Column gap="md">
            {header}
            {doubtfulDrafts.length > 0 && (
              <Notice
                tone="warning"
                message={t('review.doubtCount', { count: doubtfulDrafts.length })}
                action={{ label: t('review.showDoubt'), onPress: () => scrollToRow(doubtfulDrafts[0]?.id ?? 0) }}
              />
            )}
            <LapDraftHeadings />
          </Column>
        }
        renderItem={({ item, index }) => (
          <LapDraftRow
            draft={item}
            error={errors?.get(item.id)}
            shouldFocus={index === focusIndex}
            onFocus={() => setFocusIndex(null)}
            onChange={(edited) => onChange(drafts.map((draft) => (draft.id === edited.id ? edited : draft)))}
            onSubmit={() => focusRow(index + 1)}
          />
        )}
      />
      <ActionBar>
        <Row>
          <PillButton variant="outline" label={t('editor.addLap')} onPress={() => focusRow(drafts.length)} />
          <PillButton
            fillsRow
            label={t('editor.save', { count: savedCount })}
            disabled={savedCount === 0}
            onPress={handleSave}
          />
        </Row>
      </ActionBar>
    </>
  );
}

import { formatLapTime } from '@crossweight/core/laps/formatLapTime';
import { parseLapTime } from '@crossweight/core/laps/parseLapTime';
import { sessionSchema, type Session } from '@crossweight/core/records/session';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Transaction } from '../../db/database';
import { useDraftForm } from '../../hooks/useDraftForm';
import { i18n } from '../../i18n/i18n';
import { ActionBar } from '../common/ActionBar';
import { AppText } from '../common/AppText';
import { DraftNotice } from '../common/DraftNotice';
import { FormTextField } from '../common/FormFields';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';
import { ScrollContent } from '../common/ScrollContent';

export type SessionResult = Pick<Session, 'bestLapMs' | 'lapsRun' | 'finishPosition'>;

const numberTextSchema = z
  .string()
  .trim()
  .transform((text): number | null | undefined => (text === '' ? null : Number(text)));

const formSchema = z.object({
  bestLapMs: z
    .string()
    .trim()
    .refine((text) => text === '' || parseLapTime(text) !== null, { error: () => i18n.t('timing:errors.invalid_time') })
    .transform(parseLapTime),
  lapsRun: numberTextSchema.pipe(sessionSchema.shape.lapsRun),
  finishPosition: numberTextSchema.pipe(sessionSchema.shape.finishPosition),
});

interface SessionResultFormProps {
  draftKey: string;
  result: SessionResult;
  hasLaps: boolean;
  header?: ReactNode;
  onSave: (transaction: Transaction, result: SessionResult) => Promise<void>;
  onSaved: () => void;
}

/** A best lap, laps run and position: typed, or taken from a results board. */
export function SessionResultForm({ draftKey, result, hasLaps, header, onSave, onSaved }: SessionResultFormProps) {
  const { t } = useTranslation('timing');
  const { control, submitForm, isDraftRestored, discardDraft } = useDraftForm({
    draftKey,
    schema: formSchema,
    storedValues: {
      bestLapMs: result.bestLapMs === null ? '' : formatLapTime(result.bestLapMs),
      lapsRun: String(result.lapsRun ?? ''),
      finishPosition: String(result.finishPosition ?? ''),
    },
  });
  return (
    <>
      <ScrollContent>
        {header}
        {isDraftRestored && <DraftNotice onDiscard={discardDraft} />}
        {hasLaps && <Notice message={t('result.lapsTakePrecedence')} />}
        <FormTextField control={control} name="bestLapMs" label={t('result.bestLap')} inputMode="decimal" />
        <AppText variant="caption" color="muted">
          {t('editor.formatHint')}
        </AppText>
        <FormTextField control={control} name="lapsRun" label={t('result.lapsRun')} inputMode="numeric" />
        <FormTextField control={control} name="finishPosition" label={t('result.position')} inputMode="numeric" />
      </ScrollContent>
      <ActionBar>
        <PillButton label={t('result.save')} onPress={() => submitForm(onSave, onSaved)} />
      </ActionBar>
    </>
  );
}

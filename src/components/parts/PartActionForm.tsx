import { formatDate } from '@crossweight/core/dates/calendarDates';
import { getEarliestActionDate, type PartAction } from '@crossweight/core/parts/partChanges';
import { partActionSchema } from '@crossweight/core/parts/partForms';
import type { Part } from '@crossweight/core/records/part';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { applyPartAction } from '../../db/parts/partWrites';
import type { VehicleChoice } from '../../db/parts/vehicleChoices';
import { useToday } from '../../hooks/useCurrentTime';
import { useDraftForm } from '../../hooks/useDraftForm';
import { ActionBar } from '../common/ActionBar';
import { AppText } from '../common/AppText';
import { ChipSelect } from '../common/ChipGroup';
import { DraftNotice } from '../common/DraftNotice';
import { FieldError } from '../common/FieldFrame';
import { FormDateTimeField, FormTextField } from '../common/FormFields';
import { MessageView } from '../common/MessageView';
import { PillButton } from '../common/PillButton';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { DayPositionField } from './DayPositionField';

interface PartActionFormProps {
  part: Part;
  action: PartAction;
  vehicles: readonly VehicleChoice[];
  onSaved: () => void;
}

export function PartActionForm({ part, action, vehicles, onSaved }: PartActionFormProps) {
  const { t } = useTranslation('parts');
  const today = useToday();
  const needsTarget = action === 'install' || action === 'move';
  const targets = vehicles.filter(({ id, archivedAt }) => needsTarget && archivedAt === null && id !== part.vehicleId);
  const onlyTarget = targets.length === 1 ? targets[0] : undefined;
  const earliestDate = getEarliestActionDate(part, action, today);

  const { form, control, submitForm, isDraftRestored, discardDraft } = useDraftForm({
    draftKey: `part:${part.id}:${action}`,
    schema: partActionSchema
      .refine(({ date }) => date <= today, { path: ['date'], error: t('action.futureDate') })
      .refine(({ date }) => earliestDate === null || date >= earliestDate, {
        path: ['date'],
        error: t('action.earlyDate', { date: formatDate(earliestDate ?? today, today) }),
      })
      .refine(({ vehicleId }) => !needsTarget || targets.some(({ id }) => id === vehicleId), {
        path: ['vehicleId'],
        error: t('action.pickVehicle'),
      }),
    storedValues: {
      date: today,
      vehicleId: onlyTarget?.id ?? null,
      sourcePriorCount: null,
      targetPriorCount: null,
      note: '',
    },
  });
  const { field: vehicleField, fieldState: vehicleState } = useController({ control, name: 'vehicleId' });
  const [date, sourcePriorCount, targetPriorCount] = useWatch({
    control,
    name: ['date', 'sourcePriorCount', 'targetPriorCount'],
  });
  const source = vehicles.find(({ id }) => id === part.vehicleId);
  const target = targets.find(({ id }) => id === vehicleField.value);

  if (needsTarget && targets.length === 0) {
    return (
      <MessageView icon="car-sport-outline" title={t('action.noVehicleTitle')} message={t('action.noVehicleMessage')} />
    );
  }

  return (
    <>
      <ScrollContent>
        {isDraftRestored && <DraftNotice onDiscard={discardDraft} />}
        <AppText color="muted">{t(part.isTireSet ? 'form.tireSetHint' : `action.hints.${action}`)}</AppText>
        {needsTarget && (
          <Section title={t('action.vehicle')}>
            <ChipSelect
              label={t('action.vehicle')}
              options={targets.map(({ id, name }) => ({ value: id, label: name }))}
              value={vehicleField.value}
              onChange={vehicleField.onChange}
            />
            <FieldError message={vehicleState.error?.message} />
          </Section>
        )}
        <FormDateTimeField control={control} name="date" label={t('action.date')} />
        {source && !part.isTireSet && (
          <DayPositionField
            vehicle={source}
            date={date}
            value={sourcePriorCount}
            onChange={(count) => form.setValue('sourcePriorCount', count)}
          />
        )}
        {target && !part.isTireSet && (
          <DayPositionField
            vehicle={target}
            date={date}
            value={targetPriorCount}
            onChange={(count) => form.setValue('targetPriorCount', count)}
            isBackdatedInstall={date !== today}
          />
        )}
        {action === 'rebuild' && <FormTextField control={control} name="note" label={t('note')} />}
      </ScrollContent>
      <ActionBar>
        <PillButton
          label={t(`action.titles.${action}`)}
          onPress={() =>
            submitForm(
              (transaction, values) => applyPartAction(transaction, part.id, { ...values, action, today }),
              onSaved,
            )
          }
        />
      </ActionBar>
    </>
  );
}

import type { LabeledOption } from '@crossweight/core/templates/types';
import { getTemperatureSymbol } from '@crossweight/core/units/temperature';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUnitPreferences } from '../../hooks/useUnitPreferences';
import { AppText } from '../common/AppText';
import { ChipSelect } from '../common/ChipGroup';
import { FormTextField } from '../common/FormFields';
import { Section } from '../common/Section';
import { Row } from '../common/Stack';
import { SIGNED_NUMBER_KEYBOARD } from '../common/TextField';
import type { RunReportControl } from './runReportForm';

export function ConditionFields({ control, trackStates }: { control: RunReportControl; trackStates: LabeledOption[] }) {
  const { t } = useTranslation('session');
  const unit = (
    <AppText variant="caption" color="muted">
      {getTemperatureSymbol(useUnitPreferences())}
    </AppText>
  );
  const { value: trackState = null, onChange } = useController({ control, name: 'trackState' }).field;
  const temperatureProps = { control, fillsRow: true, keyboardType: SIGNED_NUMBER_KEYBOARD, trailing: unit };
  return (
    <Section title={t('feedback.track')}>
      <ChipSelect
        label={t('feedback.track')}
        options={trackStates.map(({ id, label }) => ({ value: id, label }))}
        value={trackState}
        onChange={(stateId) => onChange(stateId === trackState ? null : stateId)}
      />
      <Row>
        <FormTextField name="airTempC" label={t('feedback.airTemperature')} {...temperatureProps} />
        <FormTextField name="trackTempC" label={t('feedback.trackTemperature')} {...temperatureProps} />
      </Row>
      <FormTextField
        control={control}
        name="conditions"
        label={t('feedback.conditions')}
        placeholder={t('feedback.conditionsHint')}
        multiline
      />
    </Section>
  );
}

import type { CornerPhase } from '@crossweight/core/records/feedback';
import type { LabeledOption } from '@crossweight/core/templates/types';
import { toggleChip } from '@crossweight/core/weekends/feedback';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../common/ChipGroup';
import { ChoiceChip } from '../common/ChoiceChip';
import { Panel } from '../common/Panel';
import { RatingScale } from './RatingScale';
import type { RunReportControl } from './runReportForm';

interface PhaseFeedbackProps {
  control: RunReportControl;
  phase: CornerPhase;
  chips: LabeledOption[];
}

export function PhaseFeedback({ control, phase, chips }: PhaseFeedbackProps) {
  const { t } = useTranslation('session');
  const { value: chipIds = [], onChange: onChipsChange } = useController({ control, name: phase }).field;
  const { value: rating = null, onChange: onRatingChange } = useController({ control, name: `${phase}Rating` }).field;
  const phaseName = t(`phases.${phase}`);
  return (
    <Panel title={phaseName}>
      <ChipGroup label={t('feedback.chips', { phase: phaseName })}>
        {chips.map(({ id, label }) => (
          <ChoiceChip
            key={id}
            role="checkbox"
            label={label}
            isSelected={chipIds.includes(id)}
            onPress={() => onChipsChange(toggleChip(chipIds, id))}
          />
        ))}
      </ChipGroup>
      <RatingScale label={t('feedback.rating', { phase: phaseName })} value={rating} onChange={onRatingChange} />
    </Panel>
  );
}

import {
  type ComparedGroup,
  compareSetups,
  countDifferences,
  selectDifferences,
} from '@crossweight/core/insights/comparison';
import { getTemplate } from '@crossweight/core/templates/templates';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LabeledPanel } from '../common/LabeledPanel';
import { MessageView } from '../common/MessageView';
import { Notice } from '../common/Notice';
import { Divider } from '../common/Panel';
import { ScrollContent } from '../common/ScrollContent';
import { SegmentedTabs } from '../common/SegmentedTabs';
import { Row } from '../common/Stack';
import { ComparedFieldRow } from './ComparedFieldRow';
import type { ComparisonSide } from './comparisonSide';
import { ConditionComparison, LapComparison, RatingComparison } from './RunComparison';
import { SidePanel } from './SidePanel';

interface ComparisonViewProps {
  left: ComparisonSide | null;
  right: ComparisonSide | null;
  onPickLeft: () => void;
  onPickRight?: () => void;
}

export function ComparisonView({ left, right, onPickLeft, onPickRight }: ComparisonViewProps) {
  const { t } = useTranslation('insights');
  const [view, setView] = useState<'differences' | 'all'>('differences');

  const sidePanels = (
    <Row>
      <SidePanel side={left} otherSide={right} onPick={onPickLeft} />
      <SidePanel side={right} otherSide={left} onPick={onPickRight} />
    </Row>
  );

  if (!left || !right || left.templateId !== right.templateId) {
    const reason = left && right ? 'otherClass' : 'incomplete';
    return (
      <ScrollContent>
        {sidePanels}
        <MessageView
          icon="git-compare-outline"
          title={t(`compare.${reason}.title`)}
          message={t(`compare.${reason}.message`)}
        />
      </ScrollContent>
    );
  }

  const template = getTemplate(left.templateId);
  const groups = compareSetups(template, left.values, right.values);
  const visibleGroups = view === 'all' ? groups : selectDifferences(groups);
  return (
    <ScrollContent>
      {sidePanels}
      <SegmentedTabs
        label={t('compare.view')}
        value={view}
        onChange={setView}
        options={[
          { value: 'differences', label: t('compare.differences', { count: countDifferences(groups) }) },
          { value: 'all', label: t('compare.allFields') },
        ]}
      />
      {visibleGroups.length === 0 && <Notice icon="checkmark-circle-outline" message={t('compare.identical')} />}
      {visibleGroups.map((group) => (
        <GroupPanel key={group.kind + group.label} group={group} />
      ))}
      <RatingComparison left={left} right={right} />
      <LapComparison left={left} right={right} />
      <ConditionComparison left={left} right={right} template={template} />
    </ScrollContent>
  );
}

function GroupPanel({ group: { kind, label, fields } }: { group: ComparedGroup }) {
  const { t } = useTranslation('insights');
  return (
    <LabeledPanel label={kind === 'setup' ? label : t(`compare.${kind}`, { label })}>
      {fields.map(({ field, from, to }, index) => (
        <Fragment key={field.key}>
          {index > 0 && <Divider />}
          <ComparedFieldRow field={field} from={from} to={to} />
        </Fragment>
      ))}
    </LabeledPanel>
  );
}

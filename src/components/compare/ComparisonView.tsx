import {
  type ComparedGroup,
  compareSetups,
  countDifferences,
  selectDifferences,
} from '@crossweight/core/insights/comparison';
import { getTemplate } from '@crossweight/core/templates/templates';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { LabeledPanel } from '../common/LabeledPanel';
import { ListContent } from '../common/ListContent';
import { MessageView } from '../common/MessageView';
import { Notice } from '../common/Notice';
import { Divider } from '../common/Panel';
import { ScrollContent } from '../common/ScrollContent';
import { SegmentedTabs } from '../common/SegmentedTabs';
import { Column, Row } from '../common/Stack';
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
  return (
    <ListContent
      data={view === 'all' ? groups : selectDifferences(groups)}
      keyExtractor={(group) => group.kind + group.label}
      renderItem={({ item }) => <GroupPanel group={item} />}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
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
        </Column>
      }
      ListEmptyComponent={<Notice icon="checkmark-circle-outline" message={t('compare.identical')} />}
      ListFooterComponent={
        <Column gap="md" style={styles.footer}>
          <RatingComparison left={left} right={right} />
          <LapComparison left={left} right={right} />
          <ConditionComparison left={left} right={right} template={template} />
        </Column>
      }
    />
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

const styles = StyleSheet.create({
  header: { paddingBottom: space.md },
  footer: { paddingTop: space.md },
});

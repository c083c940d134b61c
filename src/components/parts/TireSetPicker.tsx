import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { listTireSetChoices } from '../../db/parts/partList';
import { PART_TABLES } from '../../db/parts/partSummaries';
import { keepPreviousData } from '../../hooks/keepPreviousData';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useCurrentTime';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { AppText } from '../common/AppText';
import { ChipGroup } from '../common/ChipGroup';
import { ChoiceChip } from '../common/ChoiceChip';
import { Section } from '../common/Section';
import { Row } from '../common/Stack';
import { LifeStatusTag } from './LifeStatusTag';
import { describeUsage } from './partText';

interface TireSetPickerProps {
  vehicleId: string;
  value: string | null;
  onChange: (tireSetId: string | null) => unknown;
}

export function TireSetPicker({ vehicleId, value, onChange }: TireSetPickerProps) {
  const { t } = useTranslation('parts');
  const navigation = useAppNavigation();
  const query = useLiveQuery(PART_TABLES, listTireSetChoices, vehicleId, value, useToday());
  const tireSets = keepPreviousData(query).data ?? [];
  const selected = tireSets.find(({ part }) => part.id === value);

  const idsBeforeAddingRef = useRef<string[] | null>(null);
  const selectAddedSet = useEffectEvent((currentSets: typeof tireSets) => {
    const knownIds = idsBeforeAddingRef.current;
    const addedSet = knownIds && currentSets.find(({ part }) => !knownIds.includes(part.id));
    if (!addedSet) return;
    idsBeforeAddingRef.current = null;
    onChange(addedSet.part.id);
  });
  useEffect(() => selectAddedSet(query.data ?? []), [query.data]);

  function addTireSet() {
    idsBeforeAddingRef.current = tireSets.map(({ part }) => part.id);
    navigation.navigate('PartForm', { vehicleId, kind: 'tireSet' });
  }

  return (
    <Section title={t('tireSet')}>
      <ChipGroup label={t('tireSet')}>
        {tireSets.length > 0 && (
          <ChoiceChip label={t('tirePicker.none')} isSelected={!selected} onPress={() => onChange(null)} />
        )}
        {tireSets.map(({ part }) => (
          <ChoiceChip
            key={part.id}
            label={part.name}
            isSelected={part.id === value}
            onPress={() => onChange(part.id)}
          />
        ))}
        <ChoiceChip role="button" icon="add" label={t('tirePicker.newSet')} onPress={addTireSet} />
      </ChipGroup>
      {selected && (
        <Row wraps>
          <AppText variant="caption" color="muted">
            {describeUsage(selected.usage, ['laps', 'heatCycles'])}
          </AppText>
          {selected.gauge && selected.gauge.status !== 'ok' && <LifeStatusTag status={selected.gauge.status} />}
        </Row>
      )}
    </Section>
  );
}

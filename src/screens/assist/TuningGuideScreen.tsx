import { createSheet } from '@crossweight/core/assist/reasoning/sheet';
import { SYMPTOM_KINDS } from '@crossweight/core/assist/symptoms';
import { listGuideTopics } from '@crossweight/core/assist/tuningGuide';
import { useTranslation } from 'react-i18next';
import { AssistSubjectLayout } from '../../components/assist/AssistSubjectLayout';
import { ChipGroup } from '../../components/common/ChipGroup';
import { ChoiceChip } from '../../components/common/ChoiceChip';
import { Panel } from '../../components/common/Panel';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useUnitPreferences } from '../../hooks/useUnitPreferences';
import type { ScreenProps } from '../../navigation/types';

export function TuningGuideScreen({ route, navigation }: ScreenProps<'TuningGuide'>) {
  const { t } = useTranslation('assist');
  const preferences = useUnitPreferences();
  const { setupId } = route.params;
  return (
    <AssistSubjectLayout setupId={setupId} title={t('guide.title')}>
      {({ vehicle, setup }) => {
        const topics = listGuideTopics(createSheet(vehicle.templateId, setup.values, preferences));
        return (
          <ScrollContent>
            {SYMPTOM_KINDS.map((kind) => (
              <Panel key={kind} title={t(`guide.kinds.${kind}`)}>
                <ChipGroup label={t(`guide.kinds.${kind}`)}>
                  {topics
                    .filter((topic) => topic.kind === kind)
                    .map(({ id, label }) => (
                      <ChoiceChip
                        key={id}
                        role="button"
                        label={label}
                        onPress={() => navigation.navigate('TuningTopic', { setupId, topicId: id })}
                      />
                    ))}
                </ChipGroup>
              </Panel>
            ))}
          </ScrollContent>
        );
      }}
    </AssistSubjectLayout>
  );
}

import { listRelevantMeasures } from '@crossweight/core/parts/life';
import { useTranslation } from 'react-i18next';
import type { PartSummary } from '../../db/parts/partSummaries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { joinDetails } from '../../i18n/joinDetails';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Panel } from '../common/Panel';
import { Column, Row } from '../common/Stack';
import { LIFE_APPEARANCE } from './lifeAppearance';
import { LifeBar } from './LifeBar';
import { LifeStatusTag } from './LifeStatusTag';
import { describeGauge, describeUsage } from './partText';

interface PartCardProps {
  summary: PartSummary;
  /** The vehicle's name or "Spare", where the list mixes vehicles. */
  location?: string;
  today: string;
}

export function PartCard({ summary: { part, gauge, usage, uncountedSessionCount }, location, today }: PartCardProps) {
  const { t } = useTranslation('parts');
  const navigation = useAppNavigation();
  const overline = joinDetails(location, part.isTireSet ? t('tireSet') : part.category);
  const usageText = gauge ? describeGauge(gauge, today) : describeUsage(usage, listRelevantMeasures(part));

  return (
    <Panel onPress={() => navigation.navigate('PartDetail', { partId: part.id })}>
      <Column>
        <Row gap="md">
          <Column gap="none" fills>
            {overline !== '' && (
              <AppText variant="label" numberOfLines={1}>
                {overline}
              </AppText>
            )}
            <AppText variant="heading" numberOfLines={2}>
              {part.name}
            </AppText>
          </Column>
          {gauge && gauge.percent !== null ? (
            <AppText variant="number" color={LIFE_APPEARANCE[gauge.status].textColor}>
              {t('life.percent', { percent: gauge.percent })}
            </AppText>
          ) : (
            <Icon name="chevron-forward" size={18} color="muted" />
          )}
        </Row>
        {gauge && <LifeBar gauge={gauge} />}
        <Row>
          <Column gap="none" fills>
            <AppText variant="caption" color="muted">
              {usageText}
            </AppText>
            {uncountedSessionCount > 0 && (
              <AppText variant="caption" color="muted">
                {t('detail.uncounted', { count: uncountedSessionCount })}
              </AppText>
            )}
          </Column>
          {gauge && gauge.status !== 'ok' && <LifeStatusTag status={gauge.status} />}
        </Row>
      </Column>
    </Panel>
  );
}

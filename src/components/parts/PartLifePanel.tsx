import { useTranslation } from 'react-i18next';
import type { PartDetail } from '../../db/parts/partDetail';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { Panel } from '../common/Panel';
import { Column, Row } from '../common/Stack';
import { LIFE_APPEARANCE } from './lifeAppearance';
import { LifeBar } from './LifeBar';
import { LifeStatusTag } from './LifeStatusTag';
import { describeGauge } from './partText';

export function PartLifePanel({ detail: { part, gauges }, today }: { detail: PartDetail; today: string }) {
  const { t } = useTranslation('parts');
  const navigation = useAppNavigation();
  const [mostWorn] = gauges;
  if (!mostWorn) {
    const action = { label: t('life.setLimit'), onPress: () => navigation.navigate('PartForm', { partId: part.id }) };
    return <Notice message={t('life.noLimit')} action={action} />;
  }

  return (
    <Panel role="group" aria-label={t('life.used')}>
      <Column gap="none">
        <Row isSpread>
          <AppText variant="label">{t('life.used')}</AppText>
          <LifeStatusTag status={mostWorn.status} />
        </Row>
        {mostWorn.percent !== null && (
          <AppText variant="hero" color={LIFE_APPEARANCE[mostWorn.status].textColor}>
            {t('life.percent', { percent: mostWorn.percent })}
          </AppText>
        )}
      </Column>
      {gauges.map((gauge) => (
        <Column key={gauge.measure}>
          <AppText variant="bodyStrong">{describeGauge(gauge, today)}</AppText>
          <LifeBar gauge={gauge} />
        </Column>
      ))}
    </Panel>
  );
}

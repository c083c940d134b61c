import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Panel } from '../../components/common/Panel';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';

const TOPICS = ['server', 'device', 'others', 'google', 'deletion'] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('account');
  return (
    <ScreenLayout title={t('privacy.title')}>
      {/* Focusable, because it contains no control through which a keyboard could scroll it. */}
      <ScrollContent tabIndex={0}>
        <AppText variant="heading">{t('privacy.intro')}</AppText>
        {TOPICS.map((topic) => (
          <Panel key={topic} title={t(`privacy.${topic}.title`)}>
            <AppText color="muted">{t(`privacy.${topic}.body`)}</AppText>
          </Panel>
        ))}
      </ScrollContent>
    </ScreenLayout>
  );
}

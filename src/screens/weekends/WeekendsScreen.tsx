import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';

export function WeekendsScreen() {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t('tabs.WeekendsTab')} isTabRoot>
      <ScrollContent />
    </ScreenLayout>
  );
}

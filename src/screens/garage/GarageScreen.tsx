import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';

export function GarageScreen() {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t('tabs.GarageTab')} isTabRoot>
      <ScrollContent />
    </ScreenLayout>
  );
}

import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';

export function AccountScreen() {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t('tabs.AccountTab')} isTabRoot>
      <ScrollContent />
    </ScreenLayout>
  );
}

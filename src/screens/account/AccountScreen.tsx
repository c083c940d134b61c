import { useTranslation } from 'react-i18next';
import { PreferencesPanel } from '../../components/account/PreferencesPanel';
import { SignInSection } from '../../components/account/SignInSection';
import { BelowFold } from '../../components/common/BelowFold';
import { ListRow, RowGroup } from '../../components/common/ListRow';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { SyncSection } from '../../components/sync/SyncSection';
import { useSync } from '../../hooks/useSync';
import type { ScreenProps } from '../../navigation/types';
import { useAccountStore } from '../../stores/accountStore';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation(['account', 'common']);
  const { refresh } = useSync();
  const user = useAccountStore((state) => state.user);
  // The screen stays mounted during the transition to Sign-in.
  if (!user) return null;

  return (
    <ScreenLayout title={t('common:tabs.AccountTab')} isTabRoot>
      <ScrollContent onRefresh={refresh}>
        <RowGroup>
          <ListRow
            icon="person-circle-outline"
            title={user.displayName || user.email}
            subtitle={user.displayName && user.email}
          />
        </RowGroup>
        <PreferencesPanel user={user} />
        <SyncSection />
        <Section title={t('sections.notebook')}>
          <RowGroup>
            <ListRow icon="share-outline" title={t('links.shares')} onPress={() => navigation.navigate('MyShares')} />
            <ListRow
              icon="download-outline"
              title={t('links.export')}
              onPress={() => navigation.navigate('ExportData')}
            />
            <ListRow
              icon="shield-checkmark-outline"
              title={t('privacy.title')}
              onPress={() => navigation.navigate('Privacy')}
            />
          </RowGroup>
        </Section>
        <BelowFold>
          <SignInSection user={user} />
        </BelowFold>
      </ScrollContent>
    </ScreenLayout>
  );
}

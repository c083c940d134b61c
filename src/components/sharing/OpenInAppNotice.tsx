import { buildAppLink } from '@crossweight/core/shares/shareLink';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { canOfferPhoneApp } from '../../device/installedApp';
import { Notice } from '../common/Notice';

/** In a phone's browser, offers to continue in the installed app. */
export function OpenInAppNotice({ code }: { code: string }) {
  const { t } = useTranslation('sharing');
  if (!canOfferPhoneApp()) return null;
  return (
    <Notice
      icon="phone-portrait-outline"
      message={t('link.appOffer')}
      action={{ label: t('link.openApp'), onPress: () => openURL(buildAppLink(code)) }}
    />
  );
}

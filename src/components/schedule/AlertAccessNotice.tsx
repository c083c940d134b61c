import { useTranslation } from 'react-i18next';
import { systemNotifier } from '../../device/reminders/systemNotifier';
import { requestAlertAccess, useAlertAccessStore } from '../../stores/alertAccessStore';
import { Notice } from '../common/Notice';

/** States what keeps reminders from ringing on this device. Renders nothing when they always ring. */
export function AlertAccessNotice() {
  const { t } = useTranslation('schedule');
  const access = useAlertAccessStore((state) => state.access);
  const { deliversInBackground, openSettings } = systemNotifier;

  if (access === null) return null;
  if (access === 'granted')
    return deliversInBackground ? null : <Notice icon="notifications-outline" message={t('alerts.whileOpen')} />;

  const notices = {
    undetermined: { message: t('alerts.off'), action: { label: t('alerts.turnOn'), onPress: requestAlertAccess } },
    denied: openSettings
      ? { message: t('alerts.off'), action: { label: t('alerts.settings'), onPress: openSettings } }
      : { message: t('alerts.blockedInBrowser') },
    unavailable: { message: t('alerts.unavailable') },
  };
  return <Notice tone="warning" icon="notifications-off-outline" {...notices[access]} />;
}

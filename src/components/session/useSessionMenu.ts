import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import { useTranslation } from 'react-i18next';
import type { SessionDetail } from '../../db/sessions/sessionTimeline';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useKeepAsBaseSetup } from '../../hooks/useKeepAsBaseSetup';
import { useSessionDeletion } from '../../hooks/useSessionDeletion';
import { joinDetails } from '../../i18n/joinDetails';
import { type MenuAction, showActionMenu } from '../../stores/dialogStore';
import { printSheet } from '../sheet/printSheet';

export type SessionSheetName = 'add' | 'edit';

export function useSessionMenu(onOpenSheet: (sheetName: SessionSheetName) => void) {
  const { t } = useTranslation('session');
  const navigation = useAppNavigation();
  const keepAsBaseSetup = useKeepAsBaseSetup();
  const confirmSessionDeletion = useSessionDeletion();

  function listSetupActions({
    entry: { session, setup },
    entries,
    entryIndex,
    frozenSetup,
    weekend,
    vehicle,
  }: SessionDetail): MenuAction[] {
    if (!setup) return [];
    const setupId = setup.id;
    const leftSetupId = entries[entryIndex - 1]?.session.setupId ?? (frozenSetup?.name ? frozenSetup.id : undefined);
    const printedSetup = { ...setup, name: joinDetails(getSessionName(session), weekend.track) };
    return [
      {
        icon: 'sparkles-outline',
        label: t('menu.askAssist'),
        onPress: () => navigation.navigate('Assist', { setupId }),
      },
      {
        icon: 'swap-horizontal',
        label: t('menu.compare'),
        onPress: () => navigation.navigate('Compare', { leftSetupId, rightSetupId: setupId }),
      },
      { icon: 'bookmark-outline', label: t('menu.keepAsBase'), onPress: () => keepAsBaseSetup(setup) },
      { icon: 'share-outline', label: t('menu.share'), onPress: () => navigation.navigate('ShareSetup', { setupId }) },
      { icon: 'print-outline', label: t('menu.print'), onPress: () => printSheet(vehicle, printedSetup) },
    ];
  }

  return function showSessionMenu(detail: SessionDetail): void {
    const { session } = detail.entry;
    showActionMenu(getSessionName(session), [
      { icon: 'add', label: t('menu.addNext'), onPress: () => onOpenSheet('add') },
      ...listSetupActions(detail),
      {
        icon: 'flag-outline',
        label: t('menu.openWeekend'),
        onPress: () => navigation.replace('WeekendDetail', { weekendId: session.weekendId }),
      },
      { icon: 'create-outline', label: t('menu.edit'), onPress: () => onOpenSheet('edit') },
      {
        icon: 'trash-outline',
        label: t('menu.delete'),
        isDestructive: true,
        onPress: () => confirmSessionDeletion(session, navigation.goBack),
      },
    ]);
  };
}

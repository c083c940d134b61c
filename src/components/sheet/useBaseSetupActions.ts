import { useTranslation } from 'react-i18next';
import type { SetupEditorData } from '../../db/setups/baseSetups';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { askChoice, askConfirmation, type MenuAction, showActionMenu } from '../../stores/dialogStore';
import { showSnackbar } from '../../stores/snackbarStore';
import { printSheet } from './printSheet';
import type { BaseSetupForm } from './useBaseSetupForm';

interface BaseSetupCallbacks {
  /** Makes the screen show another setup: the one just created, or a copy. */
  onOpenSetup: (setupId: string) => void;
  onLoadValues: () => void;
}

/** What the buttons and the menu of the setup editor do. */
export function useBaseSetupActions(
  { vehicle, setup }: SetupEditorData,
  form: BaseSetupForm,
  { onOpenSetup, onLoadValues }: BaseSetupCallbacks,
) {
  const { t } = useTranslation('sheets');
  const navigation = useAppNavigation();

  async function saveSetup(): Promise<string | null> {
    const setupId = await form.saveSetup();
    if (!setupId) return null;
    showSnackbar(t('editor.saved'));
    if (!setup) onOpenSetup(setupId);
    return setupId;
  }

  /** Other screens read the stored setup, so the racer is offered to save first. Resolves to `null` if cancelled. */
  async function resolveStoredSetupId(): Promise<string | null> {
    if (setup && !form.hasUnsavedChanges()) return setup.id;
    const choice = await askChoice({
      title: t('editor.saveFirst.title'),
      message: t('editor.saveFirst.message'),
      options: [
        { value: 'save', label: t('editor.saveFirst.save') },
        ...(setup ? [{ value: 'skip', label: t('editor.saveFirst.skip'), variant: 'outline' as const }] : []),
      ],
    });
    if (choice === 'save') return saveSetup();
    return choice === 'skip' && setup ? setup.id : null;
  }

  async function openScreen(routeName: 'ShareSetup' | 'Assist' | 'Compare') {
    const setupId = await resolveStoredSetupId();
    if (!setupId) return;
    if (routeName === 'Compare') navigation.navigate(routeName, { leftSetupId: setupId });
    else navigation.navigate(routeName, { setupId });
  }

  async function duplicateSetup() {
    const copyId = await form.duplicateSetup();
    if (!copyId) return;
    showSnackbar(t('editor.duplicated'));
    onOpenSetup(copyId);
  }

  async function deleteSetup() {
    if (!setup) return;
    const confirmation = {
      title: t('editor.deleteTitle', { name: setup.name }),
      message: t('editor.deleteMessage'),
      confirmLabel: t('editor.delete'),
    };
    if (!(await askConfirmation(confirmation))) return;
    await form.deleteSetup(setup.id);
    showSnackbar(t('editor.deleted'));
    navigation.goBack();
  }

  function showMenu() {
    const storedSetupActions: MenuAction[] = [
      { icon: 'create-outline', label: t('editor.rename'), onPress: form.focusName },
      { icon: 'copy-outline', label: t('editor.duplicate'), onPress: duplicateSetup },
      { icon: 'trash-outline', label: t('editor.delete'), isDestructive: true, onPress: deleteSetup },
    ];
    showActionMenu(setup?.name ?? t('editor.newTitle'), [
      { icon: 'git-compare-outline', label: t('editor.compare'), onPress: () => openScreen('Compare') },
      { icon: 'download-outline', label: t('load.action'), onPress: onLoadValues },
      { icon: 'print-outline', label: t('print.filled'), onPress: () => printSheet(vehicle, form.getContent()) },
      { icon: 'document-outline', label: t('print.blank'), onPress: () => printSheet(vehicle) },
      ...(setup ? storedSetupActions : []),
    ]);
  }

  return { saveSetup, openScreen, showMenu };
}

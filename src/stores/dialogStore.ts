import { create } from 'zustand';
import type { IconName } from '../components/common/Icon';
import type { PillButtonVariant } from '../components/common/PillButton';

interface DialogText {
  title: string;
  message?: string;
}

interface DialogOption<Value> {
  value: Value;
  label: string;
  variant?: PillButtonVariant;
}

export interface MenuAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => unknown;
}

interface ChoiceDialog extends DialogText {
  kind: 'choice';
  buttons: { label: string; variant?: PillButtonVariant; onPress: () => void }[];
  onCancel: () => void;
}

interface MenuDialog extends DialogText {
  kind: 'menu';
  actions: MenuAction[];
}

export const useDialogStore = create<{ dialog: ChoiceDialog | MenuDialog | null }>(() => ({ dialog: null }));

export function closeDialog(): void {
  const { dialog } = useDialogStore.getState();
  useDialogStore.setState({ dialog: null });
  if (dialog?.kind === 'choice') dialog.onCancel();
}

/** Resolves to the selected option's value, or to `null` when cancelled. */
export function askChoice<Value>({
  options,
  ...text
}: DialogText & { options: DialogOption<Value>[] }): Promise<Value | null> {
  closeDialog();
  return new Promise((resolve) => {
    const buttons = options.map(({ value, ...button }) => ({ ...button, onPress: () => resolve(value) }));
    useDialogStore.setState({ dialog: { kind: 'choice', ...text, buttons, onCancel: () => resolve(null) } });
  });
}

/** Confirms a destructive action. */
export async function askConfirmation({
  confirmLabel,
  ...text
}: DialogText & { confirmLabel: string }): Promise<boolean> {
  const choice = await askChoice({ ...text, options: [{ value: true, label: confirmLabel, variant: 'destructive' }] });
  return choice === true;
}

/** An entry that is `false` is left out. */
export function showActionMenu(title: string, entries: (MenuAction | false)[]): void {
  closeDialog();
  const actions = entries.filter((entry) => entry !== false);
  useDialogStore.setState({ dialog: { kind: 'menu', title, actions } });
}

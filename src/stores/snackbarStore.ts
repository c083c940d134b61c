import { create } from 'zustand';

export interface Snackbar {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const useSnackbarStore = create<{ snackbar: Snackbar | null }>(() => ({ snackbar: null }));

export function showSnackbar(message: string, options: Omit<Snackbar, 'message'> = {}): void {
  useSnackbarStore.setState({ snackbar: { message, ...options } });
}

export function dismissSnackbar(): void {
  useSnackbarStore.setState({ snackbar: null });
}

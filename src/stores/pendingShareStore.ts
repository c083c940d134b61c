import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const STORAGE_KEY = 'pendingShareCode';

/** The code of a share link that waits for sign-in. It is stored, because Google sign-in reloads the page. */
export const usePendingShareStore = create<{ code: string | null }>(() => ({ code: null }));

export async function savePendingShareCode(code: string): Promise<void> {
  usePendingShareStore.setState({ code });
  await AsyncStorage.setItem(STORAGE_KEY, code);
}

export async function restorePendingShareCode(): Promise<void> {
  const storedCode = await AsyncStorage.getItem(STORAGE_KEY);
  usePendingShareStore.setState(({ code }) => ({ code: code ?? storedCode }));
}

export async function clearPendingShareCode(): Promise<void> {
  usePendingShareStore.setState({ code: null });
  await AsyncStorage.removeItem(STORAGE_KEY);
}

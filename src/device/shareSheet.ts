import { Share } from 'react-native';

export function hasShareSheet(): boolean {
  return true;
}

/** The link is part of `message`, because Android ignores `url`. */
export async function openShareSheet(message: string): Promise<void> {
  await Share.share({ message });
}

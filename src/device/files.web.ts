import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile, TextFile } from './fileTypes';

const OBJECT_URL_LIFETIME_MS = 60_000;

export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  const file = asset?.file;
  if (!file) return null;
  return {
    name: file.name,
    uri: asset.uri,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export async function saveFile({ name, mimeType, content }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

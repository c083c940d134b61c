import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { EXPORT_DIRECTORY_NAME } from './cachedFiles';
import type { PickedFile, TextFile } from './fileTypes';

/** Resolves to `null` when cancelled. No MIME filter: providers report CSV under many types. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, uri: asset.uri, sizeBytes: file.size, readBytes: () => file.bytes() };
}

/** Opens the system share sheet, from which the user stores or sends the file. */
export async function saveFile({ name, mimeType, content }: TextFile): Promise<void> {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
  file.create({ overwrite: true, intermediates: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

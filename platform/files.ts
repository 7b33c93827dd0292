import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { OutgoingFile, PickedFile } from './fileTypes';

const exportsFolder = () => new Directory(Paths.cache, 'exports');
const pickerFolder = () => new Directory(Paths.cache, 'DocumentPicker');

function remove(folder: Directory) {
  if (folder.exists) folder.delete();
}

/** The file stays until the next export: on Android the other app may read it after we return. */
export async function shareFile({ name, mimeType, text }: OutgoingFile): Promise<void> {
  const folder = exportsFolder();
  remove(folder);
  folder.create();
  const file = new File(folder, name);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Null when the reader cancels or access is refused. */
export async function pickFile(): Promise<PickedFile | null> {
  // Any type: Android often reports a JSON file as application/octet-stream.
  const result = await getDocumentAsync({ type: '*/*' }).catch(() => null);
  const asset = result?.assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { size: file.size, text: () => file.text() };
}

export const deletePickedCopies = (): void => remove(pickerFolder());

export const deleteExports = (): void => remove(exportsFolder());

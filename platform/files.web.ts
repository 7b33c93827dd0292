import { getDocumentAsync } from 'expo-document-picker';

import type { OutgoingFile, PickedFile } from './fileTypes';

export async function shareFile({ name, mimeType, text }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (asset) URL.revokeObjectURL(asset.uri);
  return asset?.file ?? null;
}

// The browser keeps no copies for the app.
export const deletePickedCopies = (): void => undefined;

export const deleteExports = (): void => undefined;

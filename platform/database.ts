import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

const NAME = 'reading-list.db';
const SET_ASIDE = 'set-aside-';

/** expo-sqlite's default folder on both phones, which the iOS config plugin keeps out of iCloud. */
const folder = () => new Directory(Paths.document, 'SQLite');

export const connect = () => openDatabaseAsync(NAME, { useNewConnection: true });

/** Opening again is enough on a phone. */
export const prepareRetry = (): void => undefined;

/** Renames the closed database with its logs, so that the next one starts empty. */
export function setDatabaseAside(): void {
  const prefix = `${SET_ASIDE}${Date.now()}-`;
  for (const suffix of ['-wal', '-shm', '-journal', '']) {
    const file = new File(folder(), NAME + suffix);
    if (file.exists) file.rename(prefix + NAME + suffix);
  }
}

export async function deleteSetAside(): Promise<void> {
  if (!folder().exists) return;
  for (const file of folder().list()) if (file.name.startsWith(SET_ASIDE)) file.delete();
}

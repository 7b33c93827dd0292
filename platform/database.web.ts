import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

// The browser's SQLite cannot rename a file, so setting one aside moves on to the next name.
const KEY = 'databasesSetAside';
const setAsideCount = () => Number(localStorage.getItem(KEY));
const nameOf = (index: number) => `reading-list-${index}.db`;

export async function connect() {
  const db = await openDatabaseAsync(nameOf(setAsideCount()), { useNewConnection: true });
  // The browser has no shared memory for SQLite, which then allows WAL only under this lock.
  await db.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  return db;
}

/** expo-sqlite's worker never recovers from a failed start. */
export const prepareRetry = (): void => location.reload();

export function setDatabaseAside(): void {
  localStorage.setItem(KEY, String(setAsideCount() + 1));
}

export async function deleteSetAside(): Promise<void> {
  for (let index = 0; index < setAsideCount(); index++) await deleteDatabaseAsync(nameOf(index));
}

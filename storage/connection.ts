/** The part of expo-sqlite's database that the app uses. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: string[]): Promise<unknown>;
  getAllAsync<R>(sql: string, params: string[]): Promise<R[]>;
  isInTransactionAsync(): Promise<boolean>;
  closeAsync(): Promise<void>;
}

/** The single value that a query selects. */
export async function selectValue<V>(db: Connection, sql: string, ...params: string[]) {
  const [row] = await db.getAllAsync<Record<string, V>>(sql, params);
  return Object.values(row ?? {})[0];
}

/**
 * expo-sqlite's own helper always rolls back. After a full disk SQLite has already done so, and
 * the failing ROLLBACK would hide the real error.
 */
export async function inTransaction<R>(db: Connection, work: () => Promise<R>): Promise<R> {
  await db.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    if (await db.isInTransactionAsync()) await db.execAsync('ROLLBACK');
    throw error;
  }
}

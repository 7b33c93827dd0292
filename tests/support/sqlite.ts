import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Database from 'better-sqlite3';

const folders = [];

export function scratchFolder() {
  folders.push(mkdtempSync(path.join(tmpdir(), 'reading-list-')));
  return folders.at(-1);
}

export function removeScratchFolders() {
  for (const folder of folders.splice(0)) rmSync(folder, { recursive: true, force: true });
}

/** expo-sqlite's calls on real SQLite. `beforeStatement` sees each one, and may throw. */
export function connect(file = ':memory:', beforeStatement = (_sql) => {}) {
  const raw = new Database(file);
  // better-sqlite3 turns them on; expo-sqlite leaves that to the app.
  raw.pragma('foreign_keys = OFF');
  const statement =
    (run) =>
    async (sql, params = []) => {
      beforeStatement(sql);
      try {
        return run(sql, params);
      } catch (error) {
        // Like expo-sqlite, pass on the message alone.
        throw new Error(error.message);
      }
    };
  return {
    raw,
    execAsync: statement((sql) => void raw.exec(sql)),
    runAsync: statement((sql, params) => raw.prepare(sql).run(params)),
    getAllAsync: statement((sql, params) => raw.prepare(sql).all(params)),
    isInTransactionAsync: async () => raw.inTransaction,
    closeAsync: async () => void raw.close(),
  };
}

export const isWrite = (sql) => /^\s*(BEGIN|INSERT|UPDATE|DELETE|COMMIT)/.test(sql);

/** A `beforeStatement` that fails the nth write statement, counting from 1. */
export function failingWrite(nth) {
  const fault = (sql) => {
    if (isWrite(sql) && ++fault.seen === nth) throw new Error('disk I/O error');
  };
  fault.seen = 0;
  return fault;
}

/** Every row of every table, read without the app's help. */
export function dump(raw) {
  const tables = raw.prepare("SELECT name FROM sqlite_master WHERE type = 'table'").pluck().all();
  return Object.fromEntries(
    tables.map((table) => [table, raw.prepare(`SELECT * FROM ${table} ORDER BY id`).all()]),
  );
}

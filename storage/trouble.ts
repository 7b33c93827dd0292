export type Trouble = 'newer' | 'damaged' | 'locked' | 'full' | 'unknown';

export class StorageError extends Error {
  constructor(readonly trouble: Trouble) {
    super(`The database is ${trouble}.`);
  }
}

// expo-sqlite reports SQLite's message and no code. "Access Handle" is a second browser tab.
const SIGNS: [Trouble, RegExp][] = [
  ['damaged', /malformed|not a database|corrupt|no such (table|column)/i],
  ['locked', /locked|busy|access ?handle/i],
  ['full', /disk is full|no space|quota/i],
];

export function troubleOf(error: unknown): Trouble {
  if (error instanceof StorageError) return error.trouble;
  return SIGNS.find(([, sign]) => sign.test(String(error)))?.[0] ?? 'unknown';
}

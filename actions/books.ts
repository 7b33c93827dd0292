import { newRecord, withDetails, type BookDetails, type NewBook } from '@/rules/books';
import { diff, diffRecords } from '@/rules/change';
import { groupBy, renumber } from '@/rules/collections';
import type { BookRecord, Moment } from '@/rules/model';

import { arrange } from './entries';
import { readEntries, readRecord } from './reads';
import type { Action } from './store';

/** Saves what a rule makes of one book's record. */
export const onBook =
  (bookId: string, rule: (record: BookRecord, now: Moment) => BookRecord): Action =>
  async (reader, now) => {
    const record = await readRecord(reader, bookId);
    return diffRecords(record, rule(record, now));
  };

export type Addition = NewBook | { bookId: string };

/** Creates the new books, and appends all that the list does not hold yet, in the order given. */
export const addBooks =
  (listId: string | null, additions: Addition[]): Action =>
  async (reader, now) => {
    const records: BookRecord[] = [];
    const bookIds = additions.map((addition) => {
      if ('bookId' in addition) return addition.bookId;
      const record = newRecord(addition, now);
      records.push(record);
      return record.book.id;
    });
    const created = records.flatMap((record) => diffRecords(null, record));
    if (listId === null) return created;
    const append = arrange(listId, (entries) => {
      const absent = new Set(bookIds);
      for (const entry of entries) absent.delete(entry.bookId);
      const added = [...absent].map((bookId) => ({ id: now.newId(), listId, bookId, position: 0 }));
      return [...entries, ...added];
    });
    return [...created, ...(await append(reader, now))];
  };

export const updateBook = (bookId: string, details: BookDetails): Action =>
  onBook(bookId, (record) => withDetails(record, details));

export const deleteBook =
  (bookId: string): Action =>
  async (reader) => {
    const record = await readRecord(reader, bookId);
    const own = await reader.find('listEntries', { field: 'bookId', values: [bookId] });
    const entries = await readEntries(reader, ...own.map((entry) => entry.listId));
    const others = entries.filter((entry) => entry.bookId !== bookId);
    const closedUp = [...groupBy(others, (entry) => entry.listId).values()].flatMap(renumber);
    return [...diffRecords(record, null), ...diff('listEntries', entries, closedUp)];
  };

import { addItem, deleteItem, tickItem, writeNote } from '@/rules/checklist';
import { storable } from '@/rules/text';

import { onBook } from './books';
import type { Action } from './store';

export const saveNote = (bookId: string, text: string): Action =>
  onBook(bookId, (record, now) => writeNote(record, storable(text), now));

export const addChecklistItem = (bookId: string, text: string): Action =>
  onBook(bookId, (record, now) => addItem(record, text, now));

export const tickChecklistItem = (bookId: string, itemId: string, done: boolean): Action =>
  onBook(bookId, (record) => tickItem(record, itemId, done));

export const deleteChecklistItem = (bookId: string, itemId: string): Action =>
  onBook(bookId, (record) => deleteItem(record, itemId));

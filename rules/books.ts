import type { Book, BookRecord, Moment } from './model';
import { catchUp, isFinished, type CatchUp } from './status';

export type BookDetails = Omit<
  Book,
  'id' | 'status' | 'rereadCount' | 'currentPage' | 'startedAt' | 'finishedAt' | 'createdAt'
>;

export type NewBook = { details: BookDetails; progress: CatchUp | null };

export const plannedBook = (details: BookDetails, id: string, createdAt: string): Book => ({
  ...details,
  id,
  status: 'planned',
  rereadCount: 0,
  currentPage: 0,
  startedAt: null,
  finishedAt: null,
  createdAt,
});

export function newRecord({ details, progress }: NewBook, now: Moment): BookRecord {
  const book = plannedBook(details, now.newId(), now.stamp());
  const record = { book, sessions: [], reads: [], notes: [], items: [] };
  return progress ? catchUp(record, progress, now) : record;
}

/** Whether a new page count would move the reader back, which they are asked about first. */
export const cutsProgress = (book: Book, totalPages: number): boolean =>
  !isFinished(book) && totalPages < book.currentPage;

export function withDetails(record: BookRecord, details: BookDetails): BookRecord {
  const { book } = record;
  const { totalPages } = details;
  const currentPage = isFinished(book) ? totalPages : Math.min(book.currentPage, totalPages);
  return { ...record, book: { ...book, ...details, currentPage } };
}

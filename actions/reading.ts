import { diffRecords } from '@/rules/change';
import type { Day } from '@/rules/days';
import { redateFinish, redateSession, takeBack } from '@/rules/history';
import { finish, logPage, type Finish, type PageLog } from '@/rules/logging';
import type { Status } from '@/rules/model';
import { catchUp, changeStatus, type CatchUp } from '@/rules/status';

import { onBook } from './books';
import { readRecords } from './reads';
import type { Action } from './store';

export const logPages = (bookId: string, log: PageLog): Action =>
  onBook(bookId, (record, now) => logPage(record, log, now));

/** Only ever moves forward, so a repeated tap logs nothing more. */
export const readUpTo = (bookId: string, page: number): Action =>
  onBook(bookId, (record, now) =>
    page > record.book.currentPage ? logPage(record, { page, date: now.today }, now) : record,
  );

export const setStatus = (bookId: string, to: Exclude<Status, 'finished'>): Action =>
  onBook(bookId, (record, now) => changeStatus(record, to, now.today));

export const finishBook = (bookId: string, details: Finish): Action =>
  onBook(bookId, (record, now) => finish(record, details, now));

export const catchUpOn =
  (bookIds: string[], progress: CatchUp): Action =>
  async (reader, now) =>
    (await readRecords(reader, bookIds)).flatMap((record) =>
      diffRecords(record, catchUp(record, progress, now)),
    );

export const setSessionDate = (bookId: string, sessionId: string, date: Day): Action =>
  onBook(bookId, (record, now) => redateSession(record, sessionId, date, now.today));

export const setFinishDate = (bookId: string, readId: string, date: Day | null): Action =>
  onBook(bookId, (record, now) => redateFinish(record, readId, date, now.today));

export const takeBackStep = (bookId: string, step: 'finish' | 'reread'): Action =>
  onBook(bookId, (record) => takeBack(record, step));

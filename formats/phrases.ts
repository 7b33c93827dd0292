import { dayOf } from '@/rules/days';
import type { Hint } from '@/rules/hints';
import type { LogEffect } from '@/rules/logging';
import type { Book, Lineup } from '@/rules/model';
import { listProgress } from '@/rules/next';
import { landing, type Reason } from '@/rules/order';
import type { DailyGoal } from '@/rules/today';

import { LIST_TYPE_LABELS, PRIORITY_LABELS, ROLE_LABELS } from './labels';
import type { Say } from './say';

export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export const perDay = (pages: number, say: Say): string => `${say.count(pages, 'page')} a day`;

export const seriesPhrase = ({ seriesName, seriesNumber }: Book, say: Say): string =>
  [seriesName, seriesNumber !== null && say.volume(seriesNumber)].filter(Boolean).join('\u00a0');

export const bylinePhrase = (book: Book, say: Say): string =>
  dotted(book.author, seriesPhrase(book, say));

export const pagePhrase = (book: Book, say: Say): string =>
  `Page ${say.number(book.currentPage)} of ${say.number(book.totalPages)}`;

export const priorityPhrase = (book: Book): string => `${PRIORITY_LABELS[book.priority]} priority`;

export const detailPhrase = (book: Book): string =>
  dotted(
    priorityPhrase(book),
    book.difficulty !== null && `Difficulty ${book.difficulty} of 5`,
    book.topics.join(', '),
  );

export function listPhrase(lineup: Lineup, say: Say): string {
  const { books, percent } = listProgress(lineup);
  return dotted(
    LIST_TYPE_LABELS[lineup.list.type],
    say.count(books, 'book'),
    `${percent}% finished`,
  );
}

export const finishPhrase = (day: number, late: boolean, say: Say): string =>
  dotted(`Finish ${say.nthDate(day)}`, late && 'late');

export const overLimitPhrase = (load: number, limit: number, say: Say): string =>
  `${perDay(load, say)} is over your comfort limit of ${say.number(limit)}.`;

export const lastBackupPhrase = (time: string | null, say: Say): string =>
  time ? `Last backup created ${say.fullDate(dayOf(new Date(time)))}` : 'No backup created yet';

export function reasonPhrase(reason: Reason, book: Book, say: Say): string {
  const role = book.role === 'main' ? 'Main volume' : ROLE_LABELS[book.role];
  switch (reason.kind) {
    case 'theme': {
      const difficulty = book.difficulty ? `difficulty ${book.difficulty}` : 'no difficulty set';
      return `${priorityPhrase(book)}, ${difficulty}`;
    }
    case 'main':
      return `${role} ${say.volume(book.seriesNumber ?? 0)}`;
    case 'unnumbered':
      return `${role}, no number`;
    case 'before':
    case 'after': {
      const anchor = reason.volume === null ? 'the main volumes' : say.volume(reason.volume);
      return `${role}, ${reason.kind} ${anchor}`;
    }
  }
}

export function hintPhrase(hint: Hint, say: Say): string {
  switch (hint.kind) {
    case 'missing':
      return hint.from === hint.to
        ? `${say.volume(hint.from)} is missing`
        : `${say.volume(hint.from)} to ${say.volume(hint.to)} are missing`;
    case 'duplicate':
      return `Another book is also ${say.volume(hint.volume)}`;
    case 'early':
      return `Placed before ${say.volume(hint.volume)}`;
  }
}

export function landingPhrase(lineup: Lineup, book: Book, say: Say): string {
  const { mine, recommended } = landing(lineup, book);
  const byNumber = lineup.list.type === 'series' || recommended?.seriesName === book.seriesName;
  const anchor =
    byNumber && recommended && recommended.seriesNumber !== null
      ? say.volume(recommended.seriesNumber)
      : `“${recommended?.title}”`;
  const place = recommended ? `Goes after ${anchor}` : 'Goes first';
  return lineup.list.activeOrder === 'recommended' || mine === recommended
    ? place
    : `${place} in Recommended, and last in My order`;
}

export function goalPhrase(goal: DailyGoal, book: Book, say: Say): string {
  const tally = `${say.number(goal.done)} of ${say.number(goal.pages)} today`;
  if (goal.met) return tally;
  if (book.currentPage === book.totalPages) return dotted('At the last page', tally);
  return dotted(`Read to p. ${say.number(goal.toPage)}`, tally);
}

export function logPhrase(effect: LogEffect, say: Say): string {
  const page = say.number(effect.page);
  switch (effect.kind) {
    case 'advance':
      return `+${say.number(effect.pages)}, to p. ${page}`;
    case 'correct':
      return `−${say.number(effect.pages)}, back to p. ${page}`;
    case 'split':
      return `${say.count(effect.pages, 'page')} moved from ${say.date(effect.session.date)}`;
  }
}

export function loggedPhrase(effect: LogEffect, book: Book, say: Say): string {
  const resumes =
    effect.kind === 'advance' && (book.status === 'paused' || book.status === 'dropped');
  return `${logPhrase(effect, say)}${resumes ? '. Resumed' : ' in'} “${book.title}”`;
}

import type { Book } from '@/rules/model';
import { savedForecast, targetPassed } from '@/rules/pace';

import { ORDER_LABELS, ROLE_LABELS, STATUS_LABELS } from './labels';
import { bylinePhrase, detailPhrase, dotted, listPhrase, pagePhrase, perDay } from './phrases';
import { SCOPE_LABELS, type Report, type Scope } from './report';
import type { Say } from './say';

const INDENT = '     ';

const heading = (title: string): string[] => ['', title, '='.repeat(Math.min(60, title.length))];
const indented = (text: string): string[] =>
  text === '' ? [] : text.split(/\r?\n/).map((line) => INDENT + line);

const titleLine = (book: Book, say: Say) => dotted(book.title, bylinePhrase(book, say));

function pathLines({ paths, today }: Report, say: Say, withDetails: boolean): string[] {
  return paths.flatMap(({ lineup, stops }) => {
    const { list } = lineup;
    const outlook = savedForecast(lineup, today);
    return [
      ...heading(list.name),
      ...(list.description ? [list.description] : []),
      dotted(
        listPhrase(lineup, say),
        ORDER_LABELS[list.activeOrder],
        outlook && perDay(outlook.rate, say),
        targetPassed(lineup, today) && 'Target passed',
      ),
      '',
      ...stops.flatMap(({ book, place, isNext, estimate }) => [
        `${String(place).padStart(3)}. ${titleLine(book, say)}`,
        ...indented(
          dotted(
            isNext && 'Next up',
            ROLE_LABELS[book.role],
            STATUS_LABELS[book.status],
            say.count(book.totalPages, 'page'),
            book.finishedAt && `Last finished ${say.fullDate(book.finishedAt)}`,
            estimate && `Finish by ${say.fullDate(estimate)}`,
          ),
        ),
        ...indented(withDetails ? detailPhrase(book) : ''),
      ]),
    ];
  });
}

const noteLines = (report: Report, book: Book): string[] => [
  ...report.itemsOf(book).flatMap(({ text, done }) => indented(`[${done ? 'x' : ' '}] ${text}`)),
  ...report.notesOf(book).flatMap(({ text }) => indented(text)),
];

const reviewLines = (report: Report, say: Say): string[] =>
  report.reviews.flatMap(({ list, books }) => [
    ...heading(list?.name ?? 'No list'),
    ...books.flatMap((book) => ['', titleLine(book, say), ...noteLines(report, book)]),
  ]);

const bookLines = (report: Report, say: Say): string[] => [
  ...heading('All books'),
  ...report.library.rows.books.flatMap((book) => [
    '',
    titleLine(book, say),
    INDENT + dotted(STATUS_LABELS[book.status], pagePhrase(book, say), detailPhrase(book)),
    ...report
      .sessionsOf(book)
      .map(
        ({ date, fromPage, toPage }) => `${INDENT}${say.fullDate(date)}: p. ${fromPage}–${toPage}`,
      ),
    ...report
      .readsOf(book)
      .map(
        ({ finishedAt }) =>
          `${INDENT}Finished ${finishedAt ? say.fullDate(finishedAt) : 'earlier'}`,
      ),
    ...noteLines(report, book),
  ]),
];

const LINES: Record<Scope, (report: Report, say: Say) => string[]> = {
  all: (report, say) => [...pathLines(report, say, false), ...bookLines(report, say)],
  list: (report, say) => pathLines(report, say, true),
  paths: (report, say) => pathLines(report, say, false),
  reviews: reviewLines,
};

export function writePrintable(report: Report, scope: Scope, say: Say): string {
  const title = dotted('Reading List Planner', SCOPE_LABELS[scope], say.fullDate(report.today));
  const lines = LINES[scope](report, say);
  return `${title}\n${lines.length > 0 ? lines.join('\n') : '\nNothing here yet.'}\n`;
}

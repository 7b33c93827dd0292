import type { Forecast } from '@/rules/pace';
import type { Fix, Verdict } from '@/rules/verdict';

import { perDay } from './phrases';
import type { Say } from './say';

const NAMED_BOOKS = 3;

export function verdictPhrase(
  verdict: Verdict,
  outlook: Forecast,
  limit: number,
  say: Say,
): string {
  const { others, total, overLimit } = verdict;
  const { rate, daysLate, deadline } = outlook;
  const sentences = [];
  if (daysLate > 0 && deadline) {
    sentences.push(`${say.count(daysLate, 'day')} late for ${say.date(deadline)}`);
  }
  if (overLimit) sentences.push(`Needs ${perDay(rate, say)}; your limit is ${say.number(limit)}`);
  else if (daysLate === 0) sentences.push(`Fits your limit of ${perDay(limit, say)}`);
  if (others > 0) {
    sentences.push(
      `Your other plans take ${say.number(others)}, making ${say.number(total)} in all`,
    );
  }
  if (others >= limit)
    sentences.push('They leave no room: switch one off, or raise the limit in Settings');
  return `${sentences.join('. ')}.`;
}

export function lateBooksPhrase({ lateBooks, lateRate }: Verdict, say: Say): string {
  const titles = lateBooks.slice(0, NAMED_BOOKS).map((book) => `“${book.title}”`);
  const more = lateBooks.length - titles.length;
  const rest = more > 0 ? ` and ${say.number(more)} more` : '';
  return `Past the deadline at ${perDay(lateRate, say)}: ${titles.join(', ')}${rest}.`;
}

export const fixPhrase = (fix: Fix, say: Say): string =>
  fix.kind === 'moveDate'
    ? `Move the date ${say.count(fix.days, 'day')}`
    : `Read ${perDay(fix.rate, say)}`;

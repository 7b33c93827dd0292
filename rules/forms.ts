import { z } from 'zod';

import { plannedBook, type BookDetails, type NewBook } from './books';
import type { Day } from './days';
import { day, LIMITS, readDecimal, typed, whole } from './fields';
import { rowSchemas, type Book, type List, type PacePlan, type Settings } from './model';
import { fold, oneLine } from './text';

const { lists, books, settings, checklistItems } = rowSchemas;

export const listForm = z.object({
  name: typed.line(lists.shape.name),
  type: lists.shape.type,
  description: z
    .string()
    .transform((value) => value.trim() || null)
    .pipe(lists.shape.description),
  targetDate: lists.shape.targetDate,
});
export type ListDetails = z.output<typeof listForm>;

export const listDraft = (list?: List): z.input<typeof listForm> => ({
  name: list?.name ?? '',
  type: list?.type ?? 'series',
  description: list?.description ?? '',
  targetDate: list?.targetDate ?? null,
});

export function readTopics(value: string): string[] {
  const topics = value.split(/[,;，、]/).map(oneLine);
  const keys = topics.map(fold);
  return topics.filter((topic, index) => topic !== '' && keys.indexOf(fold(topic)) === index);
}

export const detailsForm = z.object({
  title: typed.line(books.shape.title),
  author: typed.optionalLine(books.shape.author),
  seriesName: typed.optionalLine(books.shape.seriesName),
  seriesNumber: typed.decimal(books.shape.seriesNumber),
  role: books.shape.role,
  topics: z
    .string()
    .max(LIMITS.topics * LIMITS.topic * 3, `Use up to ${LIMITS.topics} topics.`)
    .transform(readTopics)
    .pipe(books.shape.topics),
  difficulty: typed.whole(books.shape.difficulty),
  totalPages: typed.whole(books.shape.totalPages),
  priority: books.shape.priority,
});

export const bookForm = detailsForm
  .extend({
    progress: z.enum(['none', 'atPage', 'read']),
    atPage: z.string(),
    readOn: day.nullable(),
  })
  .transform(({ progress, atPage, readOn, ...details }, context): NewBook => {
    if (progress === 'none') return { details, progress: null };
    if (progress === 'read') return { details, progress: { kind: 'read', date: readOn } };
    const page = typed.whole(whole(0, details.totalPages)).safeParse(atPage);
    if (page.success) return { details, progress: { kind: 'atPage', page: page.data } };
    context.addIssue({ code: 'custom', path: ['atPage'], message: firstMessage(page.error) });
    return z.NEVER;
  });
export type BookDraft = z.input<typeof bookForm>;

export const bookDraft = (book: Partial<BookDetails> = {}): BookDraft => ({
  title: book.title ?? '',
  author: book.author ?? '',
  seriesName: book.seriesName ?? '',
  seriesNumber: String(book.seriesNumber ?? ''),
  role: book.role ?? 'main',
  topics: book.topics?.join(', ') ?? '',
  difficulty: String(book.difficulty ?? ''),
  totalPages: String(book.totalPages ?? ''),
  priority: book.priority ?? 'medium',
  progress: 'none',
  atPage: '',
  readOn: null,
});

/** The form for the volume after this one: 2 follows 1, and also 1.5. */
export const followingDraft = ({ author, seriesName, seriesNumber }: BookDetails): BookDraft =>
  bookDraft({
    author,
    seriesName,
    seriesNumber: seriesNumber === null ? null : Math.floor(seriesNumber) + 1,
  });

type Placing = Pick<BookDraft, 'seriesName' | 'seriesNumber' | 'role' | 'priority' | 'difficulty'>;

/** A half-filled form as the newest book, complete enough to be placed in an order. */
export function unsavedBook({
  seriesName,
  seriesNumber,
  role,
  priority,
  difficulty,
}: Placing): Book {
  const number = readDecimal(seriesNumber);
  const details = {
    ...{ title: '', author: null, topics: [], totalPages: 1, role, priority },
    seriesName: oneLine(seriesName) || null,
    seriesNumber: Number.isNaN(number) ? null : number,
    difficulty: Number(difficulty) || null,
  };
  return plannedBook(details, 'unsaved', '9999');
}

export const roleForNumber = (number: number): Book['role'] =>
  number < 1 ? 'prequel' : number % 1 > 0 ? 'side' : 'main';

export type Pace = Pick<PacePlan, 'mode' | 'dailyPages' | 'targetDate'>;
export type PaceDraft = { mode: Pace['mode']; dailyPages: string; targetDate: Day | null };

export const paceForm = (today: Day): z.ZodType<Pace, PaceDraft> =>
  z.discriminatedUnion('mode', [
    z.object({
      mode: z.literal('dailyPages'),
      dailyPages: typed.whole(whole(1, LIMITS.dailyPages)),
      targetDate: z.unknown().transform(() => null),
    }),
    z.object({
      mode: z.literal('targetDate'),
      dailyPages: z.unknown().transform(() => null),
      targetDate: day.refine(
        (date) => date >= today,
        'Target passed. Choose today or a later day.',
      ),
    }),
  ]) as z.ZodType<Pace, PaceDraft>;

export const paceDraft = (list: List, plan: Pace | null): PaceDraft => ({
  mode: plan?.mode ?? (list.targetDate ? 'targetDate' : 'dailyPages'),
  dailyPages: String(plan?.dailyPages ?? ''),
  targetDate: plan?.targetDate ?? list.targetDate,
});

export const goalForm = z.object({
  yearGoalBooks: typed.whole(settings.shape.yearGoalBooks),
  yearGoalPages: typed.whole(settings.shape.yearGoalPages),
});

export const goalDraft = (saved: Settings): z.input<typeof goalForm> => ({
  yearGoalBooks: String(saved.yearGoalBooks ?? ''),
  yearGoalPages: String(saved.yearGoalPages ?? ''),
});

export const logForm = z.object({
  mode: z.enum(['page', 'pages']),
  // No upper limit: a page past the end is clamped.
  amount: typed.whole(z.number('Enter a whole number of pages, such as 120.')),
  date: day,
});
export type LogEntry = z.output<typeof logForm>;

export const dateForm = z.object({ date: day.nullable() });

export const itemForm = z.object({ text: typed.line(checklistItems.shape.text) });

export const numberForm = (min: number, max: number) =>
  z.object({ value: typed.whole(whole(min, max)) });

export const eraseForm = z.object({
  word: z.string().refine((word) => word.trim().toUpperCase() === 'ERASE', 'Type ERASE to go on.'),
});

export const firstMessage = (error: z.ZodError): string => error.issues[0]?.message ?? '';

/** The first message for each field. */
export function fieldErrors<Draft>(error: z.ZodError): Partial<Record<keyof Draft, string>> {
  const errors: Partial<Record<keyof Draft, string>> = {};
  for (const { path, message } of error.issues) errors[path[0] as keyof Draft] ??= message;
  return errors;
}

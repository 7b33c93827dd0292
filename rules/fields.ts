import { z } from 'zod';

import { characterCount, oneLine, storable } from './text';

export const LIMITS = {
  listName: 80,
  description: 2000,
  title: 500,
  name: 200,
  topic: 60,
  topics: 30,
  seriesNumber: 99_999,
  totalPages: 20_000,
  dailyPages: 2000,
  note: 20_000,
  checklistItem: 500,
  goalBooks: 10_000,
  goalPages: 10_000_000,
} as const;

export function text(min: number, max: number) {
  const range = min > 0 ? `${min} to ${max}` : `up to ${max}`;
  return z
    .string()
    .overwrite(storable)
    .refine(
      (value) => value.trim().length >= min && characterCount(value) <= max,
      `Enter ${range} characters.`,
    );
}

export function whole(min: number, max: number) {
  const error = `Enter a whole number from ${min} to ${max}.`;
  return z.int(error).min(min, error).max(max, error);
}

const SERIES_ERROR = `Enter a number from 0 to ${LIMITS.seriesNumber}, such as 2 or 2.5.`;
export const seriesNumber = z
  .number(SERIES_ERROR)
  .min(0, SERIES_ERROR)
  .max(LIMITS.seriesNumber, SERIES_ERROR);

export const day = z.iso.date('Choose a date.');

/** Full-width, Arabic and Persian keypads type their own digits. */
const plainDigits = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .trim();

/** `1200`, `1,200`, `1.200`, `1 200` and `1200.0` are all 1200. Anything else is NaN. */
export function readWhole(typed: string): number {
  const digits = plainDigits(typed);
  if (/^\d+([.,]00?)?$/.test(digits)) return parseInt(digits, 10);
  const grouped = /^[1-9]\d{0,2}([.,'’ ])\d{3}(\1\d{3})*$/.test(digits);
  return grouped ? Number(digits.replace(/\D/g, '')) : NaN;
}

/** `2.5`, `2,5` and `#2.5` are all 2.5. Anything else is NaN. */
export function readDecimal(typed: string): number {
  const digits = plainDigits(typed).replace(/^#\s*/, '').replace(',', '.');
  return /^(\d+\.?|\d*\.\d{1,6})$/.test(digits) ? Number(digits) : NaN;
}

const blankOr =
  <T>(read: (typed: string) => T) =>
  (typed: string) =>
    typed.trim() === '' ? null : read(typed);

/** Puts a reader of typed text in front of a stored field. A blank reaches the field as null. */
export const typed = {
  line: <S extends z.ZodType<unknown, string>>(field: S) =>
    z.string().transform(oneLine).pipe(field),
  optionalLine: (field: z.ZodType<string | null, string | null>) =>
    z
      .string()
      .transform((value) => oneLine(storable(value)) || null)
      .pipe(field),
  whole: <T>(field: z.ZodType<T>) => z.string().transform<unknown>(blankOr(readWhole)).pipe(field),
  decimal: <T>(field: z.ZodType<T>) =>
    z.string().transform<unknown>(blankOr(readDecimal)).pipe(field),
};

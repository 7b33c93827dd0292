import type { Role } from '@/rules/model';

/** One pasted line, split into fields that are still text. */
export type PastedLine = {
  raw: string;
  title: string;
  author: string;
  seriesName: string;
  seriesNumber: string;
  totalPages: string;
  role: Role | null;
  /** The "3" of "3. Title": a volume in a series list, and a mere count elsewhere. */
  ordinal: string;
  /** Volumes bound together ("#1-3"), which get no number. */
  omnibus: boolean;
  /** Why the line is not a book, if it is not. */
  skipped: string | null;
};

export const blankLine = (raw: string, skipped: string | null = null): PastedLine => ({
  raw,
  title: skipped ? raw : '',
  author: '',
  seriesName: '',
  seriesNumber: '',
  totalPages: '',
  role: null,
  ordinal: '',
  omnibus: false,
  skipped,
});

export function readRole(word: string): Role | null {
  if (/^prequel$/i.test(word)) return 'prequel';
  if (/^(side([ -]?story)?|novella|short story|spin-?off)$/i.test(word)) return 'side';
  return /^main( volume)?$/i.test(word) ? 'main' : null;
}

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const COUNT = String.raw`\d{1,3}(?:[.,]\d{1,3})?`;
export const RANGE = new RegExp(String.raw`^#? ?${NUMBER} ?[-–—] ?#?\d`);

/** A rule, or the fence around a block of Markdown. */
export const DECORATION = /^([-=_*~#.•:·\s]+|```\w*)$/;
const BULLET = /^(?:[-*+–—] |[•◦▪●○‣·・☐☑✓✔] ?)(?:\[[ xX]?\] )?/;
const VOLUME = new RegExp(
  String.raw`^(?:[#＃] ?(${NUMBER})(?:[.):]| [-–—])? |(?:book|vol\.?|volume) (${NUMBER})(?:[.):]| ?[-–—]) )(?=\S)`,
  'i',
);
// Up to three digits, so that "1984. " and "2001 - " stay in their titles.
const ORDINAL = new RegExp(
  String.raw`^\(?(${COUNT}|1000)(?:(?:\.\)?|\)| [-–—]) |[.)．、）] ?(?=[^\d\s.]))(?=\S)`,
);
const PAGES =
  /(?: ?[-–—,:;|] | ?[–—]| ?[([]| )(\d{1,3}(?:[., ]\d{3})+|\d+(?:[.,]\d+)?) ?(?:pages?|pgs?|pp?)\.?[)\]]?$/i;
const TRAILING_BRACKETS = / ?[(（[]([^()（）[\]]*)[)）\]]$/;
const SERIES = /^(.*?),? ?(?:[#＃]|\b(?:book|vol\.?|volume) ) ?(\d.*)$/i;

/** Takes one "(Series, #2)", "(prequel)" or "320 pages" off the end of the title. */
function takeSuffix(line: PastedLine): boolean {
  const cut = (match: RegExpExecArray) => (line.title = line.title.slice(0, match.index).trim());
  const brackets = TRAILING_BRACKETS.exec(line.title);
  if (brackets && brackets.index > 0) {
    const inside = brackets[1]?.trim() ?? '';
    const role = readRole(inside);
    if (role && !line.role) {
      line.role = role;
      return cut(brackets) !== '';
    }
    const [, name = '', number] = SERIES.exec(inside.split(';')[0] ?? '') ?? [];
    if (number && !line.seriesNumber && !line.omnibus) {
      line.seriesName = name.trim();
      line.omnibus = RANGE.test(number);
      line.seriesNumber = line.omnibus ? '' : (new RegExp(NUMBER).exec(number)?.[0] ?? '');
      return cut(brackets) !== '';
    }
  }
  const pages = PAGES.exec(line.title);
  if (!pages || pages.index === 0 || line.totalPages) return false;
  // "Fahrenheit 451 256 pages" is not 451,256 pages: spaces group digits only after a separator.
  const run = /^ \d[\d ]* (\d+)\D*$/.exec(pages[0]);
  line.totalPages = run?.[1] ?? pages[1] ?? '';
  if (run) pages.index += pages[0].lastIndexOf(` ${line.totalPages}`);
  return cut(pages) !== '';
}

export function readSuffixes(line: PastedLine): PastedLine {
  const result = { ...line };
  while (takeSuffix(result));
  return result;
}

export function readLine(raw: string): PastedLine {
  if (DECORATION.test(raw)) return blankLine(raw, 'Has no title');
  if (/:$|^#{1,6} \D/.test(raw)) return blankLine(raw, 'Looks like a heading');
  const line = readSuffixes({ ...blankLine(raw), title: raw.replace(BULLET, '') });

  const ordinal = ORDINAL.exec(line.title);
  if (ordinal) {
    line.ordinal = ordinal[1] ?? '';
    line.title = line.title.slice(ordinal[0].length);
  }
  if (line.title.startsWith('#') && RANGE.test(line.title) && !/^#\S+ [-–—] /.test(line.title)) {
    line.omnibus = true;
  } else {
    const volume = VOLUME.exec(line.title);
    line.seriesNumber ||= volume?.[1] ?? volume?.[2] ?? '';
    line.title = line.title.slice(volume?.[0].length ?? 0);
  }
  return /^(#?\d{1,3}[.)]|#[\d.,]+)$/.test(line.title) ? blankLine(raw, 'Has no title') : line;
}

import { dayOf } from '@/rules/days';
import type { Tables } from '@/rules/model';

import { writeBackup } from './backup';
import { writeCsv } from './csv';
import { writePrintable } from './printable';
import { buildReport, type Scope } from './report';
import type { Say } from './say';

export const FORMAT_LABELS = {
  json: 'Full backup (JSON)',
  csv: 'CSV',
  txt: 'Printable text',
};
export type Format = keyof typeof FORMAT_LABELS;

export type ExportRequest = { format: Format; scope: Scope; listId: string | null };

const MIME_TYPES = { json: 'application/json', csv: 'text/csv', txt: 'text/plain' };
const STEMS = {
  all: 'reading-data',
  list: 'reading-list',
  paths: 'reading-paths',
  reviews: 'review-records',
};

export function writeExport(tables: Tables, request: ExportRequest, now: Date, say: Say) {
  const { format, scope, listId } = request;
  const today = dayOf(now);
  const file = (stem: string, text: string) => ({
    name: `${stem}-${today}.${format}`,
    mimeType: MIME_TYPES[format],
    text,
  });
  // Always everything: importing a one-list file would wipe the other lists.
  if (format === 'json') {
    return file('reading-backup', writeBackup({ exportedAt: now.toISOString(), tables }));
  }
  const report = buildReport(tables, scope === 'list' ? listId : null, today);
  const text = format === 'csv' ? writeCsv(report, scope) : writePrintable(report, scope, say);
  return file(STEMS[scope], text);
}

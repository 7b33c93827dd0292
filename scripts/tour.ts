import type { Page } from '@playwright/test';

import { chooseBackup, field, restore, tap } from './browser';

const PASTED =
  'Earthsea:\n1. A Wizard of Earthsea - 200 pages\n2. The Tombs of Atuan\n#2.5 Dragonfly\nDrive';

/** Visits every screen and sheet, empty and then full, calling `stop` at each. */
export async function tour(page: Page, backup: string, stop: (name: string) => Promise<void>) {
  async function visit(name: string, ...taps: (string | RegExp)[]) {
    await tap(page, ...taps);
    // Sheets take a moment to slide in.
    await page.waitForTimeout(350);
    await stop(name);
  }

  await visit('home-empty', 'Home');
  await visit('stats-empty', 'Stats');
  await visit('lists-empty', 'Lists');
  await visit('books-empty', 'All books');
  await visit('review-empty', 'Back', 'Review Checklist');
  await visit('list-editor', 'Back', 'New list', 'Save');
  await field(page, 'Name').fill('Earthsea');
  await visit('discard', 'Back');
  await visit('path-empty', 'Keep editing', 'Save');
  await tap(page, 'Back');

  await restore(page, backup);
  await page.getByText(/^Restored /).waitFor({ state: 'hidden' });
  await visit('home');
  await visit('load', 'Load, pages a day');
  await tap(page, 'Close', 'Log pages');
  await field(page, 'Page you are on').fill('452');
  await visit('log');
  await visit('book', 'Close', 'Discard', 'Next up');
  await visit('finish', 'Mark finished');
  await tap(page, 'Not yet');
  await page.getByRole('button', { name: 'Delete book' }).hover();
  await visit('book-end');
  await visit('path', 'Back', 'Open The Expanse');
  await visit('path-mine', 'My order');
  await visit('row-menu', 'Actions: Caliban’s War');
  await visit('pace', 'Close', 'Recommended', 'Pace Planner');
  await visit('book-editor', 'Back', 'Add book', 'New book');
  await visit('paste', 'Back', 'Add book', 'Paste a list');
  await field(page, 'One book on each line').fill(PASTED);
  await visit('paste-preview', 'Preview');
  await visit('picker', 'Back', 'Discard', 'Add book', 'Pick existing books');
  await visit('path-exam', 'Back', 'Back', 'Lists', 'Philosophy of science');
  await visit('lists', 'Back');
  await visit('books', 'All books');
  await visit('review', 'Back', 'Review Checklist');
  await visit('stats', 'Back', 'Stats');
  await visit('settings', 'Settings');
  await visit('goal', 'Yearly goal');
  await visit('erase', 'Close', 'Erase all data');
  await visit('export', 'Cancel', 'Export / Backup');
  await chooseBackup(page, backup);
  await visit('import');
  await visit('toast', 'Cancel', 'Back', 'Home', 'Log 8 pages');
}

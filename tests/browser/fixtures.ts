import { test as base, expect } from '@playwright/test';

import { field, serveBuild, tap } from '../../scripts/browser';

export { expect };

/** Every test fails on a request to another origin, and on an error in the page. */
export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async ({}, provide) => {
      const server = await serveBuild();
      await provide(server);
      server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  faults: [
    async ({ context, server }, provide) => {
      const faults = [];
      const foreign = (url) => /^(http|ws)/.test(url) && new URL(url).origin !== server.url;
      await context.route(
        (url) => foreign(url.href),
        (route) => route.abort(),
      );
      context.on('request', (request) => foreign(request.url()) && faults.push(request.url()));
      context.on('page', (page) => page.on('websocket', (socket) => faults.push(socket.url())));
      context.on('weberror', (error) => faults.push(error.error().message));
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export const pathTitles = (page) =>
  page
    .getByRole('button', { name: /^Actions: / })
    .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel.slice('Actions: '.length)));

export const noToasts = (page) => expect(page.getByRole('status')).toHaveCount(0);

export async function createList(page, name) {
  await page.goto('/');
  await tap(page, 'Create your first list');
  await field(page, 'Name').fill(name);
  await tap(page, 'Save');
}

/** A list of books named B1, B2 and so on, left open. */
export async function numberedList(page, count) {
  await createList(page, 'Saga');
  await tap(page, 'Paste a list');
  const lines = Array.from({ length: count }, (_, index) => `B${index + 1} - 100 pages`);
  await field(page, 'One book on each line').fill(lines.join('\n'));
  await tap(page, 'Preview', /^Add [\d,]+ books/);
  await expect(page.getByText(/^Added /)).toBeVisible();
}

/** Counts real presses from now on. */
export async function tapCounter(page) {
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', (window.countTap ??= () => window.taps++), true);
  });
  return () => page.evaluate(() => window.taps);
}

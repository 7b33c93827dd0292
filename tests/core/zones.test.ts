import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { bundle } from '../support/bundle';
import { removeScratchFolders, scratchFolder } from '../support/sqlite';

const script = bundle('zoneProbe');
const probe = (TZ, instant, file = ':memory:') =>
  JSON.parse(
    execFileSync(process.execPath, [script, instant, file], { env: { ...process.env, TZ } }),
  );
afterAll(removeScratchFolders);

test.each([
  ['America/Los_Angeles', '2027-12-31'],
  ['America/Chicago', '2027-12-31'],
  ['Europe/Berlin', '2028-01-01'],
  ['Pacific/Auckland', '2028-01-01'],
])('days in %s, through a leap year with both clock changes', (zone, today) => {
  const result = probe(zone, '2028-01-01T04:30:00Z');
  const year = Array.from({ length: 367 }, (_, index) => new Date(Date.UTC(2027, 11, 31 + index)));
  expect(result.today).toBe(today);
  expect(result.year).toEqual(year.map((date) => date.toISOString().slice(0, 10)));
  expect(result.year).toContain('2028-02-29');
  expect(result.spans).toEqual(year.map((_, index) => index + 1));
  expect(result.weekStarts).toEqual(['2027-12-27', '2027-12-26']);
  expect(result.rates).toEqual([20, 20, 20, 20, 20]);
});

test('a day logged in Tokyo is the same day in São Paulo', () => {
  const file = path.join(scratchFolder(), 'travel.db');
  const instant = '2026-12-31T16:00:00Z';
  expect(probe('Asia/Tokyo', instant, file).logged).toBe('Jan 1, 2027');
  expect(probe('America/Sao_Paulo', instant, file)).toMatchObject({
    today: '2026-12-31',
    logged: 'Jan 1, 2027',
  });
});

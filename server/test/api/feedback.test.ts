import { expect, test } from 'vitest';
import { createReport } from '../support/reports.ts';
import { serverForTest } from '../support/serverForTest.ts';

const storedReports = (server) => server.maintainer.prepare('SELECT * FROM feedback_reports').all();

test('a report is stored', async () => {
  const server = await serverForTest();

  const { status } = await server.post('/feedback', createReport({ shownBinId: 'general' }));

  expect(status).toBe(201);
  expect(storedReports(server)).toMatchObject([
    {
      item_key: 'pizza_box',
      region_id: 'DE-08111',
      shown_bin_id: 'general',
      suggested_category_id: 'paper',
    },
  ]);
});

test('the same report twice is stored once', async () => {
  const server = await serverForTest();
  const report = createReport();
  await server.post('/feedback', report);

  expect((await server.post('/feedback', report)).status).toBe(201);
  expect(storedReports(server)).toHaveLength(1);
});

test('a note with quotes and SQL words is stored unchanged', async () => {
  const server = await serverForTest();
  const note = `It's "paper"'); DROP TABLE regions; --`;

  await server.post('/feedback', createReport({ note }));

  expect(storedReports(server)).toMatchObject([{ note }]);
});

test('extra fields are never stored', async () => {
  const server = await serverForTest();

  await server.post('/feedback', createReport({ email: 'ona@example.org', resolved_at: 'today' }));

  expect(storedReports(server).map((row) => JSON.stringify(row))).toEqual([
    expect.not.stringMatching(/ona@|today/),
  ]);
});

test.each([
  ['a note of 201 characters', { note: 'x'.repeat(201) }],
  ['an unknown category', { suggestedCategoryId: 'compost' }],
  ['an unknown region', { regionId: 'FR-75' }],
  ["an item key that would clear the maintainer's terminal", { scanItemKey: '\u001b[2J' }],
  ['an id that is no UUID', { id: '7' }],
])('a report with %s is refused', async (_, fields) => {
  const server = await serverForTest();

  expect((await server.post('/feedback', createReport(fields))).status).toBe(400);
  expect(storedReports(server)).toEqual([]);
});

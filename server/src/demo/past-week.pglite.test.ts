import { expect, test } from 'vitest';
import { expectBooksToBalance } from '../testing/books';
import { startServer } from '../testing/server';
import { cast } from './cast';
import { seedTown } from './seed';

test('the sample town has a week of books that balance, and a missing dish to refund', async () => {
  const server = await startServer();
  await seedTown(server.s);
  await server.advance();
  const agent = await server.signIn(cast.agent.phone);
  const { days, lines } = await agent.call('GET /desk/ledger/summary', { query: { from: '2027-02-01' } });
  expect([days.length, lines[0]!.count]).toEqual([8, 13]);
  expect((await agent.call('GET /desk/jobs')).items).toEqual([]);

  const report = (await agent.call('GET /desk/cases')).items.find((each) => each.lines.length > 0)!;
  const body = { remedy: 'refund', lines: report.lines, borneBy: 'restaurant' } as const;
  await agent.call('POST /desk/jobs/:id/remedy', { params: report.trip!, body });
  await server.advance();
  await expectBooksToBalance(server.s);
  const partner = await server.signIn(cast.partners[0]!.phone);
  expect((await partner.call('GET /partner/statement/entries')).items[0]).toMatchObject({
    lines: [{ line: 'refund' }],
  });
});

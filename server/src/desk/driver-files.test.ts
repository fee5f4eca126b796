import { expect, test } from 'vitest';
import { pictures } from '../platform/tables';
import { applicationUpTo, documentFile } from '../testing/applicants';
import { rideUpTo } from '../testing/journeys';
import { startServer } from '../testing/server';
import { refusal } from '../testing/user';

test('no two working drivers share a plate, by approval, correction or a lifted suspension', async () => {
  const server = await startServer();
  const first = await applicationUpTo(server, 'test_passed');
  const { agent } = first;
  const files = [first, await applicationUpTo(server, 'test_passed', { agent })];
  const approve = ({ params }: typeof first) =>
    agent.send('POST /desk/drivers/:id/decision', { params, body: { decision: 'approved' } });
  const answers = await Promise.all(files.map(approve));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  const [seller, buyer] = answers[0]!.ok ? files : files.toReversed();

  const { params } = seller!;
  expect((await agent.send('POST /desk/drivers/:id/suspend', { params, body: { reason: ' ' } })).status).toBe(400);
  await agent.call('POST /desk/drivers/:id/suspend', { params, body: { reason: 'Motoru sattı' } });
  expect((await agent.call('GET /desk/drivers/:id', { params })).suspension?.reason).toBe('Motoru sattı');
  expect(JSON.stringify(await seller!.applicant.call('GET /me/export'))).not.toContain('Motoru sattı');
  expect((await approve(buyer!)).status).toBe(200);
  expect((await refusal(agent.call('POST /desk/drivers/:id/lift', { params }))).code).toBe('plate_taken');

  const correct = (plate: string) =>
    agent.call('POST /desk/documents/:id/review', {
      params: seller!.documentOf('registration'),
      body: { verdict: 'ok', plate },
    });
  await correct('06 AB 123');
  expect((await agent.call('POST /desk/drivers/:id/lift', { params })).suspension).toBeNull();
  expect((await refusal(correct('34mto902'))).code).toBe('plate_taken');
});

test('the year 9999 is no expiry, and no rejection goes without a reason', async () => {
  const server = await startServer();
  const { applicant, agent, params, documentOf } = await applicationUpTo(server, 'submitted');
  const expiresOn = '9999-01-01';
  const file = await documentFile();
  const onLicence = documentOf('licence');
  const refused = [
    await refusal(applicant.call('POST /application/documents', { query: { type: 'licence', expiresOn }, file })),
    await refusal(
      agent.call('POST /desk/documents/:id/review', { params: onLicence, body: { verdict: 'ok', expiresOn } }),
    ),
    await refusal(agent.call('POST /desk/documents/:id/review', { params: onLicence, body: { verdict: 'rejected' } })),
    await refusal(agent.call('POST /desk/drivers/:id/decision', { params, body: { decision: 'rejected' } })),
  ];
  expect(refused.map(({ code }) => code)).toEqual([
    'expiry_too_far',
    'expiry_too_far',
    'reason_needed',
    'reason_needed',
  ]);
});

test('customers see a new portrait only once an agent accepts it, and never a rejected one', async () => {
  const server = await startServer();
  const agent = await server.agent();
  const { params: ride, customer, driver } = await rideUpTo(server, 'on_trip');
  const params = (await agent.call('GET /desk/jobs/:id', { params: ride })).driver!;
  const shown = async () => (await customer.send('GET /jobs/:id/portrait', { params: ride })).text();
  const send = async () =>
    (await driver.call('POST /application/portrait', { file: await documentFile() })).portraitVersion!;
  const review = (verdict: 'ok' | 'rejected', version: string) =>
    agent.call('POST /desk/drivers/:id/portrait/review', {
      params,
      body: { verdict, version, note: 'Yüz görünmüyor' },
    });
  const original = await shown();

  const [outdated, second] = [await send(), await send()];
  expect((await agent.call('GET /desk/drivers')).items).toMatchObject([{ id: params.id, pendingDocuments: 1 }]);
  expect((await refusal(review('ok', outdated))).code).toBe('portrait_changed');
  expect(await shown()).toBe(original);
  await review('rejected', second);
  expect((await driver.call('GET /application')).portraitReview).toEqual({
    status: 'rejected',
    note: 'Yüz görünmüyor',
  });
  expect(await shown()).toBe(original);

  const third = await send();
  await review('ok', third);
  expect(await shown()).not.toBe(original);
  await review('rejected', third);
  expect((await customer.call('GET /rides/:id', { params: ride })).driver.photoUrl).toBeNull();
  expect(await server.s.db.$count(pictures)).toBe(0);
});

test('a portrait that waits for review is exported, and erased with the account', async () => {
  const server = await startServer();
  const driver = await server.driver();
  await driver.call('POST /application/portrait', { file: await documentFile() });
  expect((await driver.call('GET /me/export')).driving?.photos).toHaveLength(2);
  await driver.call('DELETE /me');
  expect(await server.s.db.$count(pictures)).toBe(0);
});

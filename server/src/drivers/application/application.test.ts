import { DAY, HOUR } from '@moto/contract/policy';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { makeApplicant } from '../../demo/applicant';
import { pictures } from '../../platform/tables';
import { applicationUpTo, documentFile, inDays, uploadDocument } from '../../testing/applicants';
import { spot, startServer } from '../../testing/server';
import { refusal } from '../../testing/user';
import { parsePlate } from './plate';

const goOnline = { body: { online: true, ...spot } };

describe('a plate', () => {
  test.each(['34 MTI 218', '34mti218', ' 34-MTİ-218 ', 'TR 34 mtı 218', '\u200e34.MTI.218'])(
    'may be typed %j',
    (typed) => {
      expect(parsePlate(typed)).toBe('34 MTI 218');
    },
  );
  test.each(['MTI 218', '82 MTI 218', '00 A 1234', '34 ABCD 12', '34 MTI', '05320000001'])('is not %j', (typed) => {
    expect(() => parsePlate(typed)).toThrow('plate_invalid');
  });
});

test('submission names what is missing, and agents see nothing of a draft', async () => {
  const server = await startServer();
  const [applicant, agent] = [await server.signIn(), await server.agent()];
  expect((await refusal(applicant.call('POST /application/submit'))).missing).toHaveLength(7);

  await makeApplicant(server.s, applicant.id);
  expect(await refusal(applicant.call('POST /application/submit'))).toMatchObject({
    code: 'application_incomplete',
    missing: ['criminal_record'],
  });
  const { documents } = await uploadDocument(server, applicant, 'criminal_record');
  const params = { id: documents[0]!.id };
  expect((await agent.call('GET /desk/drivers')).items).toEqual([]);
  expect((await refusal(agent.call('GET /desk/documents/:id/photo', { params }))).status).toBe(404);

  await applicant.call('POST /application/submit');
  expect((await applicant.call('POST /application/submit')).status).toBe('submitted');
  expect(await agent.call('GET /desk/counts')).toMatchObject({ applications: 1 });
  const newPlate = applicant.call('PUT /application/plate', { body: { plate: '06 A 1234' } });
  expect((await refusal(newPlate)).code).toBe('application_moved_on');
});

test('an upload is refused with its cause, and goes to its owner alone without metadata', async () => {
  const server = await startServer();
  const [owner, other] = [await server.signIn(), await server.signIn()];
  const file = await documentFile();
  const refused = async (query: Record<string, string>, sent = file) =>
    ((await (await owner.send('POST /application/documents', { query, file: sent })).json()) as { code: string }).code;
  expect(await refused({ type: 'criminal_record' })).toBe('consent_needed');
  expect(await refused({ type: 'licence' })).toBe('expiry_needed');
  expect(await refused({ type: 'licence', expiresOn: inDays(server, -1) })).toBe('document_expired');
  expect(await refused({ type: 'licence', expiresOn: '2031-02-30' })).toBe('invalid_request');
  expect(await refused({ type: 'registration' }, new File(['%PDF'], 'scan.pdf'))).toBe('picture_unreadable');

  await uploadDocument(server, owner, 'registration');
  const tagged = await sharp(await file.arrayBuffer())
    .withExif({ IFD0: { Artist: 'Baran' } })
    .toBuffer();
  const { documents } = await owner.call('POST /application/documents', {
    query: { type: 'registration' },
    file: new File([new Uint8Array(tagged)], 'again.jpg'),
  });
  expect([documents.length, await server.s.db.$count(pictures)]).toEqual([1, 1]);
  const params = { id: documents[0]!.id };
  const photo = await owner.call('GET /application/documents/:id/photo', { params });
  expect((await sharp(photo).metadata()).exif).toBeUndefined();
  expect((await refusal(other.call('GET /application/documents/:id/photo', { params }))).status).toBe(404);
});

test('approval needs five accepted documents, the interview and a passed test, in that order', async () => {
  const server = await startServer();
  const { applicant, agent, params, documentOf } = await applicationUpTo(server, 'documents_ok');
  const approve = () => agent.call('POST /desk/drivers/:id/decision', { params, body: { decision: 'approved' } });
  const ride = (passed: boolean) => agent.call('POST /desk/drivers/:id/test', { params, body: { passed } });
  const interview = (time: string) =>
    agent.call('POST /desk/drivers/:id/interview', { params, body: { date: inDays(server, 0), time } });

  const body = { verdict: 'rejected', note: 'Bulanık, 0532 000 00 01 arayın' } as const;
  await agent.call('POST /desk/documents/:id/review', { params: documentOf('identity'), body });
  const { note } = (await applicant.call('GET /application')).documents.find(({ type }) => type === 'identity')!;
  expect(note).toMatch(/^Bulanık, \D+ arayın$/);
  expect((await refusal(approve())).missing).toEqual(['identity', 'interview', 'test']);
  expect((await refusal(ride(true))).code).toBe('application_moved_on');
  expect((await refusal(interview('11:59'))).code).toBe('interview_in_past');
  expect((await interview('14:30')).interview?.at).toBe('2027-03-02T11:30:00.000Z');
  await agent.call('POST /desk/drivers/:id/interview-passed', { params });
  await ride(false);
  const replacement = (await uploadDocument(server, applicant, 'identity')).documents.at(-1)!;
  await agent.call('POST /desk/documents/:id/review', { params: replacement, body: { verdict: 'ok' } });
  expect((await refusal(approve())).missing).toEqual(['test']);
  expect((await applicant.call('GET /me')).role).toBe('customer');

  await ride(true);
  await approve();
  expect((await applicant.call('POST /driver/online', goOnline)).online).toBe(true);
  expect(await agent.call('GET /desk/counts')).toMatchObject({ applications: 0 });
});

test('someone who is rejected reads why, and starts the interview and test again', async () => {
  const server = await startServer();
  const { applicant, agent, params } = await applicationUpTo(server, 'test_passed');
  await agent.call('POST /desk/drivers/:id/decision', { params, body: { decision: 'rejected', notes: 'Kask yok' } });
  expect(await applicant.call('GET /application')).toMatchObject({ status: 'rejected', notes: 'Kask yok' });
  await applicant.call('POST /application/submit');
  expect((await agent.call('GET /desk/drivers/:id', { params })).missing).toEqual(['interview', 'test']);
});

test('a replacement leaves the old document in force until it lapses, and restores the driver once accepted', async () => {
  const server = await startServer();
  const { applicant, agent, documentOf } = await applicationUpTo(server, 'approved');
  const body = { verdict: 'ok', expiresOn: inDays(server, 0) } as const;
  await agent.call('POST /desk/documents/:id/review', { params: documentOf('insurance'), body });
  const query = { type: 'insurance', expiresOn: inDays(server, 365) } as const;
  const upload = { query, file: await documentFile(), idempotencyKey: 'renewal' };
  const renew = async () => (await applicant.call('POST /application/documents', upload)).documents.at(-1)!;
  const [replacement, repeated] = await Promise.all([renew(), renew()]);
  expect(repeated).toEqual(replacement);
  await applicant.call('POST /driver/online', goOnline);
  expect(await agent.call('GET /desk/counts')).toMatchObject({ applications: 1 });

  await server.advance(12 * HOUR);
  expect(await applicant.call('GET /driver/me')).toMatchObject({ online: false, barredBy: 'documents' });
  const file = await agent.call('POST /desk/documents/:id/review', { params: replacement, body: { verdict: 'ok' } });
  expect([file.barredBy, file.documents.length]).toEqual([null, 5]);
  expect(await renew()).toMatchObject({ id: replacement.id, status: 'ok' });
});

test('a late repeat of an upload leaves a newer one in place', async () => {
  const server = await startServer();
  const [applicant, file] = [await server.signIn(), await documentFile()];
  const upload = (days: number) => {
    const query = { type: 'licence', expiresOn: inDays(server, days) } as const;
    return applicant.call('POST /application/documents', { query, file, idempotencyKey: `valid-for-${days}` });
  };
  await upload(100);
  await server.advance(1);
  const { documents } = await upload(200);
  expect(documents).toMatchObject([{ expiresOn: inDays(server, 200) }]);
  expect((await upload(100)).documents).toEqual(documents);
});

test('the criminal-record scan goes 30 days after the decision, and its verdict stays', async () => {
  const server = await startServer();
  const { applicant, agent, params, documentOf } = await applicationUpTo(server, 'test_passed');
  const withoutPhoto = async () =>
    (await applicant.call('GET /application')).documents.filter((each) => !each.hasPhoto);
  await server.advance(10 * DAY);
  await agent.call('POST /desk/drivers/:id/decision', { params, body: { decision: 'approved' } });
  await server.advance(30 * DAY - HOUR);
  expect(await withoutPhoto()).toEqual([]);

  await server.advance(HOUR);
  expect(await withoutPhoto()).toMatchObject([{ type: 'criminal_record', status: 'ok' }]);
  const look = agent.call('GET /desk/documents/:id/photo', { params: documentOf('criminal_record') });
  expect((await refusal(look)).status).toBe(404);
  expect((await applicant.call('GET /driver/me')).barredBy).toBeNull();
});

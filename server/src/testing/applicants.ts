import { expiringDocuments } from '@moto/contract/applications';
import { documentType, type DocumentType } from '@moto/contract/driving';
import { DAY } from '@moto/contract/policy';
import { eq } from 'drizzle-orm';
import { drawDocument, makeApplicant } from '../demo/applicant';
import { applications } from '../drivers/application/tables';
import { after } from '../platform/clock';
import { cityDate } from '../platform/local-time';
import type { TestServer } from './server';
import type { TestUser } from './user';

export const inDays = (server: TestServer, days: number) => cityDate(after(server.s.clock.now(), days * DAY));

export async function documentFile(type: DocumentType = 'licence') {
  return new File([new Uint8Array(await drawDocument(type))], `${type}.jpg`);
}

export async function uploadDocument(server: TestServer, user: TestUser, type: DocumentType, validDays = 365) {
  const expiry = expiringDocuments.includes(type) ? { expiresOn: inDays(server, validDays) } : {};
  const query = { type, consent: 'true', ...expiry } as const;
  return user.call('POST /application/documents', { query, file: await documentFile(type) });
}

const stages = ['submitted', 'documents_ok', 'interview', 'test', 'test_passed', 'approved'] as const;

/** Plays a new person's application up to a stage. `params` names it to the agent. */
export async function applicationUpTo(server: TestServer, stage: (typeof stages)[number], given?: { agent: TestUser }) {
  const applicant = await server.signIn(undefined, 'Baran');
  const agent = given?.agent ?? (await server.agent());
  await makeApplicant(server.s, applicant.id);
  await uploadDocument(server, applicant, documentType.enum.criminal_record);
  const { documents } = await applicant.call('POST /application/submit');
  const [stored] = await server.s.db.select().from(applications).where(eq(applications.driverId, applicant.id));
  const params = { id: stored!.id };
  const steps = [
    async () => {
      for (const { id } of documents)
        await agent.call('POST /desk/documents/:id/review', { params: { id }, body: { verdict: 'ok' } });
    },
    () => agent.call('POST /desk/drivers/:id/interview', { params, body: { date: inDays(server, 1), time: '14:30' } }),
    () => agent.call('POST /desk/drivers/:id/interview-passed', { params }),
    () => agent.call('POST /desk/drivers/:id/test', { params, body: { passed: true } }),
    () => agent.call('POST /desk/drivers/:id/decision', { params, body: { decision: 'approved' } }),
  ];
  for (const step of steps.slice(0, stages.indexOf(stage))) await step();
  const documentOf = (type: DocumentType) => ({ id: documents.find((each) => each.type === type)!.id });
  return { applicant, agent, params, documentOf };
}

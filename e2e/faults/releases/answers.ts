import type { Route } from '@moto/contract/routes';
import type { Refusal } from '../../../server/src/demo/client';
import type { TestServer } from '../../../server/src/testing/server';
import type { StoredJob } from './every-state';

/** Invented people, and what each can read of their own data. */
export const phones = {
  customer: '+905320000001',
  partner: '+905320000002',
  driver: '+905320000003',
  agent: '+905320000004',
};

const reads: Record<keyof typeof phones, Route[]> = {
  customer: [
    'GET /me',
    'GET /addresses',
    'GET /payment-methods',
    'GET /orders',
    'GET /rides',
    'GET /tickets',
    'GET /blocks',
  ],
  partner: ['GET /partner/restaurant', 'GET /partner/menu', 'GET /partner/board', 'GET /orders'],
  driver: ['GET /driver/me', 'GET /driver/jobs', 'GET /application'],
  agent: ['GET /desk/cases', 'GET /desk/counts'],
};

export async function everyonesAnswers(server: TestServer) {
  const answers: Record<string, unknown> = {};
  for (const [role, phone] of Object.entries(phones)) {
    const user = await server.signIn(phone);
    for (const route of reads[role as keyof typeof phones])
      answers[`${role} ${route}`] = await user.call(route as 'GET /me');
  }
  return answers;
}

/** Each job as an agent and each of its people see it. A driver whom it has left gets a refusal's code. */
export async function jobViews(server: TestServer, jobs: StoredJob[]) {
  const agent = await server.signIn(phones.agent);
  const views: Record<string, object> = {};
  for (const job of jobs) {
    const params = { id: job.id };
    views[`${job.name}: agent`] = await agent.call('GET /desk/jobs/:id', { params });
    for (const [side, phone] of Object.entries(job.phones)) {
      const user = await server.signIn(phone);
      views[`${job.name}: ${side}`] = await user
        .call(`GET /${job.kind}s/:id`, { params })
        .catch(({ problem }: Refusal) => ({ refused: problem.code }));
    }
  }
  return views;
}

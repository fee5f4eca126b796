import { makeApplicant } from '../../server/src/demo/applicant';
import { rideUpTo } from '../../server/src/testing/journeys';
import { expect, test } from '../support/test';

test('Acceptance 5: one star puts a ticket in the agent’s Escalations', async ({ server, open }) => {
  const { id, code, customer } = await rideUpTo(server, 'completed');
  const desk = await open(await server.agent(), { path: 'desk/escalations', viewport: { width: 1440, height: 900 } });
  await expect(desk.getByText('No cases here')).toBeVisible();

  const page = await open(customer, { path: `feedback/ride/${id}` });
  await page.getByRole('radio', { name: '1 star' }).click();
  await page.getByLabel('Comment (optional)').fill('He ran a red light');
  await page.getByRole('button', { name: 'Submit' }).click();

  await desk.getByRole('button', { name: new RegExp(`Low rating.* 1 of 5 stars.*Ride #${code}`) }).click();
  await expect(desk.getByText('“He ran a red light”')).toBeVisible();
  await expect(desk.getByRole('button', { name: 'Suspend driver' })).toBeVisible();
});

test('Acceptance 11: with four documents of five, submission is blocked and names the fifth', async ({
  server,
  open,
}) => {
  const applicant = await server.signIn(undefined, 'Baran');
  await makeApplicant(server.s, applicant.id);
  const page = await open(applicant, { path: 'apply' });
  await expect(page.getByText('4/5')).toBeVisible();

  await page.getByRole('button', { name: 'Submit application' }).click();
  await expect(page.getByRole('alert').filter({ hasText: 'Still missing: Criminal record' })).toBeVisible();
  expect((await applicant.call('GET /application')).status).toBe('draft');
});

import type { DeskApplication } from '@moto/contract/desk-drivers';
import type { AgentAction } from '@moto/contract/desk-record';
import { eq } from 'drizzle-orm';
import type { DispatchServices } from '../dispatch/services';
import { findFile, lockFile, newestPortraitId, requireStatus, type DriverFile } from '../drivers/application/file';
import {
  decide,
  passInterview,
  recordTest,
  reviewDocument,
  reviewPortrait,
  scheduleInterview,
} from '../drivers/application/review';
import { applications, driverDocuments } from '../drivers/application/tables';
import { drivers } from '../drivers/tables';
import { publish } from '../platform/events';
import type { Host } from '../platform/host';
import { readPicture } from '../platform/pictures';
import { transact } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { admitToFile, driverQueue, driversFor, fileView, searchDrivers } from './drivers';
import { record, recordChange, recordOpening, type AgentRequest } from './record';
import { liftSuspension, suspend } from './suspension';

export function registerDriverFiles({ api }: Host, s: DispatchServices): void {
  async function act(
    { caller, params }: AgentRequest,
    action: Extract<AgentAction, `${'driver' | 'document'}.${string}`>,
    work: (tx: DispatchServices, file: DriverFile) => Promise<void>,
  ): Promise<DeskApplication> {
    const table = action.startsWith('document') ? driverDocuments : applications;
    const userId = await admitToFile(s, caller.id, table, params.id);
    await transact(s, async (tx) => {
      const file = await lockFile(tx, userId);
      await work(tx, file);
      // A document can be replaced, so the record names its application.
      await recordChange(tx, caller.id, action, file.application.id);
      const onStanding =
        action === 'driver.suspend' || action === 'driver.lift' || action.startsWith('driver.terminal');
      if (!onStanding) publish(tx, userId, 'application.changed', {});
      publish(tx, userId, 'driver.changed', {});
    });
    return fileView(s, userId);
  }

  api.route('GET /desk/drivers', async ({ caller, query }) =>
    driverQueue(s, await searchDrivers(s, driversFor(caller.id, query.filter), query.q), query),
  );

  api.route('GET /desk/drivers/:id', async ({ caller, params }) => {
    const userId = await admitToFile(s, caller.id, applications, params.id);
    await recordOpening(s, caller.id, 'driver.open', params.id);
    return fileView(s, userId);
  });
  api.route('GET /desk/drivers/:id/portrait', async ({ caller, params }) => {
    const file = await findFile(s, await admitToFile(s, caller.id, applications, params.id));
    const portrait = await readPicture(s, orNotFound(file && newestPortraitId(file)));
    await recordOpening(s, caller.id, 'driver.portrait', params.id);
    return portrait;
  });
  api.route('GET /desk/documents/:id/photo', async ({ caller, params }) => {
    const file = orNotFound(await findFile(s, await admitToFile(s, caller.id, driverDocuments, params.id)));
    const photo = await readPicture(s, orNotFound(file.documents.find(({ id }) => id === params.id)?.pictureId));
    await record(s, caller.id, 'document.look', file.application.id);
    return photo;
  });

  api.route('POST /desk/documents/:id/review', ({ body, ...request }) =>
    act(request, `document.${body.verdict}`, (tx, file) => reviewDocument(tx, file, request.params.id, body)),
  );
  api.route('POST /desk/drivers/:id/portrait/review', ({ body, ...request }) =>
    act(request, `driver.portrait_${body.verdict}`, (tx, file) => reviewPortrait(tx, file, body)),
  );
  api.route('POST /desk/drivers/:id/interview', ({ body, ...request }) =>
    act(request, 'driver.interview', (tx, file) => scheduleInterview(tx, file, body)),
  );
  api.route('POST /desk/drivers/:id/interview-passed', (request) =>
    act(request, 'driver.interview_passed', passInterview),
  );
  api.route('POST /desk/drivers/:id/test', ({ body: { passed }, ...request }) =>
    act(request, `driver.test_${passed ? 'passed' : 'failed'}`, (tx, file) => recordTest(tx, file, passed)),
  );
  api.route('POST /desk/drivers/:id/decision', ({ body, ...request }) =>
    act(request, `driver.${body.decision}`, (tx, file) => decide(tx, file, body)),
  );
  api.route('POST /desk/drivers/:id/terminal', ({ body: { hasTerminal }, ...request }) =>
    act(request, `driver.terminal_${hasTerminal ? 'given' : 'returned'}`, async (tx, file) => {
      requireStatus(file, 'approved');
      await tx.db.update(drivers).set({ hasTerminal }).where(eq(drivers.userId, file.driver.userId));
    }),
  );
  api.route('POST /desk/drivers/:id/suspend', (request) =>
    act(request, 'driver.suspend', (tx, file) => {
      requireStatus(file, 'approved');
      return suspend(tx, file.driver.userId, request.caller.id, request.body.reason);
    }),
  );
  api.route('POST /desk/drivers/:id/lift', (request) =>
    act(request, 'driver.lift', (tx, { driver }) => liftSuspension(tx, driver)),
  );
}

import { MINUTE } from '@moto/contract/policy';
import type { Host } from '../platform/host';
import type { Platform } from '../platform/platform';
import { createFixRecorder, type FixListener } from './fixes';
import { forceBarredOffline } from './presence';
import { portraitFor } from './views';

export function registerDrivers({ api, sockets, due }: Host, s: Platform, fixListeners: FixListener[]): void {
  const recordFix = createFixRecorder(s, fixListeners);
  sockets.on('driver.location', 'driver', (caller, at) => recordFix(caller.id, at));
  api.route('POST /driver/location', async ({ caller, body }) => {
    await recordFix(caller.id, body);
    return {};
  });
  api.route('GET /jobs/:id/portrait', ({ caller, params }) => portraitFor(s, caller.id, params.id));
  due.every('drivers.force-offline', MINUTE, () => forceBarredOffline(s));
}

import { policy } from '@moto/contract/policy';
import { assignedTo, unassigned } from '../dispatch/assignment';
import type { Dispatchable } from '../dispatch/services';
import { bySystem } from '../jobs/changes';
import { keepFareShown } from './fare-review';
import { findRide } from './queries';
import { stepRide } from './steps';
import { driverView } from './views';

export const rideDispatch: Dispatchable = {
  searchMs: policy.matching.roundMs,
  offerDetails: () => Promise.resolve({ restaurant: null }),
  assign: (s, job, userId) => stepRide(s, job.id, 'assign', { by: 'driver', userId }, () => assignedTo(s, userId)),
  unassign: (s, job, author) => stepRide(s, job.id, 'unassign', author, () => unassigned),
  acceptLessCash: keepFareShown,
  giveUp: (s, job) => stepRide(s, job.id, 'give_up', bySystem),
  async driverView(s, id, driverId) {
    const row = await findRide(s, id);
    return row?.job.driverId === driverId ? driverView(s, row) : undefined;
  },
};

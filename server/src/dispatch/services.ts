import type { DriverJob, Offer } from '@moto/contract/driving';
import type { JobKind } from '@moto/contract/jobs';
import type { GeoServices } from '../geo/geo';
import type { Author } from '../jobs/changes';
import type { JobServices } from '../jobs/services';
import type { Job } from '../jobs/tables';
import type { PaymentServices } from '../payments/services';
import type { Platform } from '../platform/platform';
import type { TariffServices } from '../tariff/tariff';

/** All that dispatch needs from a kind of job. Each step is called with the job's lock held. */
export interface Dispatchable {
  /** How long a search goes on, in rounds of three minutes. */
  searchMs: number;
  /** Whether it is too early for a search, in which case the kind has arranged a later one. */
  putsOffSearch?(tx: Platform, job: Job): Promise<boolean>;
  offerDetails(tx: Platform, job: Job): Promise<Pick<Offer, 'restaurant'>>;
  assign(tx: JobServices, job: Job, driverId: string): Promise<Job>;
  /** Throws `wrong_step` when it is too late. */
  unassign(tx: JobServices, job: Job, author: Author): Promise<Job>;
  roundFoundNobody?(tx: JobServices, job: Job): Promise<Job>;
  /** The driver has fallen silent near the pickup, or has been heard again. */
  silenceAtPickupChanged?(tx: JobServices, job: Job, silent: boolean): Promise<Job>;
  /** The driver was shown this much less cash than is due. The kind lowers the job's amount if it can explain that. */
  acceptLessCash(tx: JobServices, job: Job, shortKurus: number): Promise<Job>;
  giveUp(tx: JobServices, job: Job): Promise<Job>;
  /** Nothing, if the job is of another kind or is not this driver's. */
  driverView(s: Platform, jobId: string, driverId: string): Promise<DriverJob | undefined>;
}

export interface DispatchServices extends JobServices, TariffServices {
  jobKinds: Record<JobKind, Dispatchable>;
}

/** What it takes to book a job of either kind: a map, money and a driver. */
export type BookingServices = DispatchServices & PaymentServices & GeoServices;

import { MINUTE } from '@moto/contract/policy';
import type { Job } from '../../jobs/tables';
import type { MemberRow } from '../../restaurants/tables';
import type { Field } from './markers';

/** One marker reaching one person. */
export interface Sighting {
  viewerId: string | undefined;
  ownerId: string;
  byAgent: boolean;
  /** A route, or `socket`. */
  channel: string;
  jobs: Job[];
  members: MemberRow[];
  now: Date;
}

type Rule = (sighting: Sighting) => boolean;
type Side = 'customerId' | 'driverId';

const any =
  (...rules: Rule[]): Rule =>
  (sighting) =>
    rules.some((rule) => rule(sighting));

const onJob =
  (viewer: Side, owner: Side, when: (job: Job, now: Date) => boolean = () => true): Rule =>
  ({ jobs, viewerId, ownerId, now }) =>
    jobs.some((job) => job[viewer] === viewerId && job[owner] === ownerId && when(job, now));

const inTheirKitchen: Rule = ({ jobs, members, viewerId, ownerId }) =>
  members.some(
    ({ userId, restaurantId }) =>
      userId === viewerId && jobs.some((job) => job.restaurantId === restaurantId && job.customerId === ownerId),
  );

/** Both are members of the restaurant that has the job. Sharing another branch is not enough. */
const colleagueOnTheJob: Rule = ({ jobs, members, viewerId, ownerId }) =>
  jobs.some((job) =>
    [viewerId, ownerId].every((id) =>
      members.some(({ userId, restaurantId }) => userId === id && restaurantId === job.restaurantId),
    ),
  );

const nobody: Rule = () => false;
const owner: Rule = ({ viewerId, ownerId }) => viewerId === ownerId;
const agents: Rule = ({ byAgent }) => byAgent;
const agentsOnRequest =
  (route: string): Rule =>
  ({ byAgent, channel }) =>
    byAgent && channel === route;

const running = (job: Job) => !job.endedAt;
const underWay = (job: Job) => running(job) && job.startedAt !== null;
const inCallWindow = (job: Job, now: Date) => running(job) || (job.completed && +now < +job.endedAt! + 30 * MINUTE);

const theirDriver = (kind: Job['kind'], when: (job: Job) => boolean) =>
  any(
    owner,
    onJob('driverId', 'customerId', (job) => job.kind === kind && when(job)),
    agentsOnRequest('GET /desk/jobs/:id/door'),
  );

const chatAgents = agentsOnRequest('GET /desk/jobs/:id/messages');
/** All of the day's jobs are one customer's. */
const theCustomer: Rule = ({ jobs, viewerId }) => jobs.some(({ customerId }) => customerId === viewerId);

/** The table of docs/privacy.md. It shares no code with the views that it judges. */
export const whoMayKnow: Record<Field, Rule> = {
  phone: nobody,
  secret: nobody,
  photoMetadata: nobody,
  id: owner,
  ownId: owner,
  label: owner,
  typedContact: owner,
  name: any(owner, agents, onJob('customerId', 'driverId')),
  door: theirDriver('order', underWay),
  pickup: theirDriver('ride', running),
  destination: theirDriver('ride', underWay),
  kitchenNote: any(owner, inTheirKitchen),
  legal: any(owner, agents, ({ channel }) =>
    ['GET /restaurants/:id/seller', 'GET /restaurants/:id/about', 'GET /orders/:id/precontract'].includes(channel),
  ),
  caseText: any(owner, agents),
  casePhoto: any(owner, agentsOnRequest('GET /desk/cases/:id/photo')),
  doorPhoto: any(owner, agentsOnRequest('GET /desk/jobs/:id/door-photo')),
  chatOnJob: any(
    owner,
    chatAgents,
    onJob('driverId', 'customerId', (job) => job.kind === 'order' && running(job)),
  ),
  chatAfterJob: any(
    owner,
    chatAgents,
    onJob('driverId', 'customerId', (job, now) => job.kind === 'order' && inCallWindow(job, now)),
  ),
  chatToKitchen: any(owner, chatAgents, (sighting) =>
    inTheirKitchen({ ...sighting, jobs: sighting.jobs.filter((job) => inCallWindow(job, sighting.now)) }),
  ),
  chatToCustomer: any(owner, chatAgents, theCustomer),
  chatUnderCase: any(owner, chatAgents, theCustomer, colleagueOnTheJob),
  chatWithheld: any(owner, chatAgents),
  plate: any(owner, agents, onJob('customerId', 'driverId', inCallWindow)),
  portrait: any(owner, agents, onJob('customerId', 'driverId', inCallWindow)),
  document: any(owner, agentsOnRequest('GET /desk/documents/:id/photo')),
  menuPhoto: () => true,
  position: any(
    owner,
    onJob('customerId', 'driverId', (job) => (job.kind === 'ride' ? running(job) : underWay(job))),
  ),
};

export const mayBeLogged: Field[] = ['id'];

/** What someone with a copy of the database, but not the key, can read. */
export const readableInADump: Field[] = ['id', 'ownId', 'plate', 'position'];

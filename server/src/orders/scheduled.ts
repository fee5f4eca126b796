import { deliversTo } from '@moto/contract/delivery-area';
import { metresBetween } from '@moto/contract/geometry';
import type { OrderEndReason } from '@moto/contract/orders';
import { policy, SECOND } from '@moto/contract/policy';
import { and, eq, type SQL } from 'drizzle-orm';
import { userById } from '../accounts/accounts';
import { sanctionsOf } from '../accounts/sanctions';
import { bySystem } from '../jobs/changes';
import { isScheduled, lockJob, placedAt } from '../jobs/jobs';
import type { JobServices } from '../jobs/services';
import { jobs, type Job } from '../jobs/tables';
import { after } from '../platform/clock';
import { schedule } from '../platform/due-work';
import { transact, type Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { dishesById } from '../restaurants/menu';
import { isOpen } from '../restaurants/opening';
import { restaurantById } from '../restaurants/restaurants';
import type { DishRow, RestaurantRow } from '../restaurants/tables';
import { isSoldOut } from '../restaurants/views';
import { pauseState } from '../tariff/pause';
import { answerBy } from './kitchen';
import { stepOrder } from './steps';
import { orders, type StoredLine } from './tables';
import { orderTasks } from './tasks';

// An order for later waits here, from checkout until the kitchen gets it.

/** A kitchen has this long to undo a mistaken tap before it cancels anyone's order. */
const UNDO_MS = 30 * SECOND;

interface Waiting {
  job: Job;
  lines: StoredLine[];
  restaurant: RestaurantRow;
  dishes: DishRow[];
}

async function loadWaiting(s: Platform, which?: SQL): Promise<Waiting[]> {
  const rows = await s.db
    .select({ job: jobs, items: orders.items, restaurantId: orders.restaurantId })
    .from(jobs)
    .innerJoin(orders, eq(orders.id, jobs.id))
    .where(and(isScheduled, which));
  return Promise.all(
    rows.map(async ({ job, items, restaurantId }) => {
      const restaurant = await restaurantById(s, restaurantId);
      const lines = items.filter((line) => !line.removed);
      const dishIds = lines.map((line) => line.menuItemId);
      return { job, lines, restaurant, dishes: await dishesById(s, restaurant, dishIds) };
    }),
  );
}

/** Prices are not compared: the order keeps those that it was sold with. */
function canCook(line: StoredLine, dishes: DishRow[], at: Date): boolean {
  const dish = dishes.find(({ id }) => id === line.menuItemId);
  if (!dish?.available || isSoldOut(dish, at)) return false;
  const optionIds = dish.optionGroups.flatMap(({ options }) => options.map(({ id }) => id));
  return line.options.every(({ id }) => optionIds.includes(id));
}

function kitchenObstacle({ lines, restaurant, dishes }: Waiting, at: Date): OrderEndReason | undefined {
  if (!isOpen(restaurant, at)) return 'restaurant_closed';
  return lines.every((line) => canCook(line, dishes, at)) ? undefined : 'sold_out';
}

/** What is known to stand in the way at the order's time. A switch that is off now may well be on by then. */
function foreseenObstacle(waiting: Waiting): OrderEndReason | undefined {
  const restaurant = { ...waiting.restaurant, switchedOn: true, unansweredInARow: 0 };
  const dishes = waiting.dishes.map((dish) => ({ ...dish, available: true }));
  return kitchenObstacle({ ...waiting, restaurant, dishes }, placedAt(waiting.job));
}

/** Whether a checkout would now refuse this customer, paying as they chose to. */
async function isCustomerBarred(s: Platform, { customerId, paysCash }: Job): Promise<boolean> {
  const { id, cashBarred } = await userById(s, orNotFound(customerId));
  const kinds = (await sanctionsOf(s, id)).map(({ kind }) => kind);
  return kinds.includes('ordering') || (paysCash && (cashBarred || kinds.includes('cash')));
}

async function obstacleNow(s: Platform, waiting: Waiting): Promise<OrderEndReason | undefined> {
  const { job, restaurant } = waiting;
  const now = s.clock.now();
  const slotIsOver = now >= after(orNotFound(job.deliverAt), policy.later.slotMs);
  if (slotIsOver || (await pauseState(s)).pause) return 'service_stopped';
  if (await isCustomerBarred(s, job)) return 'agent';
  const moved = metresBetween(restaurant, job.pickupArea) > 0;
  if (moved && !deliversTo(restaurant, s.cipher.open(job.places).drop)) return 'other';
  return kitchenObstacle(waiting, now);
}

function whileWaiting(
  s: JobServices,
  id: string,
  work: (tx: JobServices, waiting: Waiting) => Promise<unknown>,
): Promise<void> {
  return transact(s, async (tx) => {
    await lockJob(tx, id);
    const [waiting] = await loadWaiting(tx, eq(jobs.id, id));
    if (waiting) await work(tx, waiting);
  });
}

function callOff(tx: JobServices, id: string, endReason: OrderEndReason): Promise<Job> {
  return stepOrder(tx, id, 'cancel', bySystem, () => ({ order: { endReason } }));
}

/** The kitchen's time to answer counts from now, and the courier goes to where the restaurant is now. */
export function sendToKitchen(s: JobServices, id: string): Promise<void> {
  return whileWaiting(s, id, async (tx, waiting) => {
    const obstacle = await obstacleNow(tx, waiting);
    if (obstacle) return callOff(tx, id, obstacle);
    const { lat, lng, name, street, neighbourhood } = waiting.restaurant;
    const places = tx.cipher.seal({ ...tx.cipher.open(waiting.job.places), pickup: { lat, lng, text: name } });
    const job = { kitchenAt: tx.clock.now(), places, pickupArea: { lat, lng, street, neighbourhood } };
    const placed = await stepOrder(tx, id, 'place', bySystem, () => ({ job }));
    return schedule(tx, orderTasks.unanswered, id, answerBy(placed));
  });
}

/** A sweep finds these, since a restaurant and its menu can change in many ways. */
export async function findHopelessOrders(s: Platform): Promise<void> {
  for (const { job } of (await loadWaiting(s)).filter(foreseenObstacle))
    await schedule(s, orderTasks.hopeless, job.id, after(s.clock.now(), UNDO_MS));
}

export function cancelIfHopeless(s: JobServices, id: string): Promise<void> {
  return whileWaiting(s, id, async (tx, waiting) => {
    const obstacle = foreseenObstacle(waiting);
    if (obstacle) await callOff(tx, id, obstacle);
  });
}

import type { Party } from './jobs';

const everyone = ['customer', 'driver', 'restaurant'] as const;
const customerAndDriver = ['customer', 'driver'] as const;

/**
 * Everything that can happen to a job, and who hears of it. Nobody else gets an event or sees their version of the job
 * rise. Agents read all of it in the timeline.
 */
export const audienceOf = {
  request: everyone,
  assign: everyone,
  unassign: everyone,
  cancel: everyone,
  late_step: ['driver'],

  place: everyone,
  accept: everyone,
  reject: everyone,
  prepare: everyone,
  ready: everyone,
  undo_ready: everyone,
  delay: everyone,
  remove_line: everyone,
  move_pin: customerAndDriver,
  edit_door: customerAndDriver,
  courier_late: everyone,
  ask_if_left: ['restaurant'],
  courier_heard: ['restaurant'],
  food_left: ['restaurant'],
  courier_absent: ['restaurant'],
  pickup: everyone,
  arriving: everyone,
  at_door: customerAndDriver,
  unreachable: customerAndDriver,
  deliver: everyone,
  door_photo: ['customer'],
  food_came: ['customer'],
  food_missing: ['customer'],
  acknowledge: ['restaurant'],
  drop_tip: customerAndDriver,

  give_up: customerAndDriver,
  arrive: customerAndDriver,
  start: customerAndDriver,
  complete: customerAndDriver,
  approve_fare: customerAndDriver,
  waive_fare: [],
  keep_estimate: customerAndDriver,

  cash_collected: customerAndDriver,
  card_collected: customerAndDriver,
  cash_differs: [],
  not_paid: customerAndDriver,
  // A driver who heard of these could tell which trip a customer complained of.
  complain: ['customer'],
  refund: ['customer'],
  refund_food: ['customer', 'restaurant'],
  pay_back: ['customer'],
  'payment:refunded': ['customer'],
  'payment:captured': ['customer'],
  'payment:declined': ['customer'],
  'payment:failed': ['customer'],
  'payment:releasing': ['customer'],
  'payment:released': ['customer'],
} as const satisfies Record<string, readonly Party[]>;

export type JobAction = keyof typeof audienceOf;

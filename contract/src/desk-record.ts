import { z } from 'zod';
import { id, instant } from './common';
import { trip } from './support';

/** `id` names the agent on the desk's routes. It is not their account's. */
export const deskAgent = z.object({
  id,
  firstName: z.string().nullable(),
  isMe: z.boolean(),
  manager: z.boolean(),
  hasSignedIn: z.boolean(),
  lastSeenAt: instant,
});
export type DeskAgent = z.infer<typeof deskAgent>;

export const agentAction = z.enum([
  ...(['case.open', 'case.reply', 'case.call_back', 'case.close', 'case.allow_cash', 'case.photo'] as const),
  ...(['job.open', 'job.door', 'job.door_photo', 'job.chat'] as const),
  ...(['job.contact_customer', 'job.contact_driver', 'job.contact_restaurant'] as const),
  ...(['job.reassign', 'job.cancel', 'job.refund', 'job.approve_fare', 'job.waive_fare', 'job.seen'] as const),
  ...(['job.pay_back', 'job.cash_paid', 'job.terminal_paid', 'job.cash_not_paid'] as const),
  ...(['driver.terminal_given', 'driver.terminal_returned'] as const),
  ...(['tariff.change', 'tariff.withdraw'] as const),
  ...(['ledger.hand_in', 'ledger.payout', 'ledger.reverse', 'ledger.export'] as const),
  ...(['document.look', 'document.ok', 'document.rejected'] as const),
  ...(['driver.open', 'driver.portrait', 'driver.interview', 'driver.interview_passed'] as const),
  ...(['driver.test_passed', 'driver.test_failed', 'driver.approved', 'driver.rejected'] as const),
  ...(['driver.suspend', 'driver.lift', 'driver.portrait_ok', 'driver.portrait_rejected'] as const),
  ...(['account.bar_cash', 'account.suspend', 'account.lift'] as const),
  ...(['case.attach', 'job.offer', 'service.pause', 'service.resume'] as const),
  ...(['account.find', 'account.hand_back', 'account.allow_cash'] as const),
  ...(['legal.privacy', 'legal.terms', 'legal.precontract'] as const),
  ...(['account.move', 'account.stop_move', 'job.unseal', 'job.suspend_departed'] as const),
  ...(['account.make_manager', 'account.remove_manager'] as const),
  ...(['account.make_agent', 'account.remove_agent'] as const),
  ...(['restaurant.add', 'restaurant.open', 'restaurant.edit', 'restaurant.commission', 'restaurant.import'] as const),
  ...(['restaurant.suspend', 'restaurant.lift', 'restaurant.close', 'restaurant.reopen'] as const),
  ...(['restaurant.invite', 'restaurant.transfer', 'restaurant.withdraw', 'restaurant.remove_member'] as const),
  ...(['category.add', 'category.change', 'category.delete'] as const),
]);
export type AgentAction = z.infer<typeof agentAction>;

/** One look or action. Whatever does not apply to it, or has since been deleted, is null. */
export const recordEntry = z.object({
  id: z.string(),
  at: instant,
  /** As in the list of agents. Unlike their name, it never changes. */
  agent: id,
  agentName: z.string().nullable(),
  action: agentAction,
  ticket: z.object({ id, reference: z.string() }).nullable(),
  trip: trip.nullable(),
  applicationId: id.nullable(),
  /** Of the applicant, account or restaurant. */
  name: z.string().nullable(),
  /** Why a manager opened a seal. */
  sealReason: z.string().nullable(),
});
export type RecordEntry = z.infer<typeof recordEntry>;

import { DAY } from '@moto/contract/policy';
import { eq } from 'drizzle-orm';
import type { Host } from '../platform/host';
import { wholeList } from '../platform/paging';
import type { Platform } from '../platform/platform';
import { publishAverages } from './averages';
import { blockDriverOf, blocksBy, liftBlock } from './blocks';
import { publishFoodAverages } from './food-averages';
import { feedbackOn, jobsToRate, rate, ratingsBy } from './ratings';
import { ratings } from './tables';

export function registerFeedback({ api, due }: Host, s: Platform): void {
  api.creates('POST /ratings', {
    create: ({ caller, body }, id) => rate(s, caller.id, id, body),
    replay: async ({ caller }, id) => (await ratingsBy(s, caller.id, eq(ratings.id, id)))[0],
  });
  api.route('GET /ratings/due', async ({ caller }) => wholeList(await jobsToRate(s, caller.id)));
  api.route('GET /jobs/:id/feedback', ({ caller, params }) => feedbackOn(s, caller.id, params.id));
  api.route('GET /blocks', async ({ caller }) => wholeList(await blocksBy(s, caller.id)));
  api.route('PUT /blocks/:id', async ({ caller, params }) => {
    await blockDriverOf(s, caller.id, params.id);
    return {};
  });
  api.route('DELETE /blocks/:id', async ({ caller, params }) => {
    await liftBlock(s, caller.id, params.id);
    return {};
  });

  due.every('feedback.publish-averages', DAY, () => publishAverages(s));
  due.every('feedback.publish-food-averages', DAY, () => publishFoodAverages(s));
}

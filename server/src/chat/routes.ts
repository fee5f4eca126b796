import type { Host } from '../platform/host';
import { wholeList } from '../platform/paging';
import type { Platform } from '../platform/platform';
import { markRead, sendMessage } from './messages';
import { chatView, sentMessage, unreadThreads } from './views';

export function registerChat({ api }: Host, s: Platform): void {
  api.route('GET /jobs/:id/messages', ({ caller, params, query }) => chatView(s, caller.id, params.id, query.to));
  api.creates('POST /jobs/:id/messages', {
    create: ({ caller, params, body }, id) => sendMessage(s, { id, jobId: params.id, authorId: caller.id }, body),
    replay: ({ params }, id) => sentMessage(s, params.id, id),
  });
  api.route('POST /messages/:id/read', async ({ caller, params }) => {
    await markRead(s, caller.id, params.id);
    return {};
  });
  api.route('GET /messages/unread', async ({ caller }) => wholeList(await unreadThreads(s, caller.id)));
}

import type { Host } from '../platform/host';
import { wholeList } from '../platform/paging';
import type { Platform } from '../platform/platform';
import { addAddress, addressesOf, deleteAddress, findAddress, replaceAddress } from './addresses';

export function registerAddresses({ api }: Host, s: Platform): void {
  api.route('GET /addresses', async ({ caller }) => wholeList(await addressesOf(s, caller.id)));
  api.creates('POST /addresses', {
    create: ({ caller, body }, id) => addAddress(s, caller.id, { id, ...body }),
    replay: ({ caller }, id) => findAddress(s, caller.id, id),
  });
  api.route('PUT /addresses/:id', ({ caller, params, body }) => replaceAddress(s, caller.id, { ...params, ...body }));
  api.route('DELETE /addresses/:id', async ({ caller, params }) => {
    await deleteAddress(s, caller.id, params.id);
    return {};
  });
}

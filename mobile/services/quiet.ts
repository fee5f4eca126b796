import { SECOND } from '@moto/contract/policy';
import { queryClient } from './queryClient';

const LOOK_EVERY_MS = 100;
const PATIENCE_MS = 3 * SECOND;

const awaited = (): number =>
  queryClient.isFetching({ predicate: ({ queryKey, state }) => String(queryKey[0]).startsWith('GET ') && !state.data });

/** Resolves once the screen has its first data, for big downloads that would otherwise hold that data up. */
export async function whenQuiet(): Promise<void> {
  const giveUpAt = Date.now() + PATIENCE_MS;
  do await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS));
  while (awaited() > 0 && Date.now() < giveUpAt);
}

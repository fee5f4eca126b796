import { useMe } from '@/store/store';
import { observable, useObservable } from '@/utils/observable';

const drafts = observable<Record<string, string>>({});

/** What this user has typed in a ticket and not sent. It outlasts a look at another ticket. */
export function useDraft(ticketId: string): [string, (text: string) => void] {
  const key = `${useMe().id} ${ticketId}`;
  return [useObservable(drafts)[key] ?? '', (text) => drafts.set({ ...drafts.get(), [key]: text })];
}

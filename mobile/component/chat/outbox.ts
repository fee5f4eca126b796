// Messages wait here through a dead zone. They may hold the door, so they are never written to the device's storage.
import type { MessageInput } from '@moto/contract/chat';
import type { Party } from '@moto/contract/jobs';
import { SECOND } from '@moto/contract/policy';
import { nanoid } from '@reduxjs/toolkit';
import { isRefusal } from '@/services/attempts';
import { problemCode } from '@/services/errors';
import { isShowing } from '@/services/navigation';
import { whenOnline } from '@/services/network';
import { showError } from '@/services/toast';
import { store } from '@/store/store';
import { observable, useObservable } from '@/utils/observable';
import { postMessage, refreshChat } from './queries';

const RETRY_MS = 3 * SECOND;

export interface UnsentMessage {
  /** Its Idempotency-Key. Every try has the same one, so it arrives once. */
  key: string;
  jobId: string;
  body: MessageInput & { to: Party };
  /** Why the server refused it. It then stays on the screen until its writer discards it. */
  refusal?: unknown;
}

const outbox = observable<UnsentMessage[]>([]);
let sending = false;

store.subscribe(() => {
  if (!store.getState().session.token && outbox.get().length > 0) outbox.set([]);
});

export function discardMessage(key: string): void {
  outbox.set(outbox.get().filter((message) => message.key !== key));
}

async function trySending({ key, jobId, body }: UnsentMessage): Promise<void> {
  try {
    await postMessage(jobId, body, key);
    discardMessage(key);
  } catch (error) {
    if (!isRefusal(error) && problemCode(error) !== 'too_many_messages')
      return new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    outbox.set(outbox.get().map((message) => (message.key === key ? { ...message, refusal: error } : message)));
    if (!isShowing('Chat', jobId)) showError(error);
    void refreshChat(jobId);
  }
}

const nextToSend = (): UnsentMessage | undefined => outbox.get().find(({ refusal }) => !refusal);

/** Sends one message at a time, so that they arrive in the order in which they were written. */
async function sendAll(): Promise<void> {
  sending = true;
  while (nextToSend()) {
    await whenOnline();
    const message = nextToSend();
    if (message) await trySending(message);
  }
  sending = false;
}

export function sendMessage(jobId: string, body: UnsentMessage['body']): void {
  outbox.set([...outbox.get(), { key: nanoid(), jobId, body }]);
  if (!sending) void sendAll();
}

export function useUnsentMessages(jobId: string, to: Party): UnsentMessage[] {
  return useObservable(outbox).filter((message) => message.jobId === jobId && message.body.to === to);
}

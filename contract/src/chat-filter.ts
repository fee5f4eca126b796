import type { MessageContent } from './chat';
import { textsWithoutContactDetails } from './text-filter';

/** Enough for a number with its country code, sent a digit at a time. */
const EARLIER_MESSAGES_READ = 13;

export function typedPartsOf({ text, substitute }: MessageContent): string[] {
  if (substitute) return [substitute.soldOut, substitute.instead];
  return text === undefined ? [] : [text];
}

/**
 * Filters a message together with its writer's earlier ones in that thread, so that a number cannot be sent in pieces.
 * `revised` has the earlier messages that turn out to hold the start of such a number.
 */
export function filterMessage<Earlier extends MessageContent>(
  message: MessageContent,
  earlier: readonly Earlier[],
): { content: MessageContent; revised: Map<Earlier, MessageContent> } {
  // A message that was removed whole is skipped, so that sending the last piece again is caught again.
  const recent = earlier.filter((each) => /[^•]/.test(typedPartsOf(each).join(''))).slice(-EARLIER_MESSAGES_READ);
  const parts = textsWithoutContactDetails([...recent, message].flatMap(typedPartsOf));
  const nextPart = (): string => parts.shift() ?? '';
  function filtered({ reply, substitute }: MessageContent): MessageContent {
    if (substitute) return { substitute: { soldOut: nextPart(), instead: nextPart() } };
    return reply ? { reply } : { text: nextPart() };
  }

  const revised = new Map<Earlier, MessageContent>();
  for (const each of recent) {
    const now = filtered(each);
    if (typedPartsOf(now).join() !== typedPartsOf(each).join()) revised.set(each, now);
  }
  return { content: filtered(message), revised };
}

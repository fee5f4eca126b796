import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Gathers items while a write is under way, so a lone item is written at once and a flood in few statements. After
 * writing several it gathers for `pauseMs` more. The returned function resolves when its item has been written.
 */
export function createBatcher<Item>(
  write: (items: Item[]) => Promise<void>,
  pauseMs: number,
): (item: Item) => Promise<void> {
  let gathering: { items: Item[]; written: Promise<void> } | undefined;
  let previous: Promise<unknown> = Promise.resolve();

  return (item) => {
    if (!gathering) {
      const items: Item[] = [];
      const written = previous.then(() => {
        gathering = undefined;
        return write(items);
      });
      previous = written.catch(() => undefined).then(() => (items.length > 1 ? sleep(pauseMs) : undefined));
      gathering = { items, written };
    }
    gathering.items.push(item);
    return gathering.written;
  };
}

export interface Random {
  between(low: number, high: number): number;
  normal(): number;
  pick<Item>(items: readonly Item[]): Item;
}

/** Park and Miller's generator: the same numbers on every machine. */
export function seeded(seed: number): Random {
  let state = seed;
  const next = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  next();
  return {
    between: (low, high) => low + next() * (high - low),
    normal: () => Math.sqrt(-2 * Math.log(next())) * Math.cos(2 * Math.PI * next()),
    pick: (items) => items[Math.floor(next() * items.length)]!,
  };
}

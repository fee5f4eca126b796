type Fields = Record<string, unknown>;

export interface Edits<Value> {
  /** What both devices started from. */
  base: Value;
  mine: Value;
  theirs: Value;
}

export const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);
const isFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

/** An allergen is its own key. A choice or an option goes by its id, or by its name while it is new. */
function keyed(list: unknown[], base: unknown[]): Fields {
  const keyOf = (entry: unknown): unknown => {
    if (!isFields(entry)) return entry;
    return base.some((old) => isFields(old) && old.id === entry.id) ? entry.id : entry.name;
  };
  // The prefix keeps a name such as "2" from being sorted as an index.
  return Object.fromEntries(list.map((entry) => [`:${String(keyOf(entry))}`, entry]));
}

function mergeValues({ base, mine, theirs }: Edits<unknown>, onClash: 'mine' | 'theirs'): unknown {
  if (isSame(mine, base)) return theirs;
  if (isSame(theirs, base)) return mine;
  if (Array.isArray(mine) && Array.isArray(theirs)) {
    const old: unknown[] = Array.isArray(base) ? base : [];
    const merged = mergeEdits({ base: keyed(old, old), mine: keyed(mine, old), theirs: keyed(theirs, old) }, onClash);
    return Object.values(merged).filter((entry) => entry !== undefined);
  }
  if (isFields(mine) && isFields(theirs))
    return mergeEdits({ base: isFields(base) ? base : {}, mine, theirs }, onClash);
  return onClash === 'mine' ? mine : theirs;
}

/** Keeps what either device changed, down to one allergen or one option's price. `onClash` wins where both did. */
export function mergeEdits<Value extends Fields>(
  { base, mine, theirs }: Edits<Value>,
  onClash: 'mine' | 'theirs',
): Value {
  const merged = Object.keys({ ...mine, ...theirs }).map((key) => [
    key,
    mergeValues({ base: base[key], mine: mine[key], theirs: theirs[key] }, onClash),
  ]);
  return Object.fromEntries(merged) as Value;
}

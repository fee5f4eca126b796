import { observable } from '@/utils/observable';

/** The id of the order that was last placed on this phone. */
export const lastPlaced = observable<string | null>(null);

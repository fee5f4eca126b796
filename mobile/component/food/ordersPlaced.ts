import { observable } from '@/utils/observable';

/** How many orders this run of the app has placed. */
export const ordersPlaced = observable(0);

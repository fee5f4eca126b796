/** The order was delivered, or the ride completed. */
export function wasFulfilled(status: string): boolean {
  return status === 'delivered' || status === 'completed';
}

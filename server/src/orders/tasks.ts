export const orderTasks = {
  unanswered: 'orders.unanswered',
  preparing: 'orders.preparing',
  findCourier: 'orders.find-courier',
} as const;

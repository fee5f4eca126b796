export const orderTasks = {
  toKitchen: 'orders.to-kitchen',
  hopeless: 'orders.hopeless',
  unanswered: 'orders.unanswered',
  preparing: 'orders.preparing',
  findCourier: 'orders.find-courier',
} as const;

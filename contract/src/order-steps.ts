/** What a customer follows, from the first step to the last. */
export const orderSteps = ['placed', 'accepted', 'preparing', 'picked_up', 'arriving', 'delivered'] as const;

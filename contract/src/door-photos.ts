import { byId, nothing } from './common';
import { limits } from './limits';
import { signedIn, type RouteTable } from './route';

export const doorPhotoRoutes = {
  'PUT /orders/:id/door-photo': {
    summary:
      'Show where I left an order whose customer asked for that, within a day of delivery. The first photo stands.',
    roles: ['driver'],
    params: byId,
    uploadBytes: limits.photoBytes,
    response: nothing,
  },
  'GET /orders/:id/door-photo': {
    summary: "That photo, for the order's customer, until `doorPhotoUntil`",
    roles: signedIn,
    params: byId,
    response: 'image/webp',
  },
  'GET /desk/jobs/:id/door-photo': {
    summary: 'That photo, while its order has an open case or alert. Each look is recorded.',
    roles: ['agent'],
    params: byId,
    response: 'image/webp',
  },
} as const satisfies RouteTable;

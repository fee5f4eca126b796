/** The route that reads one job of each kind. */
export const jobRoutes = { order: 'GET /orders/:id', ride: 'GET /rides/:id' } as const;

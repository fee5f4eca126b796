import type { RouteTable } from './route';

export const partnerRoutes = {} as const satisfies RouteTable;

export const partnerProblems = {} as const;

export const partnerEvents = {} as const;

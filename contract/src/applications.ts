import type { RouteTable } from './route';

export const applicationRoutes = {} as const satisfies RouteTable;

export const applicationProblems = {} as const;

export const applicationEvents = {} as const;

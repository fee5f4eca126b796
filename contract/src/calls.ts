import type { RouteTable } from './route';

export const callRoutes = {} as const satisfies RouteTable;

export const callProblems = {} as const;

export const callEvents = {} as const;

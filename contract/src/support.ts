import type { RouteTable } from './route';

export const supportRoutes = {} as const satisfies RouteTable;

export const supportProblems = {} as const;

export const supportEvents = {} as const;

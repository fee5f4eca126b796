import type { RouteTable } from './route';

export const deskRoutes = {} as const satisfies RouteTable;

export const deskProblems = {} as const;

export const deskEvents = {} as const;

import type { RouteTable } from './route';

export const feedbackRoutes = {} as const satisfies RouteTable;

export const feedbackProblems = {} as const;

import type { z } from 'zod';

export const roles = ['customer', 'driver', 'partner', 'agent'] as const;
export type Role = (typeof roles)[number];

/** Every account can order, so a customer's routes are open to all four roles. */
export const signedIn = [...roles] as const;

/** Spread it into a route that only managers may use. Other agents get 403. */
export const asManager = { roles: ['agent'], managersOnly: true } as const;

export type RouteKey = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export interface RouteSpec {
  summary: string;
  roles: readonly Role[] | 'public';
  managersOnly?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request is multipart, with one part named `file` of at most this many bytes. */
  uploadBytes?: number;
  /** The view is an allow-list: a field it does not name never leaves the server. A media type means raw bytes. */
  response: z.ZodType | `${string}/${string}`;
  /** Answers 201 and honours `Idempotency-Key`. */
  creates?: true;
  /** Its work or its answer can be large, so a user's heavy requests run one at a time. */
  heavy?: true;
}

export type RouteTable = Record<RouteKey, RouteSpec>;

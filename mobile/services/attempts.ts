import { nanoid } from '@reduxjs/toolkit';
import { hashKey } from '@tanstack/react-query';
import { ApiError } from './errors';

/** A try at a request whose outcome is not known yet. Keep it until the request succeeds or is refused. */
export interface Attempt {
  idempotencyKey: string;
  request: string;
}

export const requestHash = (request: unknown): string => hashKey([request]);

/** The earlier attempt if it was at this very request, so that the server creates nothing twice. Otherwise a new one. */
export function attemptAt(request: unknown, earlier: Attempt | null | undefined): Attempt {
  const hash = requestHash(request);
  return earlier?.request === hash ? earlier : { request: hash, idempotencyKey: nanoid() };
}

/** Only then is it certain that the request did nothing. A rate limit answers before the attempt is looked up. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status >= 400 && error.status < 500 && error.status !== 429;
}

import type { ProblemBody, ProblemCode, ProblemDetails } from '@moto/contract/problems';
import { t } from 'i18next';

/** A refusal by the server, or `network` when no answer came. */
export class ApiError extends Error {
  readonly code: ProblemCode | 'network';
  /** 0 when no answer came. */
  readonly status: number;
  readonly details: ProblemDetails;

  constructor(problem?: ProblemBody) {
    super(problem?.code ?? 'network');
    this.code = problem?.code ?? 'network';
    this.status = problem?.status ?? 0;
    this.details = problem ?? {};
  }
}

export function problemCode(error: unknown): ApiError['code'] | undefined {
  return error instanceof ApiError ? error.code : undefined;
}

/** What to tell the user, in their language. A newer server may send a code that this app has no words for. */
export function errorMessage(error: unknown): string {
  return t([`problems.${problemCode(error) ?? 'server_error'}`, 'problems.server_error']);
}

import { problemStatuses, type ProblemBody, type ProblemCode, type ProblemDetails } from '@moto/contract/problems';

/** A refusal that the caller is meant to see. */
export class Problem extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly details: ProblemDetails = {},
  ) {
    super(code);
  }

  get body(): ProblemBody {
    const title = this.code.replaceAll('_', ' ');
    return { ...this.details, title, status: problemStatuses[this.code], code: this.code };
  }
}

/** What is not yours answers exactly like what does not exist, so look it up with its owner and pass it here. */
export function orNotFound<Value>(value: Value | null | undefined, code: ProblemCode = 'not_found'): Value {
  if (value === undefined || value === null) throw new Problem(code);
  return value;
}

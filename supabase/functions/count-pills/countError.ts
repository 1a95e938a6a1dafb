import type { CountErrorCode } from './contract.ts';

/** A refusal that the caller is told about, as opposed to a fault in the function. */
export class CountError extends Error {
  constructor(
    readonly code: CountErrorCode,
    message: string,
  ) {
    super(message);
  }
}

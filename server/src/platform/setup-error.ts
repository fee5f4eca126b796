/** A mistake that the operator can mend. The command prints the message alone, with no stack. */
export class SetupError extends Error {}

/** A fault that the operator can put right. Its message says how. */
export class MapError extends Error {}

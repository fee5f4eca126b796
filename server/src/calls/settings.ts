export interface CallSettings {
  /** The proxy numbers, in E.164. */
  pool: readonly string[];
}

/** Made-up numbers that no carrier routes. */
export const standInCalls: CallSettings = {
  pool: Array.from({ length: 20 }, (_, index) => `+9085000000${String(index + 1).padStart(2, '0')}`),
};

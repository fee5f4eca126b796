export type ImportStep = 'reading' | 'addresses' | 'tiles' | 'routes';

/** Each step is reported from a share of 0 to a share of 1. */
export type OnProgress = (step: ImportStep, share: number) => void;

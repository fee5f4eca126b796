import type { JobListener } from '../jobs/services';

export const followJobWithCalls: JobListener = () => Promise.resolve();

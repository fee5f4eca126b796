import type { JobListener } from '../jobs/services';

export const alertAgents: JobListener = () => Promise.resolve();

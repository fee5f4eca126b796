import type * as Web from './build.web';

// A phone has the whole app in its bundle, and its store brings the updates.
export const keepBuild: typeof Web.keepBuild = () => Promise.resolve();
export const watchForNewBuild: typeof Web.watchForNewBuild = () => undefined;
export const restartForPart: typeof Web.restartForPart = (error) => Promise.reject(error);

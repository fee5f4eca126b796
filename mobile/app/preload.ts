import type * as Web from './preload.web';

/** A phone has every screen in its bundle already. */
export const preloadScreens: typeof Web.preloadScreens = () => Promise.resolve();

/** A phone has no page to close, and no address bar. */
export const usePageGuard: (dirty: boolean) => () => void = () => () => undefined;

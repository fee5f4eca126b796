import type * as Phone from './backButton';

/** The browser's back button stays the browser's. */
export const onBackButton: typeof Phone.onBackButton = () => () => undefined;

import type * as Phone from './SheetGap';

/** A CSS transition, which keeps the animation library out of the first download. */
export const SheetGap: typeof Phone.SheetGap = ({ height }) => (
  <div style={{ height, transition: 'height 250ms', pointerEvents: 'none' }} />
);

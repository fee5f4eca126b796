import type { ReactNode } from 'react';
import { SheetGrip } from '@/component/common';
import type { SheetLiftProps } from './SheetLift';

/** A CSS transition, which keeps the animation and gesture libraries out of the first download. */
export function SheetLift({ travel, raised, onChange }: SheetLiftProps): ReactNode {
  return (
    <>
      <div style={{ height: raised ? 0 : travel, transition: 'height 250ms', pointerEvents: 'none' }} />
      <SheetGrip raised={raised} onChange={onChange} />
    </>
  );
}

import { useRef, type ReactNode } from 'react';
import type { SheetLiftProps } from './SheetLift';

const SWIPE_PX = 16;

/** A CSS transition, which keeps the animation and gesture libraries out of the first download. */
export function SheetLift({ travel, raised, onChange, children }: SheetLiftProps): ReactNode {
  const touchedAt = useRef(0);
  return (
    <>
      <div style={{ height: raised ? 0 : travel, transition: 'height 250ms', pointerEvents: 'none' }} />
      <div
        style={{ zIndex: 1, margin: '-24px auto -20px', touchAction: 'none' }}
        onTouchStart={({ touches }) => (touchedAt.current = touches[0]?.clientY ?? 0)}
        onTouchMove={({ touches }) => {
          const moved = (touches[0]?.clientY ?? 0) - touchedAt.current;
          if (Math.abs(moved) > SWIPE_PX) onChange(moved < 0);
        }}
      >
        {children}
      </div>
    </>
  );
}

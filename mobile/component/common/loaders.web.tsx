import type { ReactNode } from 'react';
import type { ShimmerProps } from './loaders';

// This one turns by CSS. Paper's would keep the page's thread busy.
export { ActivityIndicator } from 'react-native';

/** A CSS pulse, which unlike a moving gradient costs the page's thread nothing. */
export function Shimmer({ rows, height }: ShimmerProps): ReactNode {
  return (
    <div className="shimmer">
      {Array.from({ length: rows }, (_, row) => (
        <div key={row} className="mb-3 rounded-card bg-field" style={{ height }} />
      ))}
    </div>
  );
}

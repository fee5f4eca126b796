import type { ReactNode } from 'react';
import type { ShimmerProps } from './loaders';

// Paper's asks for the native animation driver, and a browser warns that it has none.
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

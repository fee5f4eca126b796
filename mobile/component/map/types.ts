import type { Point } from '@moto/contract/common';
import type { ReactNode } from 'react';

/** Zoom is the web map's: 12 shows a district, 15 a few blocks, 17 a street. */
export type Camera = { centre: Point; zoom?: number } | { fit: Point[] };

export interface CanvasProps {
  /** Where the map opens. */
  initialCamera: Camera;
  /** Shown whenever it or `cameraKey` changes. Null leaves the map where it is. */
  camera: Camera | null;
  cameraKey: string;
  insets: { top: number; bottom: number };
  interactive: boolean;
  onGrab: () => void;
  onMoved: (centre: Point) => void;
  children?: ReactNode;
}

export interface PinProps {
  at: Point;
  /** Higher is in front. */
  layer?: number;
  /** The words in a black pill under the marker. */
  label?: string;
  labelAbove?: boolean;
  /** A short cut for a pointer. Whatever it does must also be on offer outside the map. */
  onPress?: () => void;
  children: ReactNode;
}

export interface RouteLineProps {
  points: Point[];
  /** Grey dots, for the part already travelled or not yet certain. */
  dotted?: boolean;
}

export interface AreaCircleProps {
  centre: Point;
  radiusM: number;
  tone?: 'brand' | 'ink';
}

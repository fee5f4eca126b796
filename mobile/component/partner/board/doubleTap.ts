const DOUBLE_TAP_MS = 500;

const lastTaken = { accept: 0, acknowledge: 0, ready: 0 };

/** A card that is answered leaves its lane, and the next slides under the finger: a double tap must not answer both. */
export function unlessDoubleTap(step: keyof typeof lastTaken, take: () => void): void {
  if (Math.abs(Date.now() - lastTaken[step]) < DOUBLE_TAP_MS) return;
  lastTaken[step] = Date.now();
  take();
}

/** Twenty steps a second look smooth on a map, at a third of the work of every frame. */
const STEP_MS = 50;

/** Calls `onStep` with a share that grows to 1 over `durationMs`. Returns a function that stops it. */
export function glide(durationMs: number, onStep: (share: number) => void): () => void {
  const start = Date.now();
  const timer = setInterval(() => {
    const share = Math.min(1, (Date.now() - start + 1) / durationMs);
    if (share === 1) clearInterval(timer);
    onStep(share);
  }, STEP_MS);
  return () => clearInterval(timer);
}

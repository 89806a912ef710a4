/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (progress: number) => void;

/** Returns a function to call after each of `stepCount` steps. */
export function createStepCounter(stepCount: number, onProgress: ProgressListener): () => void {
  let completedCount = 0;
  onProgress(0);
  return () => onProgress(++completedCount / stepCount);
}

import { useState } from 'react';

export interface ActionState<Arguments extends unknown[]> {
  /** Never rejects: a failure is stored in `error`. */
  run: (...args: Arguments) => Promise<void>;
  isRunning: boolean;
  /** Undefined unless the latest run failed. */
  error: unknown;
}

/** Tracks the progress and the failure of an asynchronous user action. */
export function useAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
): ActionState<Arguments> {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>();

  const run = async (...args: Arguments): Promise<void> => {
    setError(undefined);
    setIsRunning(true);
    await action(...args).catch(setError);
    setIsRunning(false);
  };
  return { run, isRunning, error };
}

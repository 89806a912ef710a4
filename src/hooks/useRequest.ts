import { useCallback, useEffect, useState } from 'react';

import type { AppThunk } from '../store/thunk';
import { useAppDispatch } from './useStore';

export interface RequestState<Data> {
  /** Undefined until the first response and after a failure. A reload keeps the previous value. */
  data: Data | undefined;
  /** Undefined unless the latest attempt failed. */
  error: unknown;
  isLoading: boolean;
  reload: () => void;
}

interface Outcome<Data> {
  thunk: AppThunk<Promise<Data>>;
  attemptIndex: number;
  data?: Data;
  error?: unknown;
}

/** Dispatches `thunk` on mount and whenever its identity changes, so memoize it. */
export function useRequest<Data>(thunk: AppThunk<Promise<Data>>): RequestState<Data> {
  const dispatch = useAppDispatch();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [latestOutcome, setLatestOutcome] = useState<Outcome<Data>>();

  useEffect(() => {
    let isCurrent = true;
    dispatch(thunk).then(
      (data) => isCurrent && setLatestOutcome({ thunk, attemptIndex, data }),
      (error: unknown) => isCurrent && setLatestOutcome({ thunk, attemptIndex, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, thunk, attemptIndex]);

  const reload = useCallback(() => setAttemptIndex((index) => index + 1), []);
  const outcome = latestOutcome?.thunk === thunk ? latestOutcome : undefined;
  const isLoading = outcome?.attemptIndex !== attemptIndex;
  return { data: outcome?.data, error: isLoading ? undefined : outcome?.error, isLoading, reload };
}

import type { AppThunk, ThunkExtra } from '../thunk';

const queueByStore = new WeakMap<ThunkExtra, Promise<unknown>>();

/**
 * Runs `thunk` after all earlier transitions of the same store, so that sign-in, unlock, lock and
 * sign-out never interleave. A transition that awaits another one deadlocks.
 */
export function runTransition<Result>(thunk: AppThunk<Promise<Result>>): AppThunk<Promise<Result>> {
  return (dispatch, _getState, extra) => {
    const result = (queueByStore.get(extra) ?? Promise.resolve()).then(() => dispatch(thunk));
    queueByStore.set(extra, Promise.allSettled([result]));
    return result;
  };
}

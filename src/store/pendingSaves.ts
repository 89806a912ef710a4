import type { AppThunk } from './thunk';

/** Lists the saves that have been requested and have not settled. */
export function listPendingSaves(): AppThunk<Promise<unknown>[]> {
  return (_dispatch, _getState, { pendingSaves }) => [...pendingSaves];
}

/** Counts `save` as pending until it settles. The database stays open that long. */
export function trackSave<Result>(save: Promise<Result>): AppThunk<Promise<Result>> {
  return (_dispatch, _getState, { pendingSaves }) => {
    pendingSaves.add(save);
    return save.finally(() => pendingSaves.delete(save));
  };
}

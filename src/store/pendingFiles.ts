import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { dataSessionClosed } from './dataSession';
import { getMaterialFiles } from './materialFiles';
import type { AppThunk } from './thunk';

const slice = createSlice({
  name: 'pendingFiles',
  initialState: 0,
  reducers: { countChanged: (_state, { payload }: PayloadAction<number>) => payload },
  extraReducers: (builder) => builder.addCase(dataSessionClosed, () => 0),
});

export const pendingFilesReducer = slice.reducer;

/** Copies the number of files that await upload into the state until the session is detached. */
export function mirrorPendingFiles(): AppThunk {
  return (dispatch, getState, { dataSession }) => {
    const session = dataSession.get();
    const files = dispatch(getMaterialFiles());
    let latestRequest: Promise<number | null>;

    const updateCount = async (): Promise<void> => {
      // A failed read keeps the last count. Adding or opening a file reports such failures.
      const request = (latestRequest = files.countPendingUploads().catch(() => null));
      const count = await request;
      if (count === null || request !== latestRequest || dataSession.current !== session) return;
      if (count !== getState().pendingFileCount) dispatch(slice.actions.countChanged(count));
    };

    files.subscribe(() => void updateCount());
    void updateCount();
  };
}

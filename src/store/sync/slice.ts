import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncStatus } from '../../sync/syncController';
import { dataSessionClosed } from '../dataSession';

const initialState: SyncStatus = {
  pendingCount: 0,
  isRunning: false,
  isOffline: false,
  needsSignIn: false,
  hasError: false,
  lastError: null,
  lastSuccessAt: null,
  firstDownload: null,
  quarantinedCount: 0,
  conflictNotices: [],
};

const slice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStatusChanged: (_state, { payload }: PayloadAction<SyncStatus>) => payload,
  },
  extraReducers: (builder) => builder.addCase(dataSessionClosed, () => initialState),
});

export const { syncStatusChanged } = slice.actions;
export const syncReducer = slice.reducer;

import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { RootState } from '.';
import type { Ports } from '../ports';
import type { DataSessionHolder } from './dataSession';
import type { DraftStore } from './drafts';

export interface ThunkExtra {
  ports: Ports;
  dataSession: DataSessionHolder;
  drafts: DraftStore;
  pendingSaves: Set<Promise<unknown>>;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

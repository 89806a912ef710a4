import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { RootState } from '.';
import type { Ports } from '../ports';
import type { DataSessionHolder } from './dataSession';

export interface ThunkExtra {
  ports: Ports;
  dataSession: DataSessionHolder;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Ports } from '../ports';
import { DataSessionHolder } from './dataSession';
import { DraftStore } from './drafts';
import { pendingFilesReducer } from './pendingFiles';
import { preferencesReducer } from './preferences';
import { recordsReducer } from './records/reducer';
import { schoolsReducer } from './schools/slice';
import { sessionReducer } from './session/slice';
import { syncReducer } from './sync/slice';
import type { ThunkExtra } from './thunk';

const rootReducer = combineReducers({
  pendingFileCount: pendingFilesReducer,
  preferences: preferencesReducer,
  records: recordsReducer,
  schools: schoolsReducer,
  session: sessionReducer,
  sync: syncReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(ports: Ports): AppStore {
  const extraArgument: ThunkExtra = {
    ports,
    dataSession: new DataSessionHolder(),
    drafts: new DraftStore(ports.crypto),
    pendingSaves: new Set(),
  };
  return configureStore({
    reducer: rootReducer,
    // The state holds decrypted records, which a browser extension must not receive.
    devTools: false,
    // Both checks would traverse every loaded record on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

import { createAction } from '@reduxjs/toolkit';

import type { RecordsChangedEvent } from '../storage/recordRepository';
import type { DataSession } from '../sync/dataSession';
import { getMaterialFiles } from './materialFiles';
import { eraseOrphans } from './records/eraseOrphans';
import type { AppThunk } from './thunk';

/** Every slice that holds user data resets on this action. */
export const dataSessionClosed = createAction('dataSession/closed');
export const recordsChanged = createAction<RecordsChangedEvent>('dataSession/recordsChanged');

/** Keeps the open `DataSession`, and with it the keys, outside the Redux state. */
export class DataSessionHolder {
  current: DataSession | null = null;

  get(): DataSession {
    if (!this.current) throw new Error('No DataSession is attached; the app is locked.');
    return this.current;
  }
}

export function attachDataSession(session: DataSession): AppThunk {
  return (dispatch, _getState, { dataSession }) => {
    dataSession.current = session;
    // The files must observe erasures and server restores from the first sync cycle on.
    dispatch(getMaterialFiles());
    // After a failure the erasures stay pending, and the next unlock retries.
    const startOrphanErasure = (): void => void Promise.allSettled([eraseOrphans(session.records)]);
    startOrphanErasure();
    session.records.subscribe((event) => {
      if (dataSession.current !== session) return;
      dispatch(recordsChanged(event));
      if (event.erased.length > 0) startOrphanErasure();
    });
  };
}

/** Drops all decrypted records from the state and closes the attached session, if any. */
export function detachDataSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { dataSession }) => {
    const session = dataSession.current;
    if (session) dispatch(getMaterialFiles()).stop();
    dataSession.current = null;
    dispatch(dataSessionClosed());
    await session?.close();
  };
}

import type { DataSession } from '../sync/dataSession';
import { MaterialFiles } from '../sync/files';
import type { AppThunk } from './thunk';

const filesBySession = new WeakMap<DataSession, MaterialFiles>();

/** Returns the files of the attached session. The first call starts their transfers. */
export function getMaterialFiles(): AppThunk<MaterialFiles> {
  return (_dispatch, _getState, { ports, dataSession }) => {
    const session = dataSession.get();
    const files = filesBySession.get(session) ?? new MaterialFiles(ports, session);
    filesBySession.set(session, files);
    return files;
  };
}

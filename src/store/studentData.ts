import { selectStudentRecords } from '../domain/evaluation';
import type { Student, TableRecord } from '../domain/records';
import { readStoredRecords } from './records/thunks';
import { loadHistory } from './sync/thunks';
import type { AppThunk } from './thunk';

export interface StudentData {
  /** Every stored record of the class, for looking up the assessment of a grade. */
  classRecords: TableRecord[];
  records: TableRecord[];
  /** Earlier states of `records` from the audit log, or null if the server is unreachable. */
  earlierRecords: TableRecord[] | null;
}

export function loadStudentData({ id, classId }: Student): AppThunk<Promise<StudentData>> {
  return async (dispatch) => {
    const classRecords = await dispatch(readStoredRecords(classId));
    const records = selectStudentRecords(classRecords, id);

    const loadEarlierStates = async ({ table, record }: TableRecord): Promise<TableRecord[]> => {
      const history = await dispatch(loadHistory(table, record.id));
      return history
        .filter((entry) => entry.record && entry.record.version < record.version)
        .map((entry) => ({ table, record: entry.record }) as TableRecord);
    };
    const earlierRecords = await Promise.all(
      records.filter(({ record }) => record.version > 1).map(loadEarlierStates),
    ).then(
      (states) => selectStudentRecords(states.flat(), id),
      () => null,
    );
    return { classRecords, records, earlierRecords };
  };
}

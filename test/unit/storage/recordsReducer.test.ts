import { getPartitionKey } from '../../../src/domain/records';
import { recordsChanged } from '../../../src/store/dataSession';
import { recordsReducer } from '../../../src/store/records/reducer';

const PARTITION = { table: 'students', classId: 'class' } as const;
const KEY = getPartitionKey(PARTITION);

const createStudent = (id, firstName = id) => ({ id, classId: 'class', firstName });
const STATE = { [KEY]: ['a', 'b', 'c'].map((id) => createStudent(id)) };

function applyEvent({ written = [], erasedIds = [] }, state = STATE) {
  const event = {
    written: written.map((record) => ({ table: 'students', record })),
    erased: erasedIds.map((id) => ({ ...PARTITION, id })),
  };
  return recordsReducer(state, recordsChanged(event));
}

const listNames = (state) => state[KEY].map(({ firstName }) => firstName);

test('a written record replaces its previous version at the same index', () => {
  expect(listNames(applyEvent({ written: [createStudent('b', 'new')] }))).toEqual([
    'a',
    'new',
    'c',
  ]);
});

test('a new record is appended', () => {
  expect(listNames(applyEvent({ written: [createStudent('d')] }))).toEqual(['a', 'b', 'c', 'd']);
});

test('an erased record is removed, and an unknown erased id adds nothing', () => {
  expect(listNames(applyEvent({ erasedIds: ['a', 'unknown'] }))).toEqual(['b', 'c']);
});

test('a partition that is not loaded stays unloaded', () => {
  expect(applyEvent({ written: [createStudent('a')] }, {})).toEqual({});
});

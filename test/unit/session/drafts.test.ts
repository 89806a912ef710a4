import { DraftStore } from '../../../src/store/drafts';
import { createTestKeys } from '../../support/dataPorts';
import { createTestPorts } from '../../support/ports';

const teacherKeys = createTestKeys();
const colleagueKeys = { ...teacherKeys, uid: 'colleague' };

let drafts;
beforeEach(async () => {
  drafts = new DraftStore(createTestPorts().crypto);
  drafts.values.set('reason', 'Dentist');
  await drafts.encryptDrafts(teacherKeys);
  await drafts.decryptDrafts(colleagueKeys);
});

test('another account receives no drafts', () => {
  expect(drafts.values.size).toBe(0);
});

test("drafts outlast another account's session", async () => {
  await drafts.encryptDrafts(colleagueKeys);
  await drafts.decryptDrafts(teacherKeys);
  expect(drafts.values.get('reason')).toBe('Dentist');
});

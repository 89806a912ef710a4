import { CLASS_ID, createRecord } from '../test/support/records';
import { expect } from './support';
import { test } from './support/persistentProfile';

const BATCH_SIZE = 20;
/** Chromium reserves space for a file in advance, so several saves may still fit. */
const MAX_BATCH_COUNT = 100;

test.use({ expectedErrors: /No space available/ });

test('a full disk fails a save as a whole, and saving resumes once there is space', async ({
  profile,
}) => {
  const device = await profile.launchBrowser();
  await device.signIn();
  await device.syncNow();
  await device.page.evaluate(() => appDriver.getDataSession().sync.stop());
  const saveBatch = () =>
    device.saveRecords({
      notes: Array.from({ length: BATCH_SIZE }, () =>
        createRecord('notes', { text: 'x'.repeat(10_000) }),
      ),
    });
  const client = await device.context.newCDPSession(device.page);
  const { origin } = new URL(device.page.url());
  await saveBatch();

  await client.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  let savedBatchCount = 1;
  const fillDisk = async () => {
    for (; savedBatchCount < MAX_BATCH_COUNT; savedBatchCount++) await saveBatch();
  };
  await expect(fillDisk()).rejects.toThrow();

  await client.send('Storage.overrideQuotaForOrigin', { origin });
  await saveBatch();
  await device.reload();
  expect(await device.loadRecords('notes', CLASS_ID)).toHaveLength(
    (savedBatchCount + 1) * BATCH_SIZE,
  );
});

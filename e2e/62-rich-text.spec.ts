import { CLASS_ID } from '../test/support/records';
import { expect, test } from './support';
import { openLessonPlan } from './support/library';

const getEditor = (page) => page.getByRole('textbox', { name: 'Planned content' });

async function expectStoredContent(teacher, content) {
  await expect.poll(() => teacher.loadRecords('lessons', CLASS_ID)).toMatchObject([{ content }]);
}

// The editor has to drop pasted scripts by itself, also on a host that sends no policy.
test.use({ bypassCSP: true });

test.beforeEach(({ teacher }) => openLessonPlan(teacher));

test('formatted text is saved while typing and survives a reload', async ({ teacher, page }) => {
  await page.getByRole('switch', { name: 'Bold' }).click();
  await page.keyboard.type('Pairs');
  await expectStoredContent(teacher, '<p><strong>Pairs</strong></p>');

  await teacher.reload();
  await expect(getEditor(page).locator('strong')).toHaveText('Pairs');
});

test('pasted HTML is reduced to the stored format and runs nothing', async ({ teacher, page }) => {
  const html = `<p style="color: red" onclick="window.hasRun = true"><b>Task</b> <a href="javascript:void 0">one</a></p>
    <img src="data:," onerror="window.hasRun = true"><script>window.hasRun = true</script>`;
  await getEditor(page).click();
  await getEditor(page).evaluate((editor, pastedHtml) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/html', pastedHtml);
    editor.dispatchEvent(new ClipboardEvent('paste', { clipboardData, cancelable: true }));
  }, html);

  await expectStoredContent(teacher, '<p><strong>Task</strong> one</p>');
  expect(await page.evaluate(() => window.hasRun)).toBeUndefined();
});

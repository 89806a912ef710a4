import { CLASS_ID, createRecord } from '../test/support/records';
import { DESKTOP_VIEWPORT, expect, expectAccessible, test } from './support';
import { openClass } from './support/classes';

const mia = createRecord('students', { firstName: 'Mia', lastName: 'Adler' });
const ben = createRecord('students', { firstName: 'Ben', lastName: 'Berg' });
const planWithBothSeated = createRecord('seatingPlans', {
  seats: [
    { row: 0, col: 0, studentId: mia.id },
    { row: 1, col: 2, studentId: ben.id },
  ],
});

const getDesk = (page, row, seat) => page.getByRole('button', { name: `row ${row}, seat ${seat}` });

async function expectOccupant(page, row, seat, name) {
  await expect(getDesk(page, row, seat)).toHaveAccessibleName(`${name}, row ${row}, seat ${seat}`);
}

async function openSeatingTab(teacher, seatingPlans) {
  await teacher.saveRecords({
    classes: [createRecord('classes')],
    students: [mia, ben],
    seatingPlans,
  });
  await openClass(teacher.page, '7b Maths', 'Seating');
}

async function getCenter(locator) {
  // A trial click waits until the element has stopped moving.
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Pauses the page's timers, so that a slow test runner cannot turn a drag into a long press. */
async function runWithoutTimers(page, runSteps) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await runSteps();
  await page.clock.resume();
}

async function dragByMouse(page, source, target) {
  const start = await getCenter(source);
  const end = await getCenter(target);
  await page.mouse.move(start.x, start.y);
  await runWithoutTimers(page, async () => {
    await page.mouse.down();
    await page.mouse.move(end.x, end.y, { steps: 4 });
  });
  await page.mouse.up();
}

async function dragByTouch(page, source, target) {
  const start = await getCenter(source);
  const end = await getCenter(target);
  const middle = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
  const client = await page.context().newCDPSession(page);
  await runWithoutTimers(page, async () => {
    await client.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
    await client.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [middle] });
    await client.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [end] });
  });
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('acceptance 10: a student dragged to a second seat leaves the first empty', async ({
  teacher,
  page,
}) => {
  await openSeatingTab(teacher, []);
  await page.getByRole('button', { name: 'Create seating plan' }).click();
  await page.getByRole('textbox', { name: 'Rows' }).fill('4');
  await page.getByRole('textbox', { name: 'Desks per row' }).fill('5');
  await page.getByRole('button', { name: 'Create layout' }).click();
  await dragByMouse(page, page.getByRole('button', { name: 'Mia Adler' }), getDesk(page, 1, 1));
  await expectOccupant(page, 1, 1, 'Mia Adler');

  await dragByMouse(page, getDesk(page, 1, 1), getDesk(page, 3, 4));

  await expectOccupant(page, 3, 4, 'Mia Adler');
  await expectOccupant(page, 1, 1, 'Empty desk');
  expect(await teacher.loadRecords('seatingPlans', CLASS_ID)).toMatchObject([
    { rows: 4, cols: 5, seats: [{ row: 2, col: 3, studentId: mia.id }] },
  ]);
  await expectAccessible(page);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a drop on a taken seat swaps both students', async ({ teacher, page }) => {
    await openSeatingTab(teacher, [{ ...planWithBothSeated, teacherView: true }]);

    await dragByTouch(page, getDesk(page, 1, 1), getDesk(page, 2, 3));

    await expectOccupant(page, 2, 3, 'Mia Adler');
    await expectOccupant(page, 1, 1, 'Ben Berg');
  });
});

test.describe('on a PC', () => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  test('the keyboard picks and places a student', async ({ teacher, page }) => {
    await openSeatingTab(teacher, [planWithBothSeated]);

    await getDesk(page, 1, 1).press('Enter');
    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');

    await expectOccupant(page, 1, 2, 'Mia Adler');
  });

  test('a long press opens the quick card', async ({ teacher, page }) => {
    await openSeatingTab(teacher, [planWithBothSeated]);

    await getDesk(page, 1, 1).hover();
    await page.mouse.down();
    await page.clock.runFor(1000);
    await page.mouse.up();

    await expect(page.getByRole('dialog', { name: 'Mia Adler' })).toBeVisible();
  });
});

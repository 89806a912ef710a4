import fs from 'node:fs';
import path from 'node:path';

import { DESKTOP_VIEWPORT, expect, expectAccessible, PHONE_VIEWPORT, test } from './support';

const ROUTES_DIRECTORY = path.join(__dirname, '../src/navigation/routes');

/** Needs an administrator, so 80-school.spec.ts checks it. */
const SCHOOL_ADMIN_PATTERN = 'settings/school';

const VARIANTS = {
  'a phone in German': { viewport: PHONE_VIEWPORT, locale: 'de-DE', colorScheme: 'light' },
  'a PC in the dark theme': { viewport: DESKTOP_VIEWPORT, locale: 'en-GB', colorScheme: 'dark' },
} as const;

/** Reads the route tables as text, because importing them needs React Native. */
function readRoutePatterns() {
  const source = fs
    .readdirSync(ROUTES_DIRECTORY)
    .filter((fileName) => fileName.endsWith('Routes.ts'))
    .map((fileName) => fs.readFileSync(path.join(ROUTES_DIRECTORY, fileName), 'utf8'))
    .join('\n');
  const patterns = [...source.matchAll(/\bpath: '(.*?)'/g)].map(([, pattern]) => pattern);
  expect(patterns).toHaveLength(source.match(/\bcomponent:/g).length);
  return patterns;
}

/** Stores a sample class and returns a URL path for each route. Today's comes last. */
async function prepareRoutePaths(teacher) {
  const [classId] = await teacher.saveSample('oneClass', { studentCount: 6, assessmentCount: 6 });
  const [student] = await teacher.loadRecords('students', classId);
  const [assessment] = await teacher.loadRecords('assessments', classId);
  await teacher.syncNow();
  const params = {
    classId,
    studentId: student.id,
    assessmentId: assessment.id,
    date: '2027-03-10',
    period: '1',
  };
  const getParam = (_match, name) => {
    expect(params).toHaveProperty(name);
    return params[name];
  };
  return readRoutePatterns()
    .filter((pattern) => pattern !== SCHOOL_ADMIN_PATTERN)
    .sort()
    .reverse()
    .map((pattern) => `/${pattern.replace(/:(\w+)/g, getParam)}`);
}

/** Navigates through the history, which unlike a page load needs no unlock. */
async function openRoute(page, routePath) {
  const title = page.getByRole('heading', { level: 1 }).last();
  const previousTitle = await title.elementHandle();
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, routePath);
  await previousTitle.waitForElementState('hidden');
  await expect(title).toBeVisible();
}

async function expectLoadedAndAccessible(page) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expectAccessible(page);
}

/** Checks the other tabs of the open class or lesson. */
async function expectAccessibleTabs(page) {
  const screen = page.getByTestId(/^(class|lesson)-screen$/).filter({ visible: true });
  const tabs = await screen.getByRole('tablist').first().getByRole('tab').all();
  for (const tab of tabs.slice(1)) {
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
    await expectLoadedAndAccessible(page);
  }
}

for (const [variantName, options] of Object.entries(VARIANTS)) {
  test.describe(`on ${variantName}`, () => {
    test.use(options);

    test('no route has a WCAG 2.2 AA violation', async ({ teacher, page }) => {
      test.slow();
      await page.evaluate(() => appDriver.disableAutoLock());

      for (const routePath of await prepareRoutePaths(teacher)) {
        await test.step(routePath, async () => {
          await openRoute(page, routePath);
          await expectLoadedAndAccessible(page);
          await expectAccessibleTabs(page);
        });
      }
    });
  });
}

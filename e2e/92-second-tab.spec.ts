import { expect, expectAccessible, test } from './support';
import { openLessonPlan } from './support/library';
import { requestSignInLink, setUpAccount, unlockApp } from './support/signIn';

const getTakeoverButton = (page) => page.getByRole('button', { name: 'Use Kladde in this tab' });

async function openWaitingTab(context, url) {
  const tab = await context.newPage();
  await tab.goto(url);
  await expect(getTakeoverButton(tab)).toBeVisible();
  return tab;
}

test('a second tab takes over with the text typed in the first', async ({
  teacher,
  page,
  context,
}) => {
  await openLessonPlan(teacher);
  const secondTab = await openWaitingTab(context, page.url());
  await expectAccessible(secondTab);
  await page.getByRole('textbox', { name: 'Topic' }).fill('Fractions');

  await getTakeoverButton(secondTab).click();
  await unlockApp(secondTab, teacher.account.pin);

  await expect(secondTab.getByRole('textbox', { name: 'Topic' })).toHaveValue('Fractions');
  await expect(getTakeoverButton(page)).toBeVisible();
});

test('an e-mail link signs in from a second tab', async ({ page, context, account }) => {
  await page.goto('/');
  const secondTab = await openWaitingTab(context, await requestSignInLink(page, account.email));

  await getTakeoverButton(secondTab).click();
  await setUpAccount(secondTab);

  await expect(secondTab.getByText('No timetable yet')).toBeVisible();
});

test('a waiting tab continues when the active tab is closed', async ({
  teacher,
  page,
  context,
}) => {
  const secondTab = await openWaitingTab(context, '/');

  await page.close();
  await unlockApp(secondTab, teacher.account.pin);

  await expect(secondTab.getByText('No timetable yet')).toBeVisible();
});

test('of two waiting tabs, the one that asks takes over', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Send sign-in link' })).toBeVisible();
  const secondTab = await openWaitingTab(context, '/');
  const thirdTab = await openWaitingTab(context, '/');

  await getTakeoverButton(thirdTab).click();

  await expect(thirdTab.getByRole('button', { name: 'Send sign-in link' })).toBeVisible();
  await expect(getTakeoverButton(secondTab)).toBeVisible();
  await expect(getTakeoverButton(page)).toBeVisible();
});

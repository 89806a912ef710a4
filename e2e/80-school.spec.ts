import { createRecord } from '../test/support/records';
import { createAccount, expect, expectAccessible, fetchEmailLink, test } from './support';
import {
  createSchool,
  createSchoolLogins,
  inviteTeachers,
  openProviderPage,
  saveSchoolName,
  signInAtProvider,
  signInWithSchool,
  submitProviderForm,
} from './support/school';
import { openSettings, pressSettingsRow, signOut } from './support/settings';
import { setUpAccount, signInByLink, unlockApp } from './support/signIn';

const SCHOOL_NAME = 'Goethe School';

// The emulator starts a process for each function at its first call.
test.slow();

test('an administrator creates the school, and an invited teacher joins and is removed', async ({
  teacher,
  page,
  openDevice,
}) => {
  await teacher.saveRecords({ classes: [createRecord('classes')] });
  const { page: adminPage } = await openDevice();
  await createSchool(adminPage, createSchoolLogins().admin, 'Gothe School');
  await saveSchoolName(adminPage, 'Rename school', SCHOOL_NAME);
  await inviteTeachers(adminPage, [teacher.account.email]);

  await teacher.openPath(await fetchEmailLink(teacher.account.email));
  await page.getByRole('button', { name: 'Accept' }).click();
  await openSettings(page);
  await expect(page.getByText('You are a member')).toBeVisible();

  await adminPage.getByRole('button', { name: 'Refresh' }).click();
  const removeButton = adminPage.getByRole('button', { name: `Remove ${teacher.account.email}` });
  await expect(removeButton).toBeVisible();
  await expectAccessible(adminPage);
  await removeButton.click();
  await adminPage.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(adminPage.getByText('No teachers yet')).toBeVisible();

  await teacher.openPath('/settings');
  await expect(page.getByText('No school', { exact: true })).toBeVisible();
  await teacher.syncNow();
  expect(await teacher.loadRecords('classes')).toMatchObject([{ name: '7b' }]);
});

test('a teacher without an address joins with the school account', async ({ page, openDevice }) => {
  const logins = createSchoolLogins();
  const { email } = createAccount();
  const { page: adminPage } = await openDevice();
  await createSchool(adminPage, logins.admin, SCHOOL_NAME);
  await inviteTeachers(adminPage, [email]);
  const link = await fetchEmailLink(email);

  await page.goto(link);
  await expect(page.getByText(`${SCHOOL_NAME} invites you`)).toBeVisible();
  await signInWithSchool(page, logins.teacher);
  await setUpAccount(page);
  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByRole('dialog', { name: 'Join your school' })).toBeHidden();

  await adminPage.getByRole('button', { name: 'Refresh' }).click();
  await expect(adminPage.getByTestId('school-admin-teachers')).toContainText('Tobias Brandt');
  // The link is still unused, so no e-mail account was created.
  expect(await fetchEmailLink(email)).toBe(link);
});

test('a revoked invite is refused, and a new teacher can decline another', async ({
  page,
  openDevice,
}) => {
  const [revokedEmail, email] = [createAccount().email, createAccount().email];
  const { page: adminPage } = await openDevice();
  const invites = adminPage.getByTestId('school-admin-invites');
  await createSchool(adminPage, createSchoolLogins().admin, SCHOOL_NAME);
  await inviteTeachers(adminPage, [revokedEmail, email]);
  await adminPage.getByRole('button', { name: `Revoke the invite to ${revokedEmail}` }).click();
  await adminPage.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect(invites).toContainText('Revoked');

  await page.goto(await fetchEmailLink(revokedEmail));
  await expect(page.getByText('Your school has withdrawn this invite.')).toBeVisible();

  await page.goto(await fetchEmailLink(email));
  await page.getByRole('button', { name: `Or continue as ${email}` }).click();
  await setUpAccount(page);
  await page.getByRole('button', { name: 'Decline' }).click();
  await expect(page.getByRole('dialog', { name: 'Join your school' })).toBeHidden();

  await adminPage.getByRole('button', { name: 'Refresh' }).click();
  await expect(invites).toContainText('Declined');
});

test('a cancelled sign-in and a pupil are refused, and the local data stays', async ({
  teacher,
  page,
}) => {
  await teacher.saveRecords({ classes: [createRecord('classes')] });
  await teacher.syncNow();
  await signOut(page);

  await page.getByRole('button', { name: 'Sign in with your school' }).click();
  await submitProviderForm(await openProviderPage(page), 'Cancel');
  await expect(page.getByText('The sign-in was cancelled.')).toBeVisible();
  await signInAtProvider(page, 'pupil');
  await expect(page.getByText('Kladde is for teachers and school administrators.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Close' }).click();

  await signInByLink(page, teacher.account.email);
  await unlockApp(page, teacher.account.pin);
  expect(await teacher.loadRecords('classes')).toHaveLength(1);
});

test('an administrator who also teaches reaches School Admin from Settings', async ({ page }) => {
  await createSchool(page, createSchoolLogins().admin, SCHOOL_NAME);
  await page.getByRole('button', { name: 'Open my class register' }).click();
  await setUpAccount(page);
  await pressSettingsRow(page, 'School Admin');
  await expect(page.getByRole('heading', { name: SCHOOL_NAME })).toBeVisible();
});

test('the next user of a browser signs in with their own school account', async ({ page }) => {
  const logins = createSchoolLogins();
  await page.goto('/');
  await signInWithSchool(page, logins.admin);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await signInWithSchool(page, logins.teacher);
  await expect(page.getByText('Tobias Brandt')).toBeVisible();
});

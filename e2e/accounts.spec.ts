import type {Page} from '@playwright/test';
import {loadCampuses} from '../server/src/features/members/schools/campuses';
import {accountCalls, PASSWORD} from '../server/test/accounts';
import type {World} from '../server/test/world';
import {expectAccessible} from './accessibility';
import {button, expect, shown, test} from './fixtures';

const EMAIL = 'ann@cornell.edu';

const field = (page: Page, label: string) =>
  page.getByLabel(label, {exact: true}).filter({visible: true});

const findTab = (page: Page) => page.getByRole('tab', {name: 'Find'});

async function signUp(page: Page, {email = EMAIL, dob = '4/12/2005'} = {}) {
  await field(page, 'School e-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await field(page, 'Legal name').fill("José O'Brien-Nguyễn");
  await page.getByRole('radio', {name: 'Junior'}).click();
  await field(page, 'Date of birth').fill(dob);
  await button(page, 'Create account').click();
}

async function signIn(page: Page, password: string) {
  await field(page, 'School e-mail').fill(EMAIL);
  await field(page, 'School e-mail').press('Enter');
  await expect(field(page, 'Password')).toBeFocused();
  await field(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
}

async function openMailedLink(page: Page, world: World) {
  const [mail] = await world.mailTo(EMAIL);
  const link = /http\S+/.exec(mail?.text ?? '')?.[0] ?? '';
  await page.goto(link);
  return link;
}

test('acceptance check 1: an unlisted domain is blocked', async ({open}) => {
  const page = await open();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Create account').click();
  await signUp(page, {email: 'ann@example.edu'});
  await expect(field(page, 'School e-mail')).toBeFocused();
  await expect(field(page, 'School e-mail')).toHaveAccessibleDescription(
    "Your school isn't participating yet",
  );
  await expect(field(page, 'Legal name')).toHaveValue("José O'Brien-Nguyễn");
  await expectAccessible(page);
});

test('acceptance check 2: a 17-year-old is rejected', async ({open, world}) => {
  const page = await open(undefined, 'signup');
  await signUp(page, {dob: 'June 1, 2009'});
  await expect(field(page, 'Date of birth')).toHaveAccessibleDescription(
    'You must be 18 or older to use Carpool',
  );
  expect(await world.mailTo(EMAIL)).toEqual([]);
});

test('a student signs up, verifies, signs out, resets the password and signs in', async ({
  open,
  world,
}) => {
  const page = await open(undefined, 'signup');
  await signUp(page, {email: 'Ann@Cornell.EDU '});
  await button(page, 'Send the link again').click();
  await expect(shown(page, 'Another e-mail is on its way')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Already verified?').click();
  await signIn(page, PASSWORD);
  await expect(shown(page, 'Check your inbox')).toBeVisible();

  const verifyLink = await openMailedLink(page, world);
  await field(page, 'Password').fill('a typing slip');
  await button(page, 'Verify and continue').click();
  await expect(shown(page, "That isn't the password")).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Password').fill(PASSWORD);
  await field(page, 'Password').press('Enter');

  await page.getByRole('tab', {name: 'Profile'}).click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();
  await button(page, 'Sign in').click();
  await signIn(page, 'forgotten already');
  await expect(shown(page, "That e-mail and password don't match")).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Forgot your password?').click();
  await expectAccessible(page);
  await button(page, 'Send reset link').click();
  await expect(shown(page, 'a reset link is on its way')).toBeVisible();

  await openMailedLink(page, world);
  await expect(shown(page, `For ${EMAIL}.`)).toBeVisible();
  await page.reload();
  await field(page, 'New password').fill('a new password');
  await expectAccessible(page);
  await button(page, 'Save password').click();
  await signIn(page, 'a new password');
  await expect(findTab(page)).toBeVisible();

  await page.goto(verifyLink);
  await expect(shown(page, 'This link no longer works')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Go to Carpool').click();
  await expect(findTab(page)).toBeVisible();
});

test('a token never reaches the server in an address, and a link with ?token= still opens', async ({
  open,
  page,
  world,
}) => {
  const {signUp, mailedToken} = accountCalls(world);
  await signUp(EMAIL);
  const token = (await mailedToken(EMAIL))!;
  const asked: string[] = [];
  page.on('request', request => asked.push(request.url().split('#')[0]));
  await open(undefined, 'verify#token=spent');
  await expect(shown(page, 'This link no longer works')).toBeVisible();
  await openMailedLink(page, world);
  await expect(shown(page, `you chose for ${EMAIL}`)).toBeVisible();
  await page.reload();
  await expect(field(page, 'Password')).toBeVisible();
  expect(asked.join()).not.toContain(token);

  await open(undefined, `verify?token=${token}`);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Verify and continue').click();
  await expect(findTab(page)).toBeVisible();
});

test("an unclear date and the server's 422 show beside the field, and nothing typed is lost", async ({
  open,
  world,
}) => {
  await world.guest.post('/dev/faults', {route: 'POST /auth/signup', respond: 422});
  const page = await open(undefined, 'signup');
  const dob = field(page, 'Date of birth');
  await signUp(page, {dob: '4.12.2005'});
  await expect(dob).toHaveAccessibleDescription(/April 12 or December 4/);
  await dob.fill('04122005');
  await expect(dob).toHaveAccessibleDescription('April 12, 2005');
  await dob.press('Enter');
  await expect(dob).toHaveAccessibleDescription('The server refused this value');

  await page.getByRole('link', {name: 'Terms'}).click();
  await expect(shown(page, 'owns no cars and employs no drivers')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Back$/).click();
  await dob.press('Enter');
  await expect(shown(page, 'Check your inbox')).toBeVisible();
});

test('where campuses share a domain, the student picks one', async ({open, world}) => {
  const {db} = world.services;
  const {id} = await db
    .insertInto('schools')
    .values({
      name: 'Cornell Tech',
      state: 'NY',
      lat: 40.76,
      lng: -73.96,
      timeZone: 'America/New_York',
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db.insertInto('schoolDomains').values({schoolId: id, emailDomain: 'cornell.edu'}).execute();
  await loadCampuses(world.services);

  const page = await open(undefined, 'signup');
  await signUp(page);
  await expect(shown(page, 'Choose your campus')).toBeVisible();
  await page.getByRole('radio', {name: 'Cornell Tech'}).click();
  await field(page, 'Date of birth').press('Enter');
  await expect(shown(page, 'Check your inbox')).toBeVisible();
  const {verify, mailedToken} = accountCalls(world);
  expect((await verify(await mailedToken(EMAIL))).body.user.school).toBe('Cornell Tech');
});

test('in the demo, the mailbox opens the verification link', async ({open, world}) => {
  world.services.settings.mode = 'demo';
  const page = await open(undefined, 'signup');
  await signUp(page);
  await button(page, 'Open the demo mailbox').click();
  await expect(button(page, 'Open link')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Open link').click();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Verify and continue').click();
  await expect(findTab(page)).toBeVisible();
});

import {
  fill,
  find,
  followLink,
  open,
  phone,
  quit,
  restart,
  see,
  tap,
  until,
  world,
} from './harness';
import {signUp} from './steps';

const [EMAIL, PASSWORD] = ['maya@cornell.edu', 'correct horse battery'];

test('a student signs up, and the mailed link starts the app and signs them in', async () => {
  open();
  await signUp(EMAIL, PASSWORD);
  await quit();

  const [mail] = await world.mailTo(EMAIL);
  followLink(/https:\S+/.exec(mail!.text)![0]);
  await fill('Password', PASSWORD);
  await tap('Verify and continue');
  await find('tab', 'Find');

  await restart();
  await tap('Profile');
  await see('Maya Chen');
  await tap(/^Contact support/);
  await until(() => expect(phone.opened).toEqual(['mailto:support@example.edu']));

  // A stranger's guesses from the same network don't lock this phone out.
  await tap('Sign out');
  await see('Sign out?');
  await tap('Sign out');
  const guess = () => world.guest.post('/auth/signin', {email: EMAIL, password: 'only a guess'});
  for (let count = 0; count < 10; count++) await guess();
  expect((await guess()).status).toBe(429);
  await tap('Sign in');
  await fill('School e-mail', EMAIL);
  await fill('Password', PASSWORD);
  await tap('Sign in');
  await find('tab', 'Find');
});

test.each(['#', '?'])(
  'a reset link with %stoken= names its account, and works once',
  async mark => {
    const {email} = await world.student();
    await world.guest.post('/auth/reset', {email});
    const [mail] = await world.mailTo(email);
    const link = /https:\S+/.exec(mail!.text)![0].replace('#', mark);
    followLink(link);
    await see(new RegExp(`^For ${email}`));
    await fill('New password', PASSWORD);
    await tap('Save password');
    await see('Welcome back');
    followLink(link);
    await see('This link no longer works');
  },
);

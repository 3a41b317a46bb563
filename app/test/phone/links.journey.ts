import {accountCalls, PASSWORD} from '../../../server/test/accounts';
import {
  fill,
  find,
  followLink,
  front,
  open,
  phone,
  quit,
  restart,
  see,
  SERVER,
  tap,
  world,
} from './harness';
import {signUp} from './steps';

const EMAIL = 'maya@cornell.edu';

async function signIn(email: string) {
  await tap('Sign in');
  await fill('School e-mail', email);
  await fill('Password', PASSWORD);
  await tap('Sign in');
}

/** The link to Binghamton → Scranton, on a trip from Ithaca to New York. */
async function sharedRide() {
  const trip = await world.postTrip(await world.driver(), {partWayFares: true});
  const [from, to] = ['Binghamton, NY', 'Scranton, PA'].map(name => world.place(name).id);
  return `trips/${trip.id}?pickupId=${from}&dropoffId=${to}`;
}

test('a link starts the app, and its ride waits through a restart and sign-up', async () => {
  followLink(`${SERVER}/app/${await sharedRide()}`);
  await see('Your ride is waiting');
  await restart();
  await see('$15 a seat');
  await signUp(EMAIL, PASSWORD);
  await quit();

  // The mail alone is enough, as on a phone that has never seen the ride.
  phone.storage.clear();
  const [mail] = await world.mailTo(EMAIL);
  followLink(/https:\S+/.exec(mail!.text)![0]);
  await fill('Password', PASSWORD);
  await tap('Verify and continue');
  await tap(/^Seat 2, free/);
  await see('Checkout');
  await see('Binghamton, NY');
  await see('Scranton, PA');
});

test('an ended session keeps a ride for anyone, and her own screens only for her', async () => {
  const {join} = accountCalls(world);
  const [maya, ann] = [await join(EMAIL), await join()];
  const endSessions = () => world.services.db.deleteFrom('sessions').execute();
  const ride = await sharedRide();
  open(maya);
  await find('tab', 'Find');
  await quit();
  await endSessions();
  followLink(`carpool://${ride}`);
  await see('Your ride is waiting');
  await signIn(ann.email);
  await see('Binghamton to Scranton');

  await endSessions();
  followLink('carpool://payouts');
  await signIn(ann.email);
  await find('heading', 'Payouts');
  await endSessions();
  followLink('carpool://notices');
  await signIn(EMAIL);
  await find('tab', 'Find');
  await tap('Profile');
  await see(maya.name);
});

test('a ride is kept when the session ends after its link is read and before it is drawn', async () => {
  const ride = await sharedRide();
  open(await world.student(), ride);
  // The running app's own, since each launch loads them afresh.
  const {store} = front().UNSAFE_getByType(require('react-redux').Provider).props;
  const {studentLinking} = require('../../src/routes/linking');
  const {getStateFromPath} = studentLinking;
  jest.spyOn(studentLinking, 'getStateFromPath').mockImplementationOnce(path => {
    store.dispatch(require('../../src/store/session').sessionCleared({expired: true}));
    return getStateFromPath(path);
  });
  await see('Your ride is waiting');
});

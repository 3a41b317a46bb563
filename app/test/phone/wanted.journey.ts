import {open, phone, see, tap, until, world} from './harness';
import {choosePlace} from './steps';

test('a rider sets an alert and shares it', async () => {
  const rider = await world.student();
  await open(rider);
  await choosePlace('To', 'Boston');
  await tap('Alert me');
  await tap('Tomorrow');
  await tap('Set alert');
  await tap('See wanted rides');
  await tap(/^Ask friends/);
  await until(() => expect(JSON.stringify(phone.shared)).toContain('drive?origin='));
  expect((await rider.get('/alerts')).body).toMatchObject({
    alerts: [{date: '2027-02-01', lastDate: '2027-02-02'}],
  });
});

test('a driver adds a wanted place to her trip', async () => {
  const [driver, rider] = [await world.driver(), await world.student()];
  const trip = await world.postTrip(driver, {from: 'Kerrville, TX', to: 'Lorena, TX'});
  const dest = world.place('Austin, TX').id;
  await rider.post('/alerts', {origin: trip.origin.id, dest, date: '2027-02-04'});
  await open(driver, `drive/${trip.id}`);
  await tap('Add Austin');
  await see(/^On your way/);
  expect(JSON.stringify((await driver.get(`/trips/${trip.id}`)).body)).toContain(dest);
});

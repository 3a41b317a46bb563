import {fill, gone, open, phone, pressBack, see, tap, world} from './harness';
import {choosePlace} from './steps';

test('Back closes a sheet, then a step, then a tab, and only then leaves the app', async () => {
  open(await world.driver());
  await tap('Drive');
  await tap(/^To:/);
  await see('Search places');
  await pressBack();
  await gone('Search places');

  await choosePlace('To', 'New York City');
  await tap(/^Day:/);
  await tap(/^Fri, Feb 5/);
  await see('via I-81');
  await tap('Next');
  await see('Which seats can riders book?');
  await pressBack();
  await see('Where are you driving?');
  await pressBack();
  await see('Find a ride');
  expect(phone.appState).toBe('active');
  await pressBack();
  expect(phone.appState).toBe('background');
});

test('Back asks before typed text is lost', async () => {
  open();
  await tap('Create account');
  await fill('Legal name', 'Maya Chen');
  await pressBack();
  await see('Discard your changes?');
  await pressBack();
  await gone('Discard your changes?');
  await pressBack();
  await tap('Discard');
  await gone('Legal name');
  await see('Sign in');
});

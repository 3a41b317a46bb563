import type {Me} from '@carpool/core';
import sharp from 'sharp';
import {open, phone, see, tap, until, world} from './harness';

test('refusing photos leads to Settings, and once allowed a photo is uploaded', async () => {
  const student = await world.student();
  phone.allows.photos = false;
  open(student, 'profile/edit');
  await tap('Add photo');
  await tap('Open Settings');
  await until(() => expect(phone.opened).toEqual(['settings']));

  phone.allows.photos = true;
  const create = {width: 512, height: 512, channels: 3, background: 'teal'} as const;
  phone.photo = await sharp({create}).jpeg().toBuffer();
  await tap('Add photo');
  await see('Change photo');
  expect((await student.get<Me>('/me')).body.photoUrl).toEqual(expect.any(String));
  await until(() => expect(phone.announced).toContain('Photo saved'));
});

test('refusing location leaves typing, and once allowed it finds the town', async () => {
  phone.allows.location = false;
  phone.position = {latitude: 42.0987, longitude: -75.918};
  open(await world.student());
  await tap(/^From:/);
  await tap('Use my location');
  await see("Carpool isn't allowed to see your location");

  phone.allows.location = true;
  await tap('Use my location');
  await see('From: Binghamton');
});

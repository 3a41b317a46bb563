import {HOUR} from '@carpool/core';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {useWorld} from '../../../../test/use-world';
import type {Student} from '../../../../test/world';
import {MAX_QUEUED, preparePhoto} from './prepare-photo';

const world = useWorld();

const plain = (width = 64, height = 64, background = 'red') =>
  sharp({create: {width, height, channels: 3, background}});

async function upload(student: Student, file: Buffer | string, field = 'photo') {
  const payload = new FormData();
  payload.append(field, new Blob([Buffer.from(file)], {type: 'image/jpeg'}), 'photo.jpg');
  const headers = {authorization: `Bearer ${student.token}`};
  const reply = await world.app.inject({method: 'PUT', url: '/me/photo', headers, payload});
  return {status: reply.statusCode, body: reply.json()};
}

const download = (url: string) => world.app.inject({url});

test('a photo is turned upright, resized and stripped of its location', async () => {
  const blueLeftHalf = {input: await plain(600, 800, 'blue').png().toBuffer(), left: 0, top: 0};
  const sideways = await plain(1200, 800)
    .composite([blueLeftHalf])
    .withMetadata({orientation: 6})
    .withExifMerge({IFD0: {Artist: 'Sam'}, IFD3: {GPSLatitude: '42/1 26/1 50/1'}})
    .jpeg()
    .toBuffer();
  expect(await sharp(sideways).metadata()).toMatchObject({orientation: 6, exif: expect.anything()});

  const {body: me} = await upload(await world.student(), sideways);
  const served = await download(me.photoUrl);
  expect(served.headers).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': expect.stringContaining('immutable'),
  });
  const {width, height, exif, xmp, iptc, icc} = await sharp(served.rawPayload).metadata();
  expect({width, height, exif, xmp, iptc, icc}).toEqual({width: 512, height: 512});
  const topRight = sharp(served.rawPayload).extract({left: 500, top: 10, width: 1, height: 1});
  const [red, , blue] = await topRight.raw().toBuffer();
  expect(blue).toBeGreaterThan(200);
  expect(red).toBeLessThan(50);
});

test('replacing or removing a photo ends its address', async () => {
  const student = await world.student();
  const first = (await upload(student, await plain().png().toBuffer())).body.photoUrl;
  const second = (await upload(student, await plain().webp().toBuffer())).body.photoUrl;
  expect(second).toMatch(/^\/photos\/[\w-]{43}$/);
  expect((await download(first)).statusCode).toBe(404);
  expect((await download(second)).statusCode).toBe(200);

  expect((await student.delete('/me/photo')).body).toMatchObject({photoUrl: null});
  expect((await download(second)).statusCode).toBe(404);
});

test('a refused file says why and leaves the old photo', async () => {
  const student = await world.student();
  const jpeg = await plain(800, 800).jpeg().toBuffer();
  const {photoUrl} = (await upload(student, jpeg)).body;
  const formats = 'JPEG, PNG or WebP';
  const refused: [Buffer | string, number, string, string?][] = [
    ['', 422, formats],
    ['Not a picture', 422, formats],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 422, formats],
    [await plain().tiff().toBuffer(), 422, formats],
    [jpeg.subarray(0, jpeg.length / 2), 422, formats],
    [await plain(8000, 6300).png({compressionLevel: 1}).toBuffer(), 422, '50 megapixels'],
    [
      await plain(5100, 5000).toColourspace('rgb16').png({compressionLevel: 1}).toBuffer(),
      422,
      '25 megapixels',
    ],
    [await plain(20_001, 10).png().toBuffer(), 422, 'too long'],
    [Buffer.concat([jpeg, Buffer.alloc(10 * 1024 * 1024)]), 413, '10 MB'],
    [jpeg, 422, 'field "photo"', 'avatar'],
  ];
  for (const [file, status, reason, field] of refused) {
    expect(await upload(student, file, field)).toMatchObject({
      status,
      body: {error: {fields: {photo: expect.stringContaining(reason)}}},
    });
  }
  expect((await student.put('/me/photo', {photo: 'text'})).status).toBe(422);
  expect((await student.get('/me')).body).toMatchObject({photoUrl});
  expect((await download(photoUrl)).statusCode).toBe(200);
});

test("a phone's largest photo is taken", async () => {
  const photo = await plain(8064, 6048)
    .withMetadata({orientation: 6})
    .jpeg({optimiseCoding: false})
    .toBuffer();
  expect((await upload(await world.student(), photo)).status).toBe(200);
});

test('photos are decoded one at a time, and past a short queue are refused at once', async () => {
  const photo = await plain(600, 600).png().toBuffer();
  let mostAtOnce = 0;
  const count = () =>
    (mostAtOnce = Math.max(mostAtOnce, sharp.counters().process + sharp.counters().queue));
  sharp.queue.on('change', count);
  const [refusal, ...taken] = (
    await Promise.allSettled(Array.from({length: MAX_QUEUED + 1}, () => preparePhoto(photo)))
  ).reverse();
  sharp.queue.off('change', count);
  expect(refusal).toMatchObject({reason: {status: 503}});
  expect(taken.filter(({status}) => status === 'fulfilled')).toHaveLength(MAX_QUEUED);
  expect(mostAtOnce).toBe(1);
});

test('uploads are limited to 20 an hour', async () => {
  const student = await world.student();
  for (let count = 0; count < 20; count++) await upload(student, 'Not a picture');
  const jpeg = await plain().jpeg().toBuffer();
  expect((await upload(student, jpeg)).status).toBe(429);
  await world.advance(HOUR);
  expect((await upload(student, jpeg)).status).toBe(200);
});

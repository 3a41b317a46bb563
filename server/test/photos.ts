import type {Me} from '@carpool/core';
import sharp from 'sharp';
import type {World} from './world';

/** Uploads a plain square as the student's photo. */
export async function addPhoto(world: World, {token}: {token: string}): Promise<Me> {
  const image = sharp({create: {width: 64, height: 64, channels: 3, background: 'teal'}});
  const payload = new FormData();
  payload.append('photo', new Blob([await image.jpeg().toBuffer()]), 'sample.jpg');
  const headers = {authorization: `Bearer ${token}`};
  return (await world.app.inject({method: 'PUT', url: '/me/photo', headers, payload})).json<Me>();
}

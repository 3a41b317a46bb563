import {MAX_PHOTO_MEGAPIXELS, PHOTO_SIDE} from '@carpool/core';
import {Mutex} from 'async-mutex';
import sharp from 'sharp';
import {invalid, unavailable} from '../../../platform/http/errors';

const MAX_SECONDS = 10;
/** Decoding holds many rows at once. A phone's panorama is about 16,000 pixels wide. */
const MAX_SIDE = 20_000;
/** Uploads being decoded or waiting for it, in each process. */
export const MAX_QUEUED = 16;

// One photo at a time, on one thread, bounds memory and leaves the other threads to password hashing.
const decoder = new Mutex();
let queued = 0;
sharp.concurrency(1);
sharp.cache(false);

// Uploads reach only the decoders of photo formats: never SVG's, which is a document renderer.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({operation: ['Jpeg', 'Png', 'Webp'].map(format => `VipsForeignLoad${format}Buffer`)});

async function decoded<Result>(work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch {
    throw invalid({photo: "We can't read that file. Choose a JPEG, PNG or WebP photo."});
  }
}

async function shrink(file: Buffer): Promise<Buffer> {
  // This reads the header alone, so a huge image is refused before any of it is decoded.
  const {width, height, depth} = await decoded(() =>
    sharp(file, {limitInputPixels: false}).metadata(),
  );
  // Sixteen bits to a colour take twice the memory.
  const megapixels = depth === 'uchar' ? MAX_PHOTO_MEGAPIXELS : MAX_PHOTO_MEGAPIXELS / 2;
  if (width * height > megapixels * 1_000_000) {
    throw invalid({photo: `Choose a photo of at most ${megapixels} megapixels`});
  }
  if (Math.max(width, height) > MAX_SIDE) {
    throw invalid({photo: 'That picture is too long. Crop it, and try again.'});
  }
  return decoded(() =>
    sharp(file, {autoOrient: true, failOn: 'error'})
      .resize(PHOTO_SIDE, PHOTO_SIDE, {fit: 'cover'})
      .flatten({background: 'white'})
      .jpeg({quality: 82})
      .timeout({seconds: MAX_SECONDS})
      .toBuffer(),
  );
}

/** An upright square JPEG. sharp writes no metadata unless asked to, so the location is gone. */
export async function preparePhoto(file: Buffer): Promise<Buffer> {
  if (queued >= MAX_QUEUED) throw unavailable();
  queued += 1;
  return decoder.runExclusive(() => shrink(file)).finally(() => (queued -= 1));
}

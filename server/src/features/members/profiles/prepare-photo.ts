import {MAX_PHOTO_MEGAPIXELS, PHOTO_SIDE} from '@carpool/core';
import sharp from 'sharp';
import {invalid} from '../../../platform/http/errors';

const MAX_PIXELS = MAX_PHOTO_MEGAPIXELS * 1_000_000;
const MAX_SECONDS = 10;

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

/** An upright square JPEG. sharp writes no metadata unless asked to, so the location is gone. */
export async function preparePhoto(file: Buffer): Promise<Buffer> {
  // This reads the header alone, so a huge image is refused before any of it is decoded.
  const {width, height} = await decoded(() => sharp(file, {limitInputPixels: false}).metadata());
  if (width * height > MAX_PIXELS) {
    throw invalid({photo: `Choose a photo of at most ${MAX_PHOTO_MEGAPIXELS} megapixels`});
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

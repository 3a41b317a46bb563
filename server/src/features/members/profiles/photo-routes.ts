import {
  HOUR,
  MAX_PHOTO_BYTES,
  MAX_PHOTO_MEGABYTES,
  MAX_PHOTO_MEGAPIXELS,
  meSchema,
  PHOTO_TOO_LARGE,
} from '@carpool/core';
import multipart from '@fastify/multipart';
import type {FastifyReply, FastifyRequest} from 'fastify';
import * as z from 'zod';
import {spendQuota, type Quota} from '../../../platform/http/quota';
import {PUBLIC} from '../../../platform/http/authentication';
import {ApiError, invalid} from '../../../platform/http/errors';
import type {Api} from '../../../platform/http/feature';
import {MAX_BODY_BYTES} from '../../../platform/http/request-limits';
import type {Services} from '../../../platform/services';
import {loadMe} from './person';
import {isSigned, loadPhoto, replacePhoto} from './photos';
import {preparePhoto} from './prepare-photo';

const NO_PHOTO = 'Send the photo as the multipart file field "photo"';

const UPLOADS: Quota = {
  name: 'photo-upload',
  limit: 20,
  window: HOUR,
  message: "You've changed your photo many times. Try again in an hour.",
};

const tooLarge = () => new ApiError(413, 'too_large', PHOTO_TOO_LARGE, {photo: PHOTO_TOO_LARGE});

async function readUpload(request: FastifyRequest, reply: FastifyReply): Promise<Buffer> {
  if (Number(request.headers['content-length']) > MAX_PHOTO_BYTES + MAX_BODY_BYTES)
    throw tooLarge();
  const part = await request.file().catch(() => undefined);
  if (part?.fieldname === 'photo') {
    // Left alone, the parser reads an oversized file to its end before it says so.
    part.file.on('limit', () => part.file.destroy());
    const file = await part.toBuffer().catch(() => undefined);
    if (file && !part.file.truncated) return file;
  }
  // The rest of the body stays unread, so the connection can carry nothing more.
  reply.header('connection', 'close');
  throw part?.file.truncated ? tooLarge() : invalid({photo: NO_PHOTO});
}

/** Register these in a scope of their own: no other route takes multipart bodies. */
export async function addPhotoRoutes(app: Api, services: Services): Promise<void> {
  await app.register(multipart, {
    limits: {fileSize: MAX_PHOTO_BYTES, files: 1, fields: 4, fieldSize: 1024},
  });

  async function setPhoto(userId: string, jpeg: Buffer | null) {
    await services.db.transaction().execute(trx => replacePhoto(services, trx, userId, jpeg));
    return loadMe(services, userId);
  }

  app.put(
    '/me/photo',
    {
      schema: {
        summary: 'Set your photo',
        description: `The multipart file field \`photo\`: a JPEG, PNG or WebP of at most ${MAX_PHOTO_MEGABYTES} MB and ${MAX_PHOTO_MEGAPIXELS} megapixels.`,
        consumes: ['multipart/form-data'],
        response: {200: meSchema},
      },
    },
    async (request, reply) => {
      await spendQuota(services, UPLOADS, request.viewer.id);
      return setPhoto(request.viewer.id, await preparePhoto(await readUpload(request, reply)));
    },
  );

  app.delete(
    '/me/photo',
    {schema: {summary: 'Remove your photo', response: {200: meSchema}}},
    ({viewer}) => setPhoto(viewer.id, null),
  );

  app.get(
    '/photos/:token',
    {
      config: {...PUBLIC.config, isGenuine: ({token = ''}) => isSigned(services.secrets, token)},
      schema: {
        summary: "Load a photo from the unguessable path in a person's photoUrl",
        params: z.object({token: z.string().regex(/^[\w-]+$/)}),
        produces: ['image/jpeg'],
        response: {200: z.unknown().meta({type: 'string', format: 'binary'})},
      },
    },
    async ({params}, reply) => {
      const jpeg = await loadPhoto(services, params.token);
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, max-age=31536000, immutable')
        .send(jpeg);
    },
  );
}

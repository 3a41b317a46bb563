import type {FastifyInstance} from 'fastify';
import {timingSafeEqual} from 'node:crypto';
import type {Secrets} from '../secrets';

declare module 'fastify' {
  interface FastifyRequest {
    /** For a signed-out caller with a valid device token: the `deviceOf` the account that it once used. */
    device?: string;
  }
}

/** Stands for all of an account's known devices, without naming the account. */
export const deviceOf = (secrets: Secrets, emailKey: string): string =>
  secrets.keyedHash('device', emailKey);

/** Grants no access. It shows that its holder once signed in, and so is not a stranger on their network. */
export const deviceToken = (secrets: Secrets, device: string): string =>
  `${device}.${secrets.keyedHash('device-token', device)}`;

export function identifyDevices(app: FastifyInstance, secrets: Secrets): void {
  app.decorateRequest('device');
  app.addHook('onRequest', (request, _reply, done) => {
    const token = request.headers['device-token'];
    if (typeof token !== 'string') return done();
    const [device = ''] = token.split('.');
    const [given, right] = [Buffer.from(token), Buffer.from(deviceToken(secrets, device))];
    if (given.length === right.length && timingSafeEqual(given, right)) request.device = device;
    done();
  });
}

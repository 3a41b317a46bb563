import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const IV_BYTES = 12;
const TAG_BYTES = 16;

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** Enough for random tokens, which are too long to guess. Short values need `keyedHash`. */
export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

/** Work that needs the server's secret, which is never in the database. */
export interface Secrets {
  keyedHash(purpose: string, value: string): string;
  seal(text: string): string;
  unseal(sealed: string): string;
}

export function createSecrets(secret: string): Secrets {
  const deriveKey = (use: string) => Buffer.from(hkdfSync('sha256', secret, '', use, 32));
  const hashKey = deriveKey('hash');
  const sealKey = deriveKey('seal');
  return {
    keyedHash: (purpose, value) =>
      createHmac('sha256', hashKey).update(`${purpose}:${value}`).digest('base64url'),
    seal(text) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv('aes-256-gcm', sealKey, iv);
      const body = Buffer.concat([cipher.update(text), cipher.final()]);
      return Buffer.concat([iv, cipher.getAuthTag(), body]).toString('base64url');
    },
    unseal(sealed) {
      const bytes = Buffer.from(sealed, 'base64url');
      const decipher = createDecipheriv('aes-256-gcm', sealKey, bytes.subarray(0, IV_BYTES));
      decipher.setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
      const body = bytes.subarray(IV_BYTES + TAG_BYTES);
      return Buffer.concat([decipher.update(body), decipher.final()]).toString();
    },
  };
}

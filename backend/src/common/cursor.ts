import { createCipheriv, createDecipheriv, randomBytes, type KeyObject } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;
/** Cursors are padded, so that not even their length says anything about a distance. */
const PADDED_LENGTH = 160;

export function encryptCursor(key: KeyObject, listName: string, position: unknown): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, key, iv).setAAD(Buffer.from(listName));
  const body = cipher.update(JSON.stringify(position).padEnd(PADDED_LENGTH));
  return Buffer.concat([iv, body, cipher.final(), cipher.getAuthTag()]).toString('base64url');
}

/** Throws unless `cursor` was encrypted with the same `key` and `listName`. */
export function decryptCursor(key: KeyObject, listName: string, cursor: string): unknown {
  const bytes = Buffer.from(cursor, 'base64url');
  const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, IV_BYTES), { authTagLength: TAG_BYTES });
  decipher.setAAD(Buffer.from(listName)).setAuthTag(bytes.subarray(-TAG_BYTES));
  const json = Buffer.concat([decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]);
  return JSON.parse(json.toString());
}

import { createHmac } from 'node:crypto';
import bcrypt from 'bcrypt';

const COST = 11;

/** bcrypt ignores everything after 72 bytes, so it gets a digest of the whole password. */
const condense = (password: string) =>
  createHmac('sha256', 'cuetown-password').update(password).digest('base64');

export const hashPassword = (password: string): Promise<string> => bcrypt.hash(condense(password), COST);

/** Takes as long without a hash as with one, so timing does not tell which addresses have a password. */
export function passwordMatches(password: string, hash: string | null | undefined): Promise<boolean> {
  return hash ? bcrypt.compare(condense(password), hash) : hashPassword(password).then(() => false);
}

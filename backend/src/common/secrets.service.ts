import { createHmac, createSecretKey, randomUUID, type KeyObject } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Settings } from '../config/settings.js';

/** Keys and digests derived from the server's secret, separately for each purpose. */
@Injectable()
export class Secrets {
  constructor(private readonly settings: Settings) {}

  digest(purpose: string, value: string): string {
    return createHmac('sha256', this.settings.JWT_SECRET).update(`${purpose}:${value}`).digest('hex');
  }

  key(purpose: string): KeyObject {
    return createSecretKey(this.digest('key', purpose), 'hex');
  }

  /** The id of a new row. A repeated `clientId` gives the same id, so a retry cannot create a second row. */
  creationId(ownerId: string, clientId: string = randomUUID()): string {
    return this.digest('creation', `${ownerId}:${clientId}`).replace(
      /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
      '$1-$2-4$3-8$4-$5',
    );
  }
}

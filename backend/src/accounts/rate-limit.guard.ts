import { tidyText } from '@cuetown/contract';
import { Injectable, type ExecutionContext } from '@nestjs/common';
import {
  minutes,
  Throttle,
  ThrottlerGuard,
  type ThrottlerLimitDetail,
  type ThrottlerModuleOptions,
} from '@nestjs/throttler';
import type { Response } from 'express';
import { Refusal } from '../common/refusal.js';
import type { CallerRequest } from './caller.js';

function addressIn(request: { body?: { email?: unknown } }): string {
  const email = request.body?.email;
  return typeof email === 'string' ? tidyText(email).toLowerCase() : '';
}

/** Each route counts by account, or by IP before sign-in; and by e-mail address wherever a request names one. */
export const rateLimits: ThrottlerModuleOptions = {
  setHeaders: false,
  throttlers: [
    { name: 'default', limit: 600, ttl: minutes(1) },
    {
      name: 'address',
      limit: 15,
      ttl: minutes(10),
      getTracker: addressIn,
      skipIf: (context) => !addressIn(context.switchToHttp().getRequest()),
    },
  ],
};

/** A route's own rate, in place of the usual 600 a minute. */
export const RateLimit = (limit: number, perMinutes: number) =>
  Throttle({ default: { limit, ttl: minutes(perMinutes) } });

const spellMinutes = (count: number) => (count === 1 ? 'a minute' : `${count} minutes`);

@Injectable()
export class RateLimitGuard extends ThrottlerGuard {
  protected override shouldSkip(context: ExecutionContext): Promise<boolean> {
    return Promise.resolve(context.getType() !== 'http');
  }

  protected override async getTracker(request: CallerRequest): Promise<string> {
    return request.caller?.id ?? super.getTracker(request);
  }

  protected override throwThrottlingException(
    context: ExecutionContext,
    { limit, ttl, timeToBlockExpire }: ThrottlerLimitDetail,
  ): Promise<void> {
    context.switchToHttp().getResponse<Response>().setHeader('Retry-After', timeToBlockExpire);
    const rule = `${limit} in ${spellMinutes(ttl / minutes(1))}`;
    const wait = spellMinutes(Math.ceil(timeToBlockExpire / 60));
    throw new Refusal(
      429,
      'too_many_requests',
      `Too many tries: the limit is ${rule}. Try again in ${wait}.`,
    );
  }
}

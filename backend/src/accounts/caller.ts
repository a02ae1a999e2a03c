import type { GeoPoint, OriginQuery } from '@cuetown/contract';
import { createParamDecorator } from '@nestjs/common';
import type { Request } from 'express';
import { Refusal } from '../common/refusal.js';

/** A signed-in account, which may not have set up its profile yet. */
export interface Caller {
  id: string;
  sessionId: string;
  readOnly: boolean;
  home: GeoPoint | null;
}

/** A signed-in player: what a route gets unless `@OpenTo` says otherwise. */
export interface Viewer extends Caller {
  home: GeoPoint;
}

export interface CallerRequest extends Request {
  caller?: Caller;
}

export const Me = createParamDecorator(
  (_, context) => context.switchToHttp().getRequest<CallerRequest>().caller,
);

/** Where distances start: the point that the app sent, else the viewer's home area. */
export function originOf(viewer: Viewer, { lat, lon }: OriginQuery): GeoPoint {
  return lat === undefined || lon === undefined ? viewer.home : { lat, lon };
}

export function assertHasProfile(caller: Caller): asserts caller is Viewer {
  if (!caller.home) throw new Refusal(403, 'profile_needed', 'Set up your profile first');
}

export function assertCanWrite(caller: Caller): void {
  if (caller.readOnly)
    throw new Refusal(403, 'account_suspended', 'Your account is suspended, so you can only read');
}

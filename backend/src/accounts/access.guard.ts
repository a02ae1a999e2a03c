import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { assertCanWrite, assertHasProfile, type CallerRequest } from './caller.js';
import { SessionsService } from './sessions.service.js';

/**
 * Widens a route beyond players with a profile: to any signed-in `account`, to `anyone`, or to anyone with the
 * caller checked if they send a token (`anyoneOrAccount`).
 */
export const OpenTo = Reflector.createDecorator<'account' | 'anyone' | 'anyoneOrAccount'>();

/** Marks the few writes that a suspended user keeps. */
export const EvenIfSuspended = Reflector.createDecorator<void, boolean>({ transform: () => true });

/** Guards every HTTP route, and denies by default. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    // A socket event must acknowledge its refusal, which `RealtimeGateway.answer` does.
    if (context.getType() !== 'http') return true;
    const request = context.switchToHttp().getRequest<CallerRequest>();
    const openTo = this.reflector.getAllAndOverride(OpenTo, [context.getHandler(), context.getClass()]);
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (openTo === 'anyone' || (openTo === 'anyoneOrAccount' && !token)) return true;

    const caller = await this.sessions.identify(token);
    const writes = request.method !== 'GET' && request.method !== 'HEAD';
    if (writes && !this.reflector.get(EvenIfSuspended, context.getHandler())) assertCanWrite(caller);
    if (!openTo) assertHasProfile(caller);
    request.caller = caller;
    return true;
  }
}

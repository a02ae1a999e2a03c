import type { ErrorReply, SignInReply } from '@cuetown/contract';
import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { i18n } from '../i18n';
import { device } from '../platform/device';
import { currentSession } from '../store/sessionStore';
import { Failure, refusalWith } from '../utils/failure';
import { toast } from '../utils/toast';
import { recheckNetwork, REQUEST_TIMEOUT_MS } from './network.service';
import { sessionService } from './session.service';

/** What `useList` hands to a service for each page. */
export interface PageRequest {
  cursor?: string;
  signal: AbortSignal;
}

const http = create({ timeout: REQUEST_TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

/** For files that are fetched outside `api`: chat photos and the data archive. */
export function authHeaders(): Record<string, string> {
  const session = currentSession();
  return session ? { Authorization: `Bearer ${session.accessToken}` } : {};
}

async function send<Reply>(config: AxiosRequestConfig): Promise<Reply> {
  try {
    const headers = { ...(config.headers as Record<string, string>), ...authHeaders() };
    return (await http.request<Reply>({ ...config, baseURL: device().apiUrl, headers })).data;
  } catch (error) {
    if (isCancel(error) || !isAxiosError<Partial<ErrorReply>>(error)) throw error;
    const reply = error.response?.data;
    if (reply?.code === 'account_suspended') await sessionService.update({ readOnly: true });
    if (reply?.code && reply.message) throw new Failure(reply.message, reply as ErrorReply);
    recheckNetwork();
    throw new Failure(
      i18n.t(error.code === 'ETIMEDOUT' ? 'common.failure.timeout' : 'common.failure.network'),
    );
  }
}

async function trade({ refreshToken }: SignInReply): Promise<void> {
  const isStillCurrent = () => currentSession()?.refreshToken === refreshToken;
  try {
    const renewed = await send<SignInReply>({ method: 'POST', url: '/auth/refresh', data: { refreshToken } });
    if (isStillCurrent()) await sessionService.adopt(renewed);
  } catch (error) {
    if (refusalWith('unauthorized', error) && isStillCurrent()) {
      await sessionService.forget();
      toast.info(i18n.t('common.signedOut'));
    }
    throw error;
  }
}

let renewal: Promise<void> | undefined;

/** Replaces a refused access token, once however many callers ask. Only the server's refusal signs the user out. */
export async function renewTokens(refusedToken: string | undefined): Promise<void> {
  const session = currentSession();
  if (!session || session.accessToken !== refusedToken) return;
  await (renewal ??= trade(session).finally(() => (renewal = undefined)));
}

/** Throws if an account other than `userId` is signed in, whose cache and drafts a response would otherwise change. */
function assertNoAccountSwitch(userId: string | undefined): void {
  const currentUserId = currentSession()?.userId;
  if (userId && currentUserId && currentUserId !== userId)
    throw new Error(`The session's userId changed from ${userId} to ${currentUserId} during a request`);
}

async function request<Reply>(config: AxiosRequestConfig): Promise<Reply> {
  const sentAs = currentSession();
  const sendRequest = () => send<Reply>(config).finally(() => assertNoAccountSwitch(sentAs?.userId));
  try {
    return await sendRequest();
  } catch (error) {
    if (!sentAs || !refusalWith('unauthorized', error)) throw error;
    await renewTokens(sentAs.accessToken);
    if (currentSession()?.userId !== sentAs.userId) throw error;
    return sendRequest();
  }
}

const withBody =
  (method: string) =>
  <Reply = void>(url: string, data?: unknown, config?: AxiosRequestConfig) =>
    request<Reply>({ ...config, method, url, data });

export const api = {
  get: <Reply>(url: string, params?: object, signal?: AbortSignal) => request<Reply>({ url, params, signal }),
  page: <Reply>(url: string, { cursor, signal }: PageRequest, params?: object) =>
    request<Reply>({ url, params: { ...params, cursor }, signal }),
  post: withBody('POST'),
  put: withBody('PUT'),
  patch: withBody('PATCH'),
  delete: withBody('DELETE'),
};

import type { AccountDeletingReply, LegalDocumentName, SignInReply } from '@cuetown/contract';
import { useQuery } from '@tanstack/react-query';
import { i18n } from '../i18n';
import { authService } from '../services/auth.service';
import { sessionService } from '../services/session.service';
import { confirm } from '../store/dialogStore';
import { refusalWith } from '../utils/failure';
import { formatDate } from '../utils/format';
import { toast } from '../utils/toast';
import { useWrite } from './useWrite';

async function offerToKeep(error: unknown): Promise<SignInReply> {
  const deleting = refusalWith<AccountDeletingReply>('account_deleting', error);
  if (!deleting?.keepToken) throw error;
  const isConfirmed = await confirm({
    title: deleting.message,
    message: i18n.t('auth.keep.message', { date: formatDate(deleting.purgeAt) }),
    confirmLabel: i18n.t('auth.keep.confirm'),
    cancelLabel: i18n.t('auth.keep.cancel'),
  });
  if (!isConfirmed) throw error;
  const session = await authService.keepAccount(deleting.keepToken);
  toast.done(i18n.t('auth.keep.done'));
  return session;
}

const useSignIn = <Dto>(attempt: (dto: Dto) => Promise<SignInReply>) =>
  useWrite({
    send: async (dto: Dto) => sessionService.adopt(await attempt(dto).catch(offerToKeep)),
    refreshes: ['me'],
  });

export const usePasswordSignIn = () => useSignIn(authService.withPassword);
export const useVerifyEmail = () => useSignIn(authService.verify);
export const useSendLink = () => useWrite({ send: authService.sendLink, refreshes: [] });
export const useLegalDocument = (name: LegalDocumentName) =>
  useQuery({ queryKey: ['legal', name], queryFn: () => authService.legal(name) });

/** Asks, then signs out. The device is cleared even if the server cannot be told. */
export async function signOut(): Promise<void> {
  const question = { title: i18n.t('auth.signOut.title'), message: i18n.t('auth.signOut.message') };
  if (!(await confirm({ ...question, confirmLabel: i18n.t('auth.signOut.action') }))) return;
  await authService.signOut().catch(() => undefined);
  await sessionService.forget();
}

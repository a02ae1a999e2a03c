import { i18n } from '../i18n';
import { authService } from '../services/auth.service';
import { deleteContent } from './deleteContent';
import { useList } from './useList';

export const useDevices = () => useList(['devices'], authService.devices);

export const signOutDevice = (id: string, name: string) =>
  deleteContent({
    title: i18n.t('account.devices.confirm.title'),
    message: i18n.t('account.devices.confirm.message', { name }),
    confirmLabel: i18n.t('auth.signOut.action'),
    doneText: i18n.t('account.devices.signedOut'),
    ids: [id],
    from: ['devices'],
    send: () => authService.signOutDevice(id),
  });

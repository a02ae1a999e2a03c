import {
  AUTH_LIMITS,
  type ChangeEmailDto,
  type ChangePasswordDto,
  type ConfirmEmailDto,
  type Device,
  type EmailLinkDto,
  type LegalDocument,
  type LegalDocumentName,
  type Page,
  type PasswordSignInDto,
  type SignInReply,
  type VerifyEmailDto,
} from '@cuetown/contract';
import { modelName, osName } from 'expo-device';
import { dotted } from '../utils/format';
import { api, type PageRequest } from './api';

const deviceName = dotted(modelName, osName).slice(0, AUTH_LIMITS.deviceName.max);

const signInAt = (url: string, dto: object) => api.post<SignInReply>(url, { ...dto, deviceName });

export const authService = {
  withPassword: (dto: PasswordSignInDto) => signInAt('/auth/password', dto),
  verify: (dto: VerifyEmailDto) => signInAt('/auth/email-link/verify', dto),
  keepAccount: (keepToken: string) => signInAt('/auth/keep-account', { keepToken }),
  sendLink: (dto: EmailLinkDto) => api.post('/auth/email-link', dto),
  signOut: () => api.post('/auth/signout', undefined, { timeout: 3000 }),
  sendIdentityCode: () => api.post('/account/identity-code'),
  changePassword: (dto: ChangePasswordDto) => api.post('/account/password', dto),
  requestEmailChange: (dto: ChangeEmailDto) => api.post('/account/email', dto),
  confirmEmailChange: (dto: ConfirmEmailDto) => api.post('/account/email/confirm', dto),
  devices: (page: PageRequest) => api.page<Page<Device>>('/account/devices', page),
  signOutDevice: (id: string) => api.delete(`/account/devices/${id}`),
  legal: (name: LegalDocumentName) => api.get<LegalDocument>(`/legal/${name}`),
};

import { Field, type Presence } from '../rules/field.js';
import { Email, Flag, Line, OneOf, textRule } from '../rules/fields.js';
import { normalizeText } from '../rules/text.js';
import type { ErrorReply } from './common.js';

export const AUTH_LIMITS = {
  password: { min: 8, max: 128 },
  token: { min: 1, max: 1000 },
  deviceName: { max: 80 },
  codeDigits: 6,
  codeMinutes: 15,
  wrongCodesADay: 5,
} as const;

/** Passwords keep their spaces. Only the form of accented letters, which differs between keyboards, is evened out. */
const passwordRule = (min: number) => ({
  ...textRule({ min, max: AUTH_LIMITS.password.max }),
  tidy: (value: unknown) => (typeof value === 'string' ? normalizeText(value, 'NFC') : value),
});
const anyPassword = passwordRule(1);
const newPassword = passwordRule(AUTH_LIMITS.password.min);
const missing = 'Enter a password';

const NewPassword = (presence?: Presence) => Field(newPassword, { missing, ...presence });

const Code = (presence?: Presence) =>
  Field(
    {
      schema: { type: 'string' },
      tidy: (value) =>
        typeof value === 'string' ? normalizeText(value, 'NFKC').replace(/[\s\p{Cf}-]/gu, '') : value,
      fault: (value) =>
        !(typeof value === 'string' && value.length === AUTH_LIMITS.codeDigits && /^\d+$/.test(value)) &&
        `Enter the ${AUTH_LIMITS.codeDigits} digits from the e-mail`,
    },
    presence,
  );

class FromDeviceDto {
  /** How the list of signed-in devices names this one. */
  @Line(AUTH_LIMITS.deviceName, { optional: true }) deviceName?: string;
}

export class PasswordSignInDto extends FromDeviceDto {
  @Email() email!: string;
  @Field(
    {
      ...anyPassword,
      fault: (value, input) => (input.mode === 'signUp' ? newPassword : anyPassword).fault(value, input),
    },
    { missing },
  )
  password!: string;
  @OneOf(['signIn', 'signUp']) mode!: 'signIn' | 'signUp';
}

export class EmailLinkDto {
  @Email() email!: string;
  /** The link then asks for a new password. */
  @Flag({ optional: true }) resetPassword?: boolean;
}

/** Either the link's `token`, or the `email` with its `code`. */
export class VerifyEmailDto extends FromDeviceDto {
  @Line(AUTH_LIMITS.token, { optional: true }) token?: string;
  @Email({ optional: true }) email?: string;
  @Code({ optional: true }) code?: string;
  @NewPassword({ optional: true }) newPassword?: string;
}

export class RefreshDto {
  @Line(AUTH_LIMITS.token) refreshToken!: string;
}

export class KeepAccountDto extends FromDeviceDto {
  @Line(AUTH_LIMITS.token) keepToken!: string;
}

/** A change of credentials needs one of these. */
export class IdentityProofDto {
  @Field(anyPassword, { optional: true, missing: 'Enter your current password' }) currentPassword?: string;
  @Code({ optional: true }) code?: string;
}

export class ChangePasswordDto extends IdentityProofDto {
  @NewPassword() newPassword!: string;
}

export class ChangeEmailDto extends IdentityProofDto {
  @Email() email!: string;
}

export class ConfirmEmailDto {
  @Email() email!: string;
  @Code() code!: string;
}

export interface SignInReply {
  accessToken: string;
  refreshToken: string;
  userId: string;
  readOnly: boolean;
  hasProfile: boolean;
}

export const PURGE_AFTER_DAYS = 14;

/** The refusal of a correct sign-in to an account that is being deleted. */
export interface AccountDeletingReply extends ErrorReply {
  code: 'account_deleting';
  purgeAt: string;
  /** For "Keep my account", while that is possible. */
  keepToken: string | null;
}

export interface Device {
  id: string;
  name: string;
  isThisOne: boolean;
  createdAt: string;
  lastSeenAt: string;
}

import { AUTH_LIMITS, type AccountDeletionReply } from '@cuetown/contract';
import { DateTime } from 'luxon';

export const formatDate = (iso: string): string =>
  DateTime.fromISO(iso, { zone: 'utc', locale: 'en' }).toFormat('d MMMM yyyy');

export const formatDateTime = (iso: string): string => `${formatDate(iso)} at ${iso.slice(11, 16)} UTC`;

export function buildDeletionEmail({ purgeAt, canBeKept }: AccountDeletionReply, contactEmail: string) {
  return {
    subject: canBeKept ? 'Your Cuetown account is being deleted' : 'A moderator deleted your Cuetown account',
    paragraphs: [
      `Your profile and content are hidden, and every device is signed out. The account will be erased for good on ${formatDateTime(purgeAt)}.`,
      canBeKept
        ? 'If you change your mind before then, or this was not you, sign in to the app and choose "Keep my account". Event seats, team captaincy and cancelled events do not come back.'
        : `Signing in does not bring it back. If you think that this decision was wrong, write to ${contactEmail}.`,
    ],
  };
}

export const buildDeletionLinkEmail = (url: string) => ({
  subject: 'Confirm deleting your Cuetown account',
  paragraphs: [
    'Open the link to see what deleting your account will do, and to confirm it.',
    `It works for ${AUTH_LIMITS.codeMinutes} minutes. If you did not ask for it, ignore this e-mail and your account stays as it is.`,
  ],
  action: { label: 'Review and confirm', url },
});

export const NO_ACCOUNT_EMAIL = {
  subject: 'No Cuetown account has this address',
  paragraphs: [
    'Someone asked to delete the Cuetown account of this address, but there is none, so there is nothing to delete.',
    'If that was you, you may have signed up with another address.',
  ],
};

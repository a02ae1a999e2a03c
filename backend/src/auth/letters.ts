import { AUTH_LIMITS } from '@cuetown/contract';

const validity = `It works once, for ${AUTH_LIMITS.codeMinutes} minutes. If you did not ask for it, ignore this e-mail.`;
const notYou = 'If this was not you, reply to this e-mail straight away.';

export const letters = {
  signIn: {
    subject: 'Sign in to Cuetown',
    paragraphs: ['Open the link on your phone, or type the code into the app.', validity],
  },
  resetPassword: {
    subject: 'Reset your Cuetown password',
    paragraphs: [
      'To choose a new password, open the link on your phone, or type the code into the app.',
      validity,
    ],
  },
  proveAddress: {
    subject: 'Confirm your address for Cuetown',
    paragraphs: [
      'Welcome! To confirm that this address is yours, open the link on the phone that you signed up on, or type the code into your profile.',
      validity,
    ],
  },
  confirmIdentity: {
    subject: 'Confirm that it is you',
    paragraphs: ['Type this code into Cuetown to change your password or e-mail address.', validity],
  },
  changeEmail: {
    subject: 'Confirm your new address for Cuetown',
    paragraphs: ['Type this code into the app to make this your Cuetown address.', validity],
  },
  passwordChanged: {
    subject: 'Your Cuetown password was changed',
    paragraphs: ['Your password was changed, and your other devices were signed out.', notYou],
  },
  emailChanged: {
    subject: 'Your Cuetown address was changed',
    paragraphs: [
      'Your account now has another e-mail address, and this one no longer signs in to it.',
      notYou,
    ],
  },
};

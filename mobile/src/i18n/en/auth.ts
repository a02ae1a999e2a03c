export const auth = {
  headline: 'Your next game',
  headlineEnd: 'is close by.',
  promises: {
    people: 'Meet players at your level',
    map: 'Find the tables you like',
    trophy: 'Join local tournaments',
  },
  signUp: 'Create account',
  signIn: 'Sign in',
  lead: {
    signUp: 'Join players, halls and tournaments near you.',
    signIn: 'Welcome back. The table is racked.',
  },
  consent: 'Ages 18 and up. By continuing you accept\u00a0the',
  and: 'and',
  legal: { terms: 'Terms', privacy: 'Privacy notice' },
  contact: 'Contact us',
  confirmed: { address: 'E-mail address confirmed', password: 'Password saved' },
  email: 'E-mail address',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: 'At least {{count}} characters',
  useLink: 'E-mail me a link instead',
  signInInstead: 'Sign in instead',
  forgot: 'Forgot your password?',
  link: {
    title: 'Get a link',
    resetTitle: 'Reset password',
    lead: 'We will send a link and a code. Either one lets you in, with no password.',
    resetLead: 'We will send a link and a code. Either one lets you choose a new password.',
    send: 'Send e-mail',
  },
  code: {
    title: 'Check your inbox',
    lead: 'We wrote to {{email}}. Open the link on this phone, or type the code here. Both work for {{minutes}} minutes.',
    label: 'Code',
    resend: 'Send a new e-mail',
    sent: 'A new e-mail is on its way',
  },
  opened: {
    expired: 'Link no longer valid',
    expiredWhileSignedIn:
      'It has expired or was already used. If your address is not confirmed yet, tap Enter code in your profile and ask for a new one.',
    signIn: { title: 'Sign in', lead: 'You opened a sign-in link from your e-mail.' },
    confirmAddress: {
      title: 'Confirm address',
      lead: 'Continue to confirm your e-mail address.',
    },
    resetPassword: {
      title: 'Reset password',
      lead: 'Choose a new password. Your other devices will be signed out.',
    },
    switchesAccount: 'If this link was sent to another address, continuing switches to that account.',
  },
  keep: {
    message:
      'It will be erased on {{date}}. If you keep it, your profile and content come back, and so does any suspension. Event seats, team captaincy and cancelled events do not.',
    confirm: 'Keep my account',
    cancel: 'Let it be deleted',
    done: 'Your account is no longer being deleted',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Saved lists, drafts and images are cleared from this phone.',
  },
} as const;

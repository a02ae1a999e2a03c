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
  consent: 'Ages 18 and up. By continuing you accept the',
  and: 'and',
  legal: { terms: 'Terms', privacy: 'Privacy notice' },
  contact: 'Contact us',
  confirmed: 'Confirmed',
  email: 'E-mail address',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: 'At least {{count}} characters',
  useLink: 'E-mail me a link instead',
  signInInstead: 'Sign in instead',
  forgot: 'Forgot your password?',
  link: {
    title: 'Continue by e-mail',
    resetTitle: 'Reset password',
    lead: 'We will send a link and a code. Either one lets you in, with no password.',
    resetLead: 'We will send a link and a code. Either one lets you choose a new password.',
    send: 'Send e-mail',
  },
  code: {
    title: 'Check your e-mail',
    lead: 'We wrote to {{email}}. Open the link on this phone, or type the code here. Both work for {{minutes}} minutes.',
    label: 'Code',
    resend: 'Send a new e-mail',
    sent: 'A new e-mail is on its way',
  },
  opened: {
    expired: 'Link no longer valid',
    lead: 'You opened a sign-in link from your e-mail.',
    signedInLead:
      'You are already signed in. A link for this account confirms its address; a link for another account switches to that one.',
  },
  keep: {
    message:
      'It will be erased on {{date}}. If you keep it, your profile and content come back, and so does a suspension. Event seats, team captaincy and cancelled events do not.',
    confirm: 'Keep my account',
    cancel: 'Let it be deleted',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Saved lists, drafts and images are cleared from this phone.',
  },
} as const;

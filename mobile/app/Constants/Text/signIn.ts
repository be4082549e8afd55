import { formatCount } from '@daylark/core';

export const SIGN_IN_TEXT = {
  appName: 'Daylark',
  tagline: 'Find the time that’s really free, and start each day with a plan.',
  emailLabel: 'E-mail',
  emailPlaceholder: 'you@example.com',
  sendLink: 'Send my link',
  newAccountHint: 'New here? Signing in creates your account.',
  or: 'or',
  googleButton: 'Continue with Google',
  sessionExpired: (editCount: number) =>
    editCount > 0
      ? `Please sign in again to sync ${formatCount(editCount, 'change')} kept on this phone.`
      : 'Please sign in again.',
  accountDeleted: 'Your account has been deleted.',
  linkSentTitle: 'Check your inbox',
  linkSentText: (email: string) =>
    `We sent a link to ${email}. Open it on this phone, or type the code that came with it.`,
  codeLabel: 'Code',
  codePlaceholder: '8 digits',
  codeHint: 'It works for 15 minutes.',
  submitCode: 'Sign in',
  codeEnded: 'This code has expired or had too many tries. Tap “Send it again”.',
  resendLink: 'Send it again',
  linkResent: 'A new e-mail is on its way.',
  changeEmail: 'Use a different address',
  redeeming: 'Signing you in…',
  redeemFailedTitle: 'Not signed in yet',
  requestNewLink: 'Get a new link',
};

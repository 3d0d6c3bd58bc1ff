import { SIGN_IN_CODE_LIFE_MINUTES } from '@catkin/core/account/account';
import type { FailureCode } from '@catkin/core/api/replies';

const FAILURES: Partial<Record<FailureCode | 'offline', string>> = {
  offline: 'Catkin’s server cannot be reached. Check your connection and try again.',
  wrong_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  rate_limited: 'Too many tries for now. Please wait a while.',
  mail_unavailable: 'The mail could not be sent. Please try again in a moment.',
};

export const welcomeText = {
  name: 'Catkin',
  promise: 'Know what’s in the air, and what it does to you.',
  points: { log: 'Log a symptom in one tap', learn: 'Learn what triggers it', warn: 'Be warned in time' },
  email: 'Email address',
  create: 'Create account',
  signIn: 'Sign in',
  noPassword: 'There is no password: we mail you a code.',
  reasons: {
    asked: null,
    expired: 'Please sign in again. Anything not yet sent is safe on this phone.',
    erased: 'All your data has been deleted.',
  },
  checkMail: 'Check your mail',
  sentTo: (email: string): string =>
    `We wrote to ${email}. Enter the code from that mail within ${SIGN_IN_CODE_LIFE_MINUTES} minutes.`,
  code: 'Code',
  submitCode: 'Continue',
  resend: 'Send a new code',
  resent: 'A new mail is on its way.',
  failure: (code: FailureCode | 'offline'): string =>
    FAILURES[code] ?? 'Something went wrong on our side. Please try again.',
};

export const onboardingText = {
  step: (step: number, steps: number): string => `Step ${step} of ${steps}`,
  waiting: {
    title: 'Fetching your diary',
    offline: 'This needs a connection once. It goes on by itself when you’re online.',
  },
  place: {
    title: 'Where do you breathe?',
    body: 'Catkin shows the air where you are and keeps it with each log. Your position is rounded to about 10 km before it leaves the phone.',
    allow: 'Use my location',
    search: 'Choose a city instead',
    searchTitle: 'Choose your city',
  },
  person: {
    title: 'Who is this diary for?',
    body: 'Yourself, or someone you look after. You can add the rest of the family later.',
    submit: 'Continue',
  },
  notifications: {
    title: 'Be warned in time',
    body: 'On days of high pollen or poor air, Catkin tells you at 07:00, with one thing that helps. On other days it stays quiet.',
    allow: 'Turn on notifications',
    skip: 'Not now',
  },
};

import { SIGN_IN_CODE_LIFE_MINUTES } from '@catkin/core/account/account';
import type { Mail } from '../adapters/mailer';

const NOT_YOU = 'If that was not you, you can ignore this message.';

export function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: 'Your Catkin sign-in code',
    text: `Your code is ${code}\n\nEnter it in Catkin within ${SIGN_IN_CODE_LIFE_MINUTES} minutes. It works once.\n\nSomeone asked for it with this address.\n${NOT_YOU}\n`,
  };
}

export function noAccountMail(to: string): Mail {
  return {
    to,
    subject: 'Signing in to Catkin',
    text: `This address has no Catkin account yet.\nOpen the app and create an account to get a code.\n\nSomeone tried to sign in with it.\n${NOT_YOU}\n`,
  };
}

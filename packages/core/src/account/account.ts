export const MAX_NAME_CHARACTERS = 40;
export const SIGN_IN_CODE_DIGITS = 6;
export const SIGN_IN_CODE_LIFE_MINUTES = 10;
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];

/** The account owner. Their `homeLocationId` and `units` travel as synced records. */
export interface User {
  id: string;
  /** The mail address that signs in. */
  authSubject: string;
  createdAt: string;
}

export interface Profile {
  id: string;
  userId: string;
  name: string;
  hasAsthma: boolean;
  createdAt: string;
}

export interface Reminder {
  enabled: boolean;
  /** `HH:mm`, on the clock of wherever the phone is. */
  time: string;
  /** The IANA zone in which it was last set. */
  timezone: string;
}

import { array, number, object, string, type StringSchema } from 'yup';
import { MAX_NAME_CHARACTERS, SIGN_IN_CODE_DIGITS } from '../account/account';
import { MAX_NOTE_CHARACTERS } from '../diary/log';
import { SEVERITIES, SYMPTOM_TYPES } from '../diary/symptoms';
import { characterCount, tidyText } from '../text/characters';
import { localDateAt } from '../time/local-time';

const MAX_EMAIL_CHARACTERS = 254;

/** Text that a person typed, of at most so many characters. */
export function typedText(maxCharacters: number): StringSchema {
  return string()
    .transform((_, given: unknown) => (typeof given === 'string' ? tidyText(given) : given))
    .test('length', `Use at most ${maxCharacters} characters.`, (text) => {
      return characterCount(text ?? '') <= maxCharacters;
    })
    .test(
      'tidy',
      '${path} has outer spaces or an invalid character',
      (text) => !text || text === tidyText(text),
    );
}

/** JavaScript reads 30 February as 2 March, so a date is real only if it reads back the same. */
function isRealDate(date: string): boolean {
  const ms = Date.parse(date);
  return /^\d{4}-/.test(date) && Number.isFinite(ms) && localDateAt(ms, 0) === date;
}

export const uuidField = string()
  .required()
  .matches(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, '${path} must be a UUID');

export const dateField = string()
  .required()
  .test('date', '${path} must be a date, as YYYY-MM-DD', isRealDate);

export const instantField = string()
  .matches(
    /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:?\d\d)$/,
    '${path} must be an ISO 8601 time with a zone, such as 2027-05-11T09:00:00Z',
  )
  .test('real', '${path} must be a time that exists', (instant) => {
    return !instant || (Number.isFinite(Date.parse(instant)) && isRealDate(instant.slice(0, 10)));
  });

const DECIMAL = /^\s*[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?\s*$/i;

/** A number, or one spelled in a query. Left to itself, yup would also take "5 2", "0x34" and the first of a list. */
export const decimalField = number().transform((_, given: unknown) =>
  typeof given === 'string' && DECIMAL.test(given) ? Number(given) : given,
);

export const coordinateFields = {
  lat: decimalField.required().min(-90).max(90),
  lon: decimalField.required().min(-180).max(180),
};

export const emailField = typedText(MAX_EMAIL_CHARACTERS)
  .transform((email: unknown) => (typeof email === 'string' ? email.toLowerCase() : email))
  .required('Enter your email address.')
  .email('That does not look like an email address.');

export const signInCodeField = string()
  .transform((value: unknown) =>
    typeof value === 'string' ? value.normalize('NFKC').replace(/[\s-]/g, '') : value,
  )
  .required(`Enter the ${SIGN_IN_CODE_DIGITS}-digit code.`)
  .matches(new RegExp(`^\\d{${SIGN_IN_CODE_DIGITS}}$`), `The code has ${SIGN_IN_CODE_DIGITS} digits.`);

export const profileNameField = typedText(MAX_NAME_CHARACTERS).required('Enter a name.');

export const noteField = typedText(MAX_NOTE_CHARACTERS).nullable().defined();

export const entriesField = array(
  object({
    id: uuidField,
    logId: uuidField,
    type: string().required().oneOf(SYMPTOM_TYPES),
    severity: number().required().oneOf(SEVERITIES),
  })
    .exact()
    .required(),
)
  .required()
  .min(1, 'A log needs at least one symptom.')
  .max(SYMPTOM_TYPES.length)
  .test('distinct', '${path} names a symptom twice', (entries) => {
    return new Set(entries.map((entry) => entry?.type)).size === entries.length;
  });

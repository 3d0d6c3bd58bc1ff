import { array, boolean, object, ref, string } from 'yup';
import { FEEDBACK_CATEGORIES, MAX_FEEDBACK_CHARACTERS } from '../account/feedback';
import { SYNC_BATCH_RECORDS } from '../sync/records';
import {
  coordinateFields,
  decimalField,
  emailField,
  instantField,
  profileNameField,
  signInCodeField,
  typedText,
  uuidField,
} from './fields';
import { SNAPSHOT_BATCH_POINTS } from './replies';

const MAX_RECEIPT_CHARACTERS = 20_000;

export const codeRequestSchema = object({ email: emailField });

export const loginRequestSchema = object({ email: emailField, code: signInCodeField });

export const profileFormSchema = object({ name: profileNameField, hasAsthma: boolean().required() });

export const feedbackFormSchema = object({
  category: string().oneOf(FEEDBACK_CATEGORIES).nullable().default(null),
  text: typedText(MAX_FEEDBACK_CHARACTERS).required('Write a few words first.'),
});

export const feedbackRequestSchema = feedbackFormSchema.shape({ id: uuidField.optional() });

export const pullQuerySchema = object({
  cursor: decimalField.integer().min(0).max(Number.MAX_SAFE_INTEGER).default(0),
});

/** Each record is checked on its own, so that one bad record does not block the others. */
export const pushRequestSchema = object({ records: array().strict().required().max(SYNC_BATCH_RECORDS) });

export const placeQuerySchema = object(coordinateFields);

export const environmentQuerySchema = placeQuerySchema.shape({
  // An unescaped "+" in a query string arrives as a space.
  at: instantField.transform((at: unknown) =>
    typeof at === 'string' ? at.replace(/ (\d\d:?\d\d)$/, '+$1') : at,
  ),
});

export const snapshotBatchSchema = object({
  points: array(environmentQuerySchema.required()).required().max(SNAPSHOT_BATCH_POINTS),
});

export const receiptSchema = object({
  store: typedText(20).required(),
  token: typedText(MAX_RECEIPT_CHARACTERS).required(),
});

const ruleField = decimalField.required().integer().min(1).max(365);
export const eligibilityRuleSchema = object({
  minLogs: ruleField,
  minDays: ruleField.max(ref('windowDays'), '${path} cannot be more than windowDays'),
  windowDays: ruleField,
});

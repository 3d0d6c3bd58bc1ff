import { array, boolean, mixed, number, object, string, ValidationError } from 'yup';
import type { ObjectShape, Schema } from 'yup';
import { UNIT_SYSTEMS } from '../account/account';
import { POLLENS, POLLUTANTS } from '../air/factors';
import { FEED_PARTS } from '../air/readings';
import { ALERT_TYPES, THRESHOLDS } from '../alerts/settings';
import { LOG_SOURCES } from '../diary/log';
import { toCell } from '../place/grid';
import { LOCATION_SOURCES } from '../place/location';
import type { RecordKind, SyncRecord } from '../sync/records';
import {
  coordinateFields,
  dateField,
  entriesField,
  instantField,
  noteField,
  profileNameField,
  typedText,
  uuidField,
} from './fields';

const MAX_OFFSET_MINUTES = 18 * 60;
const MAX_GENERATION = 1_000_000_000;
/** The last instant that a date can hold, which leaves room to count past it. */
const MAX_EDITED_AT_MS = 8.64e15;

const exactly = (shape: ObjectShape): Schema => object(shape).exact().required();
const oneOf = (values: readonly string[]): Schema => string().required().oneOf(values);

const label = typedText(200).required();
const flag = boolean().required();

const isLevel = (value: unknown): boolean =>
  value === null || (Number.isFinite(value) && (value as number) >= 0);

/** Like `exactly`, with levels besides. One test checks them all, as a schema for each slows a first sync. */
function withLevels(names: readonly string[], shape: ObjectShape = {}): Schema {
  const known = new Set([...names, ...Object.keys(shape)]);
  return object(shape)
    .required()
    .test('levels', (given: Record<string, unknown>, { path, createError }) => {
      const bad = names.find((name) => !isLevel(given[name]));
      if (bad) return createError({ path: `${path}.${bad}`, message: '${path} must be null, or 0 or more' });
      const isExact = Object.keys(given).every((key) => known.has(key));
      return isExact || createError({ message: '${path} has an unknown field' });
    });
}

const ON_GRID = {
  name: 'grid',
  message: '${path} must be rounded to 0.1°',
  test: (degrees: number): boolean => toCell({ lat: degrees, lon: 0 }).lat === degrees,
};
const cell = { lat: coordinateFields.lat.test(ON_GRID), lon: coordinateFields.lon.test(ON_GRID) };
const place = exactly({ name: label, ...cell });

const DATA_SCHEMAS: Record<RecordKind, Schema> = {
  profile: exactly({
    id: uuidField,
    userId: uuidField,
    name: profileNameField,
    hasAsthma: flag,
    createdAt: instantField.required(),
  }),
  log: exactly({
    id: uuidField,
    profileId: uuidField,
    loggedAt: instantField.required(),
    localDate: dateField,
    utcOffsetMinutes: number().required().min(-MAX_OFFSET_MINUTES).max(MAX_OFFSET_MINUTES),
    source: oneOf(LOG_SOURCES),
    note: noteField,
    place,
    createdAt: instantField.required(),
    envSnapshotId: uuidField.nullable(),
    entries: entriesField,
  }),
  snapshot: withLevels([...POLLUTANTS, 'aqi', 'mold', 'dander', 'humidity'], {
    id: uuidField,
    locationId: label,
    ...cell,
    takenAt: instantField.required(),
    subIndexes: withLevels(POLLUTANTS),
    pollen: withLevels(POLLENS),
    tempC: number().nullable().defined().min(Number.MIN_SAFE_INTEGER).max(Number.MAX_SAFE_INTEGER),
    pending: array(oneOf(FEED_PARTS)).required().max(FEED_PARTS.length),
    credit: label.nullable(),
  }),
  clearDay: exactly({ id: uuidField, profileId: uuidField, localDate: dateField, place }),
  location: exactly({
    id: label,
    name: label,
    country: label.nullable(),
    ...cell,
    isMetro: flag,
    saved: flag,
    source: oneOf(LOCATION_SOURCES),
  }),
  home: exactly({ id: oneOf(['home']), homeLocationId: label }),
  units: exactly({ id: oneOf(['units']), units: oneOf(UNIT_SYSTEMS) }),
  alertSetting: exactly({
    id: oneOf(ALERT_TYPES),
    type: oneOf(ALERT_TYPES).test(
      'id',
      '${path} must equal the id',
      (type, { parent }) => type === parent.id,
    ),
    enabled: flag,
    threshold: number().required().oneOf(THRESHOLDS),
  }),
  reminder: exactly({
    id: oneOf(['reminder']),
    enabled: flag,
    time: string()
      .required()
      .matches(/^([01]\d|2[0-3]):[0-5]\d$/, '${path} must be a time, as HH:mm'),
    timezone: label,
  }),
};

/** Under its key, so that a fault is named as `data.note`. */
const RECORD_SCHEMAS = Object.fromEntries(
  Object.entries(DATA_SCHEMAS).map(([kind, data]): [string, Schema] => [kind, object({ data })]),
) as typeof DATA_SCHEMAS;

const envelopeSchema = object({
  kind: oneOf(Object.keys(DATA_SCHEMAS)),
  id: label,
  generation: number().required().integer().min(0).max(MAX_GENERATION),
  editedAt: number().required().integer().min(0).max(MAX_EDITED_AT_MS),
  editId: typedText(40).required(),
  deletedAt: instantField.nullable().defined(),
  data: mixed().nullable().defined(),
})
  .exact()
  .required();

/** Returns an uploaded record unchanged, or throws a `ValidationError` that names the field at fault. */
export function checkRecord(uploaded: unknown): SyncRecord {
  const record = envelopeSchema.validateSync(uploaded, { strict: true }) as SyncRecord;
  if ((record.data === null) !== (record.deletedAt !== null)) {
    throw new ValidationError('A record has either data or deletedAt', undefined, 'deletedAt');
  }
  if (record.data === null) return record;
  RECORD_SCHEMAS[record.kind].validateSync(record, { strict: true });
  if (record.data.id !== record.id) throw new ValidationError('id must equal data.id', undefined, 'id');
  return record;
}

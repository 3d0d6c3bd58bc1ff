import type { FeedbackCategory } from '@catkin/core/account/feedback';
import type { Band } from '@catkin/core/air/bands';
import type { FeedPart } from '@catkin/core/air/readings';
import type { AlertLevel } from '@catkin/core/alerts/alert';
import type { AlertType } from '@catkin/core/alerts/settings';
import type { Access } from '@catkin/core/entitlement/access';
import type { FeedHour } from '@catkin/core/feed/feed-hour';
import type { RecordKind, SyncRecord } from '@catkin/core/sync/records';
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

const instant = () => timestamp({ withTimezone: true }).notNull();
const band = () => smallint().$type<Band>();
/** Whatever belongs to a user goes with them. */
const owner = () =>
  uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

export const accounts = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  authSubject: text().notNull().unique('users_auth_subject'),
  createdAt: instant(),
  /** The position of the user's latest record. */
  syncCursor: bigint({ mode: 'number' }).notNull().default(0),
});

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  salt: text().notNull(),
  codeHash: text().notNull(),
  tries: smallint().notNull(),
  expiresAt: instant(),
});

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: owner(), expiresAt: instant() },
  (table) => [index('sessions_user').on(table.userId)],
);

/** The winning state of everything that phones sync. */
export const records = pgTable(
  'records',
  {
    userId: owner(),
    kind: text().$type<RecordKind>().notNull(),
    id: text().notNull(),
    position: bigint({ mode: 'number' }).notNull(),
    state: json().$type<SyncRecord>().notNull(),
  },
  (table) => [
    // The id leads, so that a look-up by key has one index to choose, even on a table with no statistics yet.
    primaryKey({ columns: [table.id, table.kind, table.userId] }),
    index('records_since').on(table.userId, table.position),
  ],
);

export const feedback = pgTable(
  'feedback',
  {
    userId: owner(),
    id: uuid().notNull().defaultRandom(),
    category: text().$type<FeedbackCategory>(),
    text: text().notNull(),
    sentAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** One store subscription, or an operator's grant. An account's entitlement is the one that runs longest. */
export const entitlements = pgTable(
  'entitlements',
  {
    store: text().notNull(),
    subscriptionId: text().notNull(),
    userId: owner(),
    /** What the store is asked with; null for a grant, and once another subscription has replaced this one. */
    token: text(),
    status: text().$type<Access['status']>().notNull(),
    /** Whether the store, when last heard, still meant to take the next payment. */
    renews: boolean().notNull(),
    paidUntil: instant(),
    expiresAt: instant(),
    lastVerifiedAt: instant(),
    /** When to ask the store again; null for never. */
    checkAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.subscriptionId] }),
    index('entitlements_user').on(table.userId),
    index('entitlements_due').on(table.checkAt),
  ],
);

/** Each alert type that a user has on, with their home: drawn from their records, in a shape that joins. */
export const alertWatches = pgTable(
  'alert_watches',
  {
    userId: owner(),
    type: text().$type<AlertType>().notNull(),
    threshold: smallint().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    placeName: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.type] }),
    index('alert_watches_cell').on(table.lat, table.lon),
  ],
);

export const alerts = pgTable(
  'alerts',
  {
    userId: owner(),
    type: text().$type<AlertType>().notNull(),
    date: date().notNull(),
    band: band().notNull(),
    cause: text().$type<AlertLevel['cause']>(),
    value: doublePrecision().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    placeName: text().notNull(),
    notifyAt: instant(),
    endsAt: instant(),
    forecastAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.type, table.date] })],
);

/** The feed's hours for one grid cell, part and UTC day. */
export const feedDays = pgTable(
  'feed_days',
  {
    cell: text().notNull(),
    part: text().$type<FeedPart>().notNull(),
    date: date().notNull(),
    hours: json().$type<FeedHour[]>().notNull(),
    fetchedAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.cell, table.part, table.date] })],
);

export const cityIndexes = pgTable(
  'city_indexes',
  {
    cityId: text().notNull(),
    date: date().notNull(),
    startsAt: instant(),
    endsAt: instant(),
    pollenIndex: band(),
    pollutionIndex: band(),
    fetchedAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.cityId, table.date] })],
);

export const remoteConfig = pgTable('remote_config', { key: text().primaryKey(), value: jsonb().notNull() });

/** In the shape that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

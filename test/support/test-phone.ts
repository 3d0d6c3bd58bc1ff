import { randomUUID } from 'node:crypto';
import { LocalNotifications } from '@catkin/dev/phone/local-notifications';
import { readDiary } from '@catkin/mobile/src/db/diary-queries';
import { Session } from '@catkin/mobile/src/services/session';
import { tzOffset } from '@date-fns/tz';
import { onTestFinished } from 'vitest';
import { SqliteFiles } from '../doubles/sqlite-files';
import { openWire } from '../doubles/wire';

function memoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** A phone's services. Its clock follows the server's, `skewMs` off and in `zone`. */
export function testDevice(apiUrl, now) {
  const clock = {
    zone: 'Europe/Berlin',
    skewMs: 0,
    now: () => now() + clock.skewMs,
    offsetAt: (ms) => tzOffset(clock.zone, new Date(ms)),
    timezone: () => clock.zone,
  };
  const positioning = {
    fix: null,
    request: async () => positioning.fix ?? 'denied',
    peek: async () => positioning.fix,
  };
  const shared = [];
  const share = async (fileName, content) => void shared.push({ fileName, content });
  return {
    apiUrl,
    clock,
    positioning,
    newId: randomUUID,
    secrets: memoryStorage(),
    cache: memoryStorage(),
    databases: new SqliteFiles(),
    notifications: new LocalNotifications(clock),
    sharing: { shared, sharePdf: share, shareCsv: share, removeExports: async () => void shared.splice(0) },
    billing: null,
  };
}

/** The app's real services, without screens, talking to the real API over a wire that a test can cut. */
export async function newTestPhone(api, overrides) {
  const wire = await openWire(api.url);
  const device = { ...testDevice(wire.url, api.clock.now), ...overrides };
  const phone = {
    device,
    wire,
    session: new Session(device),
    get account() {
      return phone.session.account();
    },
    async signIn(email) {
      await phone.session.requestCode(email, { isNew: true });
      await phone.session.logIn(email, api.inbox.codeFor(email));
      await phone.settle();
      return phone;
    },
    /** Twice, since one chore can leave work for another. */
    async settle() {
      await phone.account?.upkeep.catchUp();
      await phone.account?.upkeep.catchUp();
    },
    /** The app is killed. */
    async quit() {
      phone.account?.upkeep.stop();
      await phone.account?.alerts.stop();
      await phone.account?.db.close();
      phone.session = new Session(device);
    },
    async restart() {
      await phone.quit();
      await phone.session.resume();
    },
    diary: (profileId) => readDiary(phone.account.db, profileId),
    logs: async (profileId) => (await phone.diary(profileId)).logs.map(({ log }) => log),
  };
  onTestFinished(async () => {
    await phone.quit();
    await wire.close();
  });
  return phone;
}

export function draftFor(profileId, changes) {
  return { profileId, symptoms: [{ type: 'cough', severity: 2 }], note: '', moment: null, ...changes };
}

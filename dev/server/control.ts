import { fileURLToPath } from 'node:url';
import { ADVICE_LIBRARY } from '@catkin/api/advice/library';
import { entitlements, feedDays } from '@catkin/api/db/schema';
import type { ServerServices } from '@catkin/api/services/assemble';
import { utcDate } from '@catkin/api/services/feed-cache';
import { adviceForAlert } from '@catkin/core/advice/choice';
import type { Alert, AlertLevel } from '@catkin/core/alerts/alert';
import { DAY_MS, isoAt } from '@catkin/core/time/instants';
import cors from 'cors';
import express, { json, type Express, type RequestHandler, type Response } from 'express';
import type { PhoneCommand } from '../phone-commands';
import type { Inbox } from './inbox';
import type { LocalStore } from './local-store';
import { BERLIN } from './sample-records';
import type { SampleWorld } from './sample-world';

export interface StandIns {
  inbox: Inbox;
  world: SampleWorld;
  store: LocalStore;
}

function sampleAlert(now: number): Alert {
  const level: AlertLevel = { type: 'pollen', date: utcDate(now), band: 4, cause: 'grass', value: 320 };
  const advice = adviceForAlert(ADVICE_LIBRARY, level);
  if (!advice) throw new Error('No advice matches the sample alert.');
  const times = {
    notifyAt: isoAt(now),
    forecastAt: isoAt(now),
    endsAt: isoAt(Date.parse(level.date) + DAY_MS),
  };
  return { ...level, ...times, id: `injected_${now}`, placeName: BERLIN.name, advice };
}

/** A phone on the LAN may use the store's counter, but the inbox holds sign-in codes. */
const onlyThisMachine: RequestHandler = ({ socket }, response, next) =>
  socket.remoteAddress === '127.0.0.1' ? next() : void response.sendStatus(403);

/** The control page, and the local store's counter for the app. */
export function controlApp(
  services: ServerServices,
  { inbox, world, store }: StandIns,
  webOrigins: string[],
): Express {
  const phones = new Set<Response>();
  const tellPhones = (command: PhoneCommand, response: Response): void => {
    for (const phone of phones) phone.write(`data: ${JSON.stringify(command)}\n\n`);
    response.json({ phones: phones.size });
  };

  return express()
    .use(cors({ origin: webOrigins }), json())
    .post('/store/purchase', (_request, response) => void response.json(store.purchase()))
    .get('/store/receipt', (_request, response) => void response.json(store.latestReceipt))
    .use(onlyThisMachine)
    .get('/', (_request, response) =>
      response.sendFile('control.html', { root: fileURLToPath(new URL('.', import.meta.url)) }),
    )
    .get('/state', (_request, response) => {
      const { down, forced } = world;
      response.json({
        mails: inbox.mails.slice(0, 10),
        down,
        forced,
        nextPurchase: store.nextPurchase,
        standing: store.standing,
      });
    })
    .put('/feed', async ({ body: { down, forced } }, response) => {
      Object.assign(world, { down, forced });
      await services.db.delete(feedDays);
      services.replyCache.replies.clear();
      response.end();
    })
    .put('/store', async ({ body: { nextPurchase, standing } }, response) => {
      Object.assign(store, { nextPurchase, standing });
      for (const { userId, store: name, token } of await services.db.select().from(entitlements)) {
        if (token && standing !== 'unreachable')
          await services.entitlements.verify(userId, { store: name, token });
      }
      response.end();
    })
    .post('/phone/reminder', (_request, response) => tellPhones({ kind: 'fireReminder' }, response))
    .post('/phone/alert', (_request, response) =>
      tellPhones({ kind: 'injectAlert', alert: sampleAlert(services.now()) }, response),
    )
    .get('/phone/commands', (_request, response) => {
      phones.add(response.on('close', () => phones.delete(response)));
      response.type('text/event-stream').flushHeaders();
    });
}

import type { SnapshotBatchReply } from '@catkin/core/api/replies';
import { environmentQuerySchema, placeQuerySchema, snapshotBatchSchema } from '@catkin/core/api/requests';
import { opensReport } from '@catkin/core/entitlement/entitlement';
import type { Forecast } from '@catkin/core/forecast/forecast';
import { cellId, toCell } from '@catkin/core/place/grid';
import { Router } from 'express';
import { Failure } from '../failure';
import { readInput } from '../input';
import { callerOf } from '../middleware/authenticate';
import { jsonBody } from '../middleware/json-body';
import type { ServerServices } from '../services/assemble';
import { todayAt } from '../services/zones';

export function environmentRoutes(services: ServerServices): Router {
  const { snapshots, forecasts, histories, cities, entitlements, replyCache, now } = services;
  return Router()
    .get('/environment', async (request, response) => {
      const point = readInput(environmentQuerySchema, request.query);
      const json = await replyCache.json(
        `environment ${cellId(point)} ${snapshots.hourOf(point)}`,
        () => snapshots.one(point, callerOf(response).userId),
        ({ pending }) => pending.length === 0,
      );
      response.type('json').send(json);
    })
    .post('/environment/batch', jsonBody(), async (request, response) => {
      const { points } = readInput(snapshotBatchSchema, request.body);
      const reply: SnapshotBatchReply = {
        snapshots: await snapshots.many(points, callerOf(response).userId),
      };
      response.json(reply);
    })
    .get('/forecast', async (request, response) => {
      const cell = toCell(readInput(placeQuerySchema, request.query));
      const produce = async (): Promise<Forecast> => {
        const forecast = await forecasts.at(cell, callerOf(response).userId);
        if (!forecast) throw new Failure('feed_unavailable', 'Data unavailable, retry');
        return forecast;
      };
      const json = await replyCache.json(
        `forecast ${cellId(cell)} ${todayAt(cell, now())}`,
        produce,
        ({ failed }) => failed.length === 0,
      );
      response.type('json').send(json);
    })
    .get('/history', async (request, response) => {
      const { userId } = callerOf(response);
      const cell = toCell(readInput(placeQuerySchema, request.query));
      if (!opensReport(await entitlements.of(userId), now())) {
        throw new Failure('not_entitled', 'A place’s history is part of the Personal Report.');
      }
      const json = await replyCache.json(
        `history ${cellId(cell)} ${todayAt(cell, now())}`,
        () => histories.of(cell, userId),
        ({ weatherFailed }) => !weatherFailed,
      );
      response.type('json').send(json);
    })
    .get('/cities', async (_request, response) => {
      response.json(await cities.today());
    });
}

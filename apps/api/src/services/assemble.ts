import { AlertRaising } from './alert-raising';
import { MetroIndexes } from './city-indexes';
import type { ServerContext } from './context';
import { Entitlements } from './entitlements';
import { FeedCache } from './feed-cache';
import { Forecasts } from './forecasts';
import { PlaceHistories } from './place-histories';
import { Throttle } from './rate-limits';
import { RecordSync } from './record-sync';
import { ReplyCache } from './reply-cache';
import { Sessions } from './sessions';
import { SignIn } from './sign-in';
import { Snapshots } from './snapshots';

export interface ServerServices extends ServerContext {
  throttle: Throttle;
  sessions: Sessions;
  signIn: SignIn;
  sync: RecordSync;
  snapshots: Snapshots;
  forecasts: Forecasts;
  histories: PlaceHistories;
  cities: MetroIndexes;
  alerts: AlertRaising;
  entitlements: Entitlements;
  replyCache: ReplyCache;
}

export function assembleServices(context: ServerContext): ServerServices {
  const throttle = new Throttle(context);
  const sessions = new Sessions(context);
  const feed = new FeedCache(context, throttle);
  const forecasts = new Forecasts(context, feed);
  return {
    ...context,
    throttle,
    sessions,
    forecasts,
    signIn: new SignIn(context, sessions, throttle),
    sync: new RecordSync(context),
    snapshots: new Snapshots(context, feed),
    histories: new PlaceHistories(context, feed),
    cities: new MetroIndexes(context, forecasts),
    alerts: new AlertRaising(context, forecasts),
    entitlements: new Entitlements(context),
    replyCache: new ReplyCache(context.now),
  };
}

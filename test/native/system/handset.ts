import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { Keychain } from './keychain';
import { LocationServices } from './location-services';
import { NotificationCentre } from './notification-centre';
import { ShareSheet } from './share-sheet';
import { SqliteFiles } from './sqlite-files';
import { TaskScheduler } from './task-scheduler';

export const { OS } = Platform;
/** 11:00 on a Tuesday in Berlin, where the test API's clock starts too. */
export const START = '2027-05-11T09:00:00Z';

/** Jest winds its clock back whenever it drops the timers. */
function keepingTheTime(dropTimers) {
  const now = Date.now();
  dropTimers();
  jest.setSystemTime(now);
}

/** An iPhone or an Android phone below Expo's JavaScript: the native modules, and what outlives the app's process. */
export class Handset {
  notifications = new NotificationCentre(OS);
  keychain = new Keychain(OS);
  sqlite = new SqliteFiles();
  location = new LocationServices();
  tasks = new TaskScheduler();
  shareSheet = new ShareSheet();

  constructor() {
    // Time runs at its usual pace. Node's own scheduling is left alone, since the network needs it.
    jest.useFakeTimers({
      now: Date.parse(START),
      advanceTimers: true,
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate', 'hrtime', 'performance'],
    });
  }

  /** Gives the app a new process, in which every module loads afresh. `appConfig` is what the build embedded. */
  startProcess(appConfig = {}) {
    keepingTheTime(() => jest.resetModules());
    const core = jest.requireMock('expo-modules-core');
    const modules = Object.assign(
      {
        // The preset poses as Expo Go.
        ExpoGo: null,
        ExpoCrypto: { randomUUID },
        ExponentConstants: {
          executionEnvironment: 'bare',
          manifest: OS === 'ios' ? appConfig : JSON.stringify(appConfig),
        },
      },
      ...[this.notifications, this.keychain, this.sqlite, this.location, this.tasks, this.shareSheet].map(
        (part) => part.modules(core.NativeModule),
      ),
    );
    for (const [name, native] of Object.entries(modules)) if (native) native.__expo_module_name__ = name;
    for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
      const fromPreset = core[lookUp];
      core[lookUp] = (name) => (name in modules ? modules[name] : fromPreset(name));
    }
    return this;
  }

  endProcess() {
    this.notifications.endProcess();
    keepingTheTime(() => jest.clearAllTimers());
  }

  /** As in Hermes, `Date` stays in the zone that the process started in. */
  travelTo(zone) {
    const { systemClock } = jest.requireActual('@catkin/mobile/src/platform/system-clock');
    jest.spyOn(systemClock, 'timezone').mockReturnValue(zone);
  }

  /** One of the app's Expo adapters, in the current process. */
  adapter(name) {
    return jest.requireActual(`@catkin/mobile/src/platform/expo/${name}`);
  }
}

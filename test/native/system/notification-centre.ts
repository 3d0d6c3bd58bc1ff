const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';
const holdsNull = (value) =>
  value === null || (typeof value === 'object' && Object.values(value).some(holdsNull));

/** The native half of expo-notifications on iOS or Android 13, with what the system keeps while the app is dead. */
export class NotificationCentre {
  /** How the user answers the permission prompt. */
  allows = true;
  prompts = [];
  isGranted = false;
  /** Android can switch an app's notifications off apart from the permission. */
  isSwitchedOff = false;
  channels = new Map();
  categories = new Map();
  pending = new Map();
  shown = new Map();

  constructor(platform) {
    this.isIos = platform === 'ios';
  }

  permission() {
    const canAskAgain = this.isGranted || this.prompts.length < (this.isIos ? 1 : 2);
    const withheld = this.isIos && canAskAgain ? 'undetermined' : 'denied';
    const status = this.isGranted && !this.isSwitchedOff ? 'granted' : withheld;
    return { status, granted: this.isGranted, canAskAgain, expires: 'never' };
  }

  prompt(options) {
    if (!this.isGranted && this.permission().canAskAgain && (this.isIos || this.channels.size > 0)) {
      this.prompts.push(options);
      this.isGranted = this.allows;
    }
    return this.permission();
  }

  switchOff() {
    if (this.isIos) this.isGranted = false;
    else this.isSwitchedOff = true;
  }

  schedule(identifier, content, trigger) {
    const request = { identifier, content, trigger };
    if (this.isIos && holdsNull(content.data)) throw new Error('userInfo is not a property list');
    if (!trigger || trigger.type === 'channel') return this.show(request);
    if (this.isIos && Math.floor(trigger.timestamp / 1000) * 1000 <= Date.now())
      throw new Error('time interval must be greater than 0');
    if (trigger.timestamp < Date.now()) this.pending.delete(identifier);
    else this.pending.set(identifier, request);
  }

  /** The alarm of a pending notification goes off. */
  fire(identifier) {
    const request = this.pending.get(identifier);
    if (request.trigger.type !== 'daily') this.pending.delete(identifier);
    this.show(request);
  }

  show(request) {
    this.shown.set(request.identifier, { ...request, at: Date.now() });
  }

  /** Resolves with how the open app wants a notification shown. */
  askHandler(identifier) {
    return new Promise((resolve) => {
      this.onHandled = resolve;
      this.handler.emit('onHandleNotification', { id: identifier, notification: this.delivery(identifier) });
    });
  }

  /** Taps a notification, or the button of this title on it. Returns the response, which `report` can repeat. */
  tap(identifier, buttonTitle) {
    const buttons = this.categories.get(this.shown.get(identifier).content.categoryIdentifier);
    const actionIdentifier = buttonTitle
      ? buttons.find((button) => button.buttonTitle === buttonTitle).identifier
      : DEFAULT_ACTION;
    const response = { actionIdentifier, notification: this.delivery(identifier) };
    if (this.isIos || !buttonTitle) this.shown.delete(identifier);
    this.report(response);
    return response;
  }

  report(response) {
    this.lastResponse = response;
    this.emitter?.emit('onDidReceiveNotificationResponse', response);
  }

  delivery(identifier) {
    const { at, ...request } = this.shown.get(identifier);
    return { date: this.isIos ? at / 1000 : at, request: this.serialised(request) };
  }

  serialised({ content: { data, sound, ...content }, ...request }) {
    const payload = this.isIos ? { data: data ?? {} } : { dataString: JSON.stringify(data) };
    return { ...request, content: { ...content, ...payload, sound: sound ? 'default' : null } };
  }

  endProcess() {
    this.emitter = this.handler = this.lastResponse = null;
  }

  modules(NativeModule) {
    this.emitter = Object.assign(new NativeModule(), {
      getLastNotificationResponse: () => this.lastResponse,
      clearLastNotificationResponse: () => (this.lastResponse = null),
    });
    this.handler = Object.assign(new NativeModule(), {
      handleNotificationAsync: async (_id, behaviour) => this.onHandled(behaviour),
    });
    return {
      ExpoNotificationsEmitter: this.emitter,
      ExpoNotificationsHandlerModule: this.handler,
      ExpoNotificationPermissionsModule: {
        getPermissionsAsync: async () => this.permission(),
        requestPermissionsAsync: async (options) => this.prompt(options),
      },
      ExpoNotificationChannelGroupManager: {},
      ExpoNotificationChannelManager: {
        setNotificationChannelAsync: async (id, channel) => void this.channels.set(id, channel),
      },
      ExpoNotificationCategoriesModule: {
        setNotificationCategoryAsync: async (id, buttons) => void this.categories.set(id, buttons),
      },
      ExpoNotificationScheduler: {
        scheduleNotificationAsync: async (...request) => this.schedule(...request),
        getAllScheduledNotificationsAsync: async () =>
          [...this.pending.values()].map((each) => this.serialised(each)),
        cancelScheduledNotificationAsync: async (id) => void this.pending.delete(id),
        cancelAllScheduledNotificationsAsync: async () => this.pending.clear(),
      },
      ExpoNotificationPresenter: {
        dismissNotificationAsync: async (id) => void this.shown.delete(id),
        dismissAllNotificationsAsync: async () => this.shown.clear(),
      },
    };
  }
}

import { Agent } from 'node:http';
import { Handset, START } from '../system/handset';
import { startApi } from './api';
import { until } from './until';

/** While Jest compiles a screen, a call would time out and a kept connection go stale. */
const DIRECT = { proxy: false, timeout: 0, httpAgent: new Agent({ keepAlive: false }) };
const never = () => new Promise(() => undefined);

/** The production entry on a handset, worked as a user would. */
class Phone extends Handset {
  isOffline = false;

  constructor(api) {
    super();
    this.api = api;
  }

  /** Loads the entry file and draws nothing, as when the system wakes the app for its task. */
  wake() {
    this.startProcess({ scheme: 'catkin', extra: { apiUrl: this.api.url, router: { sitemap: false } } });
    const { AppRegistry, AppState } = jest.requireActual('react-native');
    const running = (this.running = { register: jest.spyOn(AppRegistry, 'registerComponent') });
    AppState.currentState = 'background';

    const axios = jest.requireActual('axios');
    // A process that has been killed sends nothing more, and hears no reply.
    const whileAlive = () => this.running === running || never();
    axios.defaults.adapter = async (call) => {
      await whileAlive();
      if (this.isOffline) throw new axios.AxiosError('Network Error');
      return axios
        .getAdapter('http')({ ...call, ...DIRECT })
        .finally(whileAlive);
    };
    jest.requireActual('@catkin/mobile');
  }

  launch() {
    this.wake();
    jest.requireActual('react-native').AppState.currentState = 'active';
    const [, provideRoot] = this.running.register.mock.lastCall;
    const { act, fireEvent, render } = jest.requireActual('@testing-library/react-native/pure');
    Object.assign(this, { act, fireEvent });
    this.screen = render(jest.requireActual('react').createElement(provideRoot()));
  }

  kill() {
    this.screen?.unmount();
    this.screen = this.running = undefined;
    this.endProcess();
  }

  /** Moves this phone's clock and the server's. */
  async setTime(instant) {
    jest.setSystemTime(Date.parse(instant));
    await this.api.ask('setTime', instant);
  }

  /** Waits for matches, and gives the last, which is the one in front when a dialog is open. */
  async look(by, ...query) {
    // A failing `getAll` prints the whole screen, which is too slow to wait with.
    await until(() => expect(this.screen[`queryAll${by}`](...query).length).not.toBe(0)).catch(
      () => undefined,
    );
    const matches = this.screen[`getAll${by}`](...query);
    // A browser draws a string outside Text, and a phone does not.
    const bare = this.screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && type !== 'Text');
    expect(bare.flatMap(({ children }) => children.filter((child) => typeof child === 'string'))).toEqual([]);
    return matches.at(-1);
  }

  find(role, name) {
    return this.look('ByRole', role, { name });
  }

  text(text) {
    return this.look('ByText', text);
  }

  async choose(role, name) {
    this.fireEvent.press(await this.find(role, name));
  }

  async press(...names) {
    for (const name of names) await this.choose('button', name);
  }

  tab(name) {
    return this.choose(/^(tab|button)$/, new RegExp(`${name}$`));
  }

  async fill(label, text) {
    this.fireEvent.changeText(await this.look('ByLabelText', label), text);
  }

  /** Goes to a route, as a link into the app would. */
  async open(path) {
    await this.act(async () => jest.requireActual('expo-router').router.navigate(path));
  }

  async enterCode(email, how) {
    await this.fill('Email address', email);
    await this.press(how);
    await this.look('ByLabelText', 'Code');
    await this.fill('Code', await this.api.ask('codeFor', email));
  }

  /** Makes an account on the server, as `seedAccount` does, and signs in to it with notifications on. */
  async signInWith(contents) {
    const account = await this.api.ask('seedAccount', contents);
    this.launch();
    await this.enterCode(account.email, 'Sign in');
    await this.press('Turn on notifications');
    await this.find('button', /^Feeling fine/);
    return account;
  }

  /** The live records of one kind in the phone's SQLite file, oldest first. */
  stored(kind) {
    const [file] = this.sqlite.files.values();
    const [table] = file.exec('select data from records where kind = ? and data is not null order by rowid', [
      kind,
    ]);
    return table?.values.map(([data]) => JSON.parse(data)) ?? [];
  }
}

/** Returns a `test` that hands its body a new phone. The tests of one file share a server. */
export function phoneTests() {
  let api, phone;
  beforeAll(async () => void (api = await startApi()));
  afterEach(() => phone.kill());
  afterAll(() => api.stop());

  return (name, body) =>
    test(name, async () => {
      phone = new Phone(api);
      await phone.setTime(START);
      await body(phone, api);
    });
}

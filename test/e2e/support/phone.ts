import { expect } from '@playwright/test';
import { seedAccount } from '../../support/seed-account';

/** Chromium itself logs every refused or failed request, which tests of offline and errors cause on purpose. */
const NETWORK_NOISE = /^Failed to load resource/;

/** Any part of a name, but in its own case: "Back" is not in "Send feedback". */
const having = (name) => (typeof name === 'string' ? new RegExp(name.replace(/[.?()]/g, '\\$&')) : name);

/** The app in a browser context of its own, worked as a user would. */
export class Phone {
  problems = [];

  constructor(page, stack) {
    this.page = page;
    this.stack = stack;
    this.app = page.getByRole('main');
    this.dialog = page.getByRole('dialog');
    this.toast = this.app.getByRole('status');
    this.notifications = page.getByRole('complementary').getByRole('article');
    page.on('pageerror', (error) => this.problems.push(error.stack));
    page.on('console', (message) => {
      const isExpected =
        NETWORK_NOISE.test(message.text()) && !message.location().url.startsWith(stack.urls.app);
      if (message.type() === 'error' && !isExpected) this.problems.push(message.text());
    });
  }

  static async start(browser, stack, options) {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      timezoneId: 'Europe/Berlin',
      permissions: [],
      ...options,
    });
    await context.clock.setSystemTime(stack.clock.now());
    const phone = new Phone(await context.newPage(), stack);
    context.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== '127.0.0.1')
        phone.problems.push(`Left loopback: ${request.url()}`);
    });
    await phone.page.goto(stack.urls.app);
    return phone;
  }

  button(name) {
    return this.app.getByRole('button', { name: having(name) });
  }

  heading(name) {
    return this.page.getByRole('heading', { name });
  }

  /** Text on the screen in front; covered screens stay mounted. */
  text(text) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  field(name) {
    return this.page.getByLabel(name, { exact: true }).filter({ visible: true });
  }

  /** Presses buttons one after another: in the dialog while one is open, otherwise on the screen. */
  async press(...names) {
    for (const name of names) {
      await this.dialog
        .getByRole('button', { name: having(name) })
        .or(this.button(name))
        .last()
        .click();
    }
  }

  tab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  /** Moves this phone's clock and the server's. */
  async setTime(instant) {
    this.stack.clock.set(instant);
    await this.page.clock.setSystemTime(this.stack.clock.now());
  }

  /** As when the app comes back to the foreground. */
  resume() {
    return this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  /** Unlike airplane mode, this still lets the app itself load, as an installed one would. */
  async cutOffServer(isCutOff = true) {
    const api = `${this.stack.urls.api}/**`;
    await (isCutOff ? this.page.route(api, (route) => route.abort()) : this.page.unroute(api));
  }

  /** What the local notification service holds. */
  notificationCentre() {
    return this.page.evaluate(() => JSON.parse(localStorage.getItem('dev.notifications')));
  }

  /** Waits until the query cache on disk holds this text. */
  cached(text) {
    return expect.poll(() => this.page.evaluate(() => Object.values(localStorage).join())).toContain(text);
  }

  async restart() {
    await this.page.goto(this.stack.urls.app);
  }

  async enterCode(email, how = 'Sign in') {
    await this.field('Email address').fill(email);
    await this.press(how);
    await expect(this.field('Code')).toBeVisible();
    await this.field('Code').fill(this.stack.inbox.codeFor(email));
  }

  /** Signs in to an account that exists, on a phone that is new to it. */
  async signIn(email, { notifications = false } = {}) {
    await this.enterCode(email);
    await this.press(notifications ? 'Turn on notifications' : 'Not now');
    await expect(this.button('Feeling fine')).toBeVisible();
  }

  /** Makes an account on the server, as `seedAccount` does, and signs in to it. */
  async signInWith({ notifications, ...contents } = {}) {
    const account = await seedAccount(this.stack.services, contents);
    await this.signIn(account.email, { notifications });
    return account;
  }

  async quickLog(symptoms, { note } = {}) {
    await this.press('Log symptoms');
    for (const name of symptoms) await this.dialog.getByRole('checkbox', { name }).click();
    if (note) await this.field('Note').fill(note);
    await this.press('Save');
    await expect(this.heading('Log symptoms')).toBeHidden();
  }

  async openReport() {
    await this.tab('History');
    await this.press('’s report');
  }
}

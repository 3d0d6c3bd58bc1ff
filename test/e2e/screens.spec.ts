import { seedAccount } from '../support/seed-account';
import { followBirch } from './support/birch-diary';
import { expect, test } from './support/fixtures';
import { enlargeText, inspect } from './support/inspect';

const LONGEST_NAME = 'Maximiliane-Wilhelmina Wolfeschlegelstei';
const LOOKS = {
  'light, 430 wide': {
    colorScheme: 'light',
    viewport: { width: 430, height: 932 },
    textScale: 1,
    name: 'Mia',
  },
  'dark, 320 wide, large text, longest name': {
    colorScheme: 'dark',
    viewport: { width: 320, height: 640 },
    textScale: 1.3,
    name: LONGEST_NAME,
  },
};

test.describe.configure({ timeout: 300_000 });

for (const [look, { textScale, name, ...context }] of Object.entries(LOOKS)) {
  test.describe(look, () => {
    let phone;
    /** Waits for something that only this state shows, then inspects the screen. */
    let see;

    test.beforeEach(async ({ newPhone }, testInfo) => {
      phone = await newPhone(context);
      await phone.page.addInitScript(enlargeText, textScale);
      await phone.restart();
      see = async (screen, sign) => {
        await expect((typeof sign === 'string' ? phone.text(sign) : sign).first()).toBeVisible();
        await inspect(phone, testInfo, screen);
      };
    });

    test('the way in, and the empty screens', async ({ stack }) => {
      await see('welcome', 'Create account');
      await phone.field('Email address').fill('new@example.com');
      await phone.press('Create account');
      await see('code', 'Check your mail');
      await phone.field('Code').fill(stack.inbox.codeFor('new@example.com'));
      await see('place', 'Use my location');
      await phone.press('Use my location');
      await see('city-search', 'Tokyo');
      await phone.press('Tokyo');
      await phone.field('Name').fill(name);
      await see('person', 'Has asthma');
      await phone.press('Continue');
      await see('notifications', 'Not now');
      await phone.press('Not now');
      await phone.tab('History');
      await see('history-empty', 'No logs yet');
      await phone.press('’s report');
      await see('report-locked', '0 of 7 logs');
      await phone.press('Back');
      await phone.tab('Today');
      await phone.press('Settings');
      await see('settings', 'Delete all data');
      await phone.press('Delete all data');
      await see('delete-question', 'Delete everything');
      await phone.press('Cancel', name);
      await see('person-edit', 'The only person');
      await phone.press('Back', 'Send feedback', /^Send$/);
      await see('feedback', 'Write a few words');
      await phone.press('Back', 'About');
      await see('about', 'Not medical advice');
      await phone.press('Back', 'Alerts & Reminders');
      await see('alerts-and-reminders', 'Notifications are not on yet');
      await phone.press('Recent alerts');
      await see('alerts-empty', 'No recent alerts');
    });

    test('the full screens', async ({ stack }) => {
      const logs = followBirch(stack.feed, { note: 'After the playground' });
      const birch = stack.feed.air;
      stack.feed.air = (at) => ({ ...birch(at), mold: 14_000, aqi: 220, pm25Index: 220, pm25: 145 });
      await phone.signInWith({ people: [name, 'Sam'], logs });
      await phone.openReport();
      await see('report-offer', 'Subscribe');
      await phone.press('Subscribe');
      await see('report', 'most likely trigger');
      await phone.heading('Top pollutants').scrollIntoViewIfNeeded();
      await see('report-exposure', 'Exposure against');
      await phone.press('Back');
      await see('history', 'After the playground');
      await phone.button('Sneezing').first().click();
      await see('log', 'Humidity');
      await phone.press('Edit');
      await see('log-edit', 'Edit log');
      await phone.press('Back', 'Back');
      await phone.tab('Forecast');
      await see('forecast', 'hard day');
      await phone.press('Fri 14');
      await see('day', 'Through the day');
      await phone.press('Back');
      await phone.tab('Cities');
      await see('cities', 'Tokyo');
      await phone.press('Tokyo');
      await see('city', 'Set as my location');
      await phone.press('Cancel');
      await phone.tab('Today');
      await see('today', '’s trigger');
      await phone.press('switch person');
      await see('person-switch', 'Whose diary?');
      await phone.press('Cancel', 'change place');
      await see('place-switch', 'Search cities');
      await phone.press('Cancel', 'Fine particles peak');
      await see('alert', 'Pollution alert');
      await phone.press('Back', 'Log symptoms');
      await phone.dialog.getByRole('checkbox', { name: 'Shortness of breath' }).click();
      await phone.dialog.getByRole('radio', { name: '3 severe' }).click();
      await phone.press('Change time');
      await see('quick-log', 'Use now');
      await phone.press('Save');
      await see('urgent-care', 'emergency number');
      await phone.press('Got it', 'Itchy eyes');
      await see('today-saved', 'Itchy eyes saved');
      await phone.press('Settings', 'Alerts & Reminders');
      await phone.app.getByRole('switch', { name: 'Daily reminder' }).click();
      await phone.text('Set time').waitFor();
      await phone.text('Thu 13').scrollIntoViewIfNeeded();
      await see('alert-preview', 'Air quality 5');
    });

    test('the loading, failed and offline screens', async ({ stack }) => {
      const { email } = await seedAccount(stack.services, {
        people: [name],
        logs: [{ at: '2027-05-01T10:00:00Z' }],
        paidDays: 30,
      });
      let answer;
      const answered = new Promise((resolve) => (answer = resolve));
      stack.feed.delay = () => answered;
      stack.feed.setDown(true);
      await phone.signIn(email);
      await see('today-loading', phone.app.getByRole('progressbar'));
      answer();
      await see('today-failed', 'Data unavailable, retry');
      await phone.page.context().setOffline(true);
      await phone.press('Runny nose');
      await phone.tab('Forecast');
      await see('forecast-offline', 'You’re offline');
      await phone.tab('Cities');
      await see('cities-offline', 'needs a connection');
      await phone.tab('History');
      await see('history-offline', 'Air still to come');
      await phone.press('Runny nose');
      await see('log-offline', 'Still to come');
      await phone.press('Back', '’s report');
      await see('report-offline', 'history is missing');
    });
  });
}

import { phoneTests } from './support/phone';
import { until } from './support/until';

const test = phoneTests();

test('from a fresh install to a log in History, with its snapshot', async (phone, api) => {
  phone.launch();
  await phone.enterCode('new@example.com', 'Create account');
  await phone.press('Use my location');
  await phone.fill('Name', 'Mia');
  await phone.press('Continue', 'Turn on notifications');
  await phone.find('button', /Near Leeds/);

  await phone.press(/^Runny nose/);
  await phone.text('Runny nose saved for Mia');
  expect(phone.stored('log')).toMatchObject([
    { source: 'app', entries: [{ type: 'runnyNose', severity: 2 }] },
  ]);
  await phone.press('Undo');
  await phone.text('Undone');
  expect(phone.stored('log')).toEqual([]);

  await phone.press('Log symptoms');
  await phone.choose('checkbox', 'Cough');
  await phone.choose('radio', '3 severe');
  await phone.fill('Note', 'After the park 🌳');
  await phone.press('Save');
  await until(() => expect(phone.screen.queryAllByLabelText('Note').length).toBe(0));

  await phone.tab('History');
  await phone.text('Pollen 2 · Moderate');
  await phone.press(/After the park 🌳/);
  await phone.find('heading', 'Mia’s log');
  await phone.text('19 °C');
  await until(async () => {
    expect(await api.ask('records', 'log')).toMatchObject([
      { note: 'After the park 🌳', entries: [{ type: 'cough', severity: 3 }] },
    ]);
    expect(await api.ask('records', 'snapshot')).toMatchObject([
      { lat: 53.8, lon: -1.6, pm25: 7, pending: [] },
    ]);
  });
});

test('a log saved offline outlasts the app, and the background task sends it', async (phone, api) => {
  const { userId } = await phone.signInWith({});
  phone.isOffline = true;
  await phone.press(/^Sneezing/);
  await phone.text('Sneezing saved for Mia');
  phone.kill();
  expect(await api.ask('records', 'log', userId)).toEqual([]);

  phone.isOffline = false;
  phone.keychain.isLocked = true;
  phone.wake();
  expect(await phone.tasks.run()).toBe('success');
  expect(await api.ask('records', 'log', userId)).toMatchObject([{ entries: [{ type: 'sneezing' }] }]);
});

test('a token that outlasts a reinstall brings the diary back, and deleting all data leaves nothing', async (phone) => {
  await phone.signInWith({ logs: [{ at: '2027-05-10T08:00:00Z', note: 'Kept' }] });
  phone.kill();
  phone.sqlite.files.clear();
  phone.launch();
  await phone.press('Turn on notifications', 'Settings');
  expect(phone.stored('log')).toMatchObject([{ note: 'Kept' }]);

  await phone.press(/Delete all data/, 'Delete everything');
  await phone.text('All your data has been deleted.');
  expect([...phone.sqlite.files, ...phone.keychain.items]).toEqual([]);
});

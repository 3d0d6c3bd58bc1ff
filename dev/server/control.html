<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Catkin control</title>
  <link rel="icon" href="data:," />
  <style>
    :root {
      color-scheme: light dark;
      font:
        15px/1.5 system-ui,
        sans-serif;
    }
    body {
      max-width: 36rem;
      margin: 2rem auto;
      padding: 0 1rem;
    }
    label {
      display: flex;
      justify-content: space-between;
      margin: 0.4rem 0;
    }
    select,
    button {
      font: inherit;
    }
  </style>
  <h1>Catkin control</h1>

  <h2>Inbox</h2>
  <ul id="inbox"></ul>

  <form id="feed">
    <h2>Feed</h2>
    <p>A change empties the server's cache. Reload the app to see it.</p>
    <label>Air is down <input type="checkbox" name="air" /></label>
    <label>Weather is down <input type="checkbox" name="weather" /></label>
    <label
      >Pollen band
      <select name="pollen">
        <option value="">natural</option>
        <option>0</option>
        <option>1</option>
        <option>2</option>
        <option>3</option>
        <option>4</option>
        <option>5</option>
      </select></label
    >
    <label
      >Pollution band
      <select name="pollution">
        <option value="">natural</option>
        <option>1</option>
        <option>2</option>
        <option>3</option>
        <option>4</option>
        <option>5</option>
      </select></label
    >
  </form>

  <form id="store">
    <h2>Store</h2>
    <label
      >The next purchase is
      <select name="nextPurchase">
        <option>purchased</option>
        <option>failed</option>
        <option>cancelled</option>
      </select></label
    >
    <label
      >Subscriptions are
      <select name="standing">
        <option>renewing</option>
        <option>renewed</option>
        <option>cancelled</option>
        <option value="grace">in grace</option>
        <option>expired</option>
        <option>refunded</option>
        <option>unreachable</option>
      </select></label
    >
  </form>

  <h2>Notifications</h2>
  <p>They show in the browser's app, once it has been allowed to notify.</p>
  <button id="reminder">Fire the reminder now</button>
  <button id="alert">Inject an alert</button>

  <script type="module">
    const [inbox, feed, store] = ['inbox', 'feed', 'store'].map((id) => document.getElementById(id));
    const put = (path, body) =>
      fetch(path, {
        method: 'PUT',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      });
    const bandOf = ({ value }) => (value === '' ? undefined : Number(value));

    feed.onchange = () =>
      put('/feed', {
        down: { air: feed.air.checked, weather: feed.weather.checked },
        forced: { pollen: bandOf(feed.pollen), pollution: bandOf(feed.pollution) },
      });
    store.onchange = () => put('/store', Object.fromEntries(new FormData(store)));
    for (const button of document.querySelectorAll('button')) {
      button.onclick = () => fetch(`/phone/${button.id}`, { method: 'POST' });
    }

    let shown;
    async function show() {
      const text = await (await fetch('/state')).text();
      if (text === shown) return;
      shown = text;
      const state = JSON.parse(text);
      const lines = state.mails.map(({ to, code, text }) => `${to}: ${code ?? text.split('\n')[0]}`);
      inbox.replaceChildren(
        ...(lines.length ? lines : ['No mail yet.']).map((textContent) =>
          Object.assign(document.createElement('li'), { textContent }),
        ),
      );
      for (const part of ['air', 'weather']) feed[part].checked = state.down[part];
      for (const index of ['pollen', 'pollution']) feed[index].value = state.forced[index] ?? '';
      for (const setting of ['nextPurchase', 'standing']) store[setting].value = state[setting];
    }
    await show();
    setInterval(show, 1000);
  </script>
</html>

import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { scratchDeployment } from '../server/test/support/deployment.js';
import { until } from '../server/test/support/until.js';
import { createOrganization } from '../server/test/support/world.js';
import { overPlainHttp, useApp } from './support/app.js';
import { countDownloads } from './support/downloads.js';
import { storePosters } from './support/images.js';
import { upgradable } from './support/releases.js';

const { server, openPhone } = useApp({ light: false });

const OFFER = 'A new version is available.';

async function openInstalled(person, url) {
  const phone = await openPhone(person, { url, serviceWorkers: 'allow' });
  await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
  return phone;
}

const storedFiles = ({ page }) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

const runsNextRelease = async ({ page }) =>
  (await page.locator('script[src]').getAttribute('src')).includes('.next-');

async function acceptOffer(phone) {
  await Promise.all([phone.page.waitForEvent('load'), phone.tap('Reload')]);
  await phone.hasAllScreens();
  assert.ok(await runsNextRelease(phone));
  assert.equal(await phone.text(OFFER).count(), 0);
}

test('the browser finds the app installable, and the app explains how', async () => {
  const phone = await openPhone();
  const devTools = await phone.page.context().newCDPSession(phone.page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  const faults = installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito');
  assert.deepEqual(faults, []);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  assert.deepEqual(errors, []);
  const { icons, start_url, display } = JSON.parse(data);
  assert.deepEqual([start_url, display], ['/app/', 'standalone']);
  const forIos = await phone.page.locator('[rel=apple-touch-icon]').getAttribute('href');
  for (const src of [forIos, ...icons.map((icon) => icon.src)]) {
    const reply = await fetch(new URL(src, `${server.url}/app/`));
    assert.equal(reply.headers.get('content-type'), 'image/png');
  }

  await phone.screenshot('sign-in-install');
  await phone.tap('Install the app');
  await phone.sees('Open this page in Safari');
  await phone.screenshot('install');
  await phone.tap('Android', 'radio');
  await phone.sees('Open this page in Chrome');
});

test('a reload with the server stopped shows the dashboard, from the app’s files alone', async (t) => {
  const own = await (await scratchDeployment(t, { migrated: true })).start();
  const { organizer, createEvent } = await createOrganization(own);
  const event = await createEvent();
  await event.sell({ quantity: 2 });
  await storePosters(organizer, event, ['teal']);
  const phone = await openInstalled(organizer, own.url);
  await phone.page.locator('img[src^="blob:"]').first().waitFor();
  await phone.tapRow('Noche Eléctrica');
  await phone.sees('Live');
  await until(async () => (await phone.stored()).includes('liveDashboard('));

  const isOfBuild = (path) =>
    path.startsWith('/app/') &&
    existsSync(new URL(path.replace('/app/', '../mobile/dist/'), import.meta.url));
  const files = await storedFiles(phone);
  assert.ok(files.includes('/app/index.html'));
  assert.deepEqual(files.filter(isOfBuild), files);

  await own.stop();
  const devTools = await phone.page.context().newCDPSession(phone.page);
  await devTools.send('Network.clearBrowserCache');
  await phone.page.reload();
  await phone.role('group', '2 of 100 sold').waitFor();
  await phone.sees(/^Offline — showing data from \d\d:\d\d$/);
  await phone.screenshot('installed-offline');
  await phone.tab('Profile');
  await phone.sees('Marta Ruiz');
});

test('an open app offers a new release, which replaces the old only once it has come whole', async (t) => {
  const proxy = await upgradable(t, server);
  const { organizer } = await createOrganization(server);
  const phone = await openInstalled(organizer, proxy.url);
  const before = await storedFiles(phone);
  assert.equal(await phone.text(OFFER).count(), 0);

  proxy.upgrade();
  proxy.failing = /later\.next/;
  await phone.tab('Profile');
  await phone.sees(OFFER);
  await phone.screenshot('new-version');
  await phone.tap('Reload');
  await phone.sees('The new version could not be loaded. Try again.');
  await phone.page.reload();
  await phone.sees('Marta Ruiz');
  assert.equal(await runsNextRelease(phone), false);

  proxy.failing = null;
  await acceptOffer(phone);
  const after = await storedFiles(phone);
  assert.deepEqual(after.map((path) => path.replace('.next-', '-')).sort(), before.sort());
});

test('on plain HTTP, screens never opened open offline, and a new release is offered too', async (t) => {
  const proxy = await upgradable(t, server);
  const { organizer } = await createOrganization(server);
  const phone = await openPhone(organizer, { url: overPlainHttp(proxy.url) });
  assert.equal(await phone.page.evaluate(() => isSecureContext), false);

  await phone.setOffline(true);
  await phone.tab('Profile');
  await phone.tapRow('Change password');
  await phone.role('heading', 'Change password').waitFor();

  proxy.upgrade();
  await phone.setOffline(false);
  await acceptOffer(phone);
});

test('an empty cache needs under 400 KB to show the Events list', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  await createEvent();
  const phone = await openPhone(null, { path: '/health' });
  await phone.page.route('**/later-*.js', (route) => route.abort());
  const downloads = await countDownloads(phone.page);
  await phone.open();
  await phone.signIn(organizer);
  await phone.sees('Noche Eléctrica');
  const files = await downloads.askedBefore(Infinity);
  const bytes = files.reduce((sum, file) => sum + file.bytes, 0);
  assert.ok(bytes > 100_000 && bytes < 400_000, `${bytes} bytes`);
});

test('screens that failed to download come with another try', async () => {
  const { organizer } = await createOrganization(server);
  const phone = await openPhone();
  // The app also tries by itself, so the download fails until the very tap.
  await phone.page.route('**/later-*.js', async (route) =>
    (await phone.page.evaluate(() => window.tapped))
      ? route.fallback()
      : route.fulfill({ status: 502 }),
  );
  await phone.signIn(organizer);
  await phone.tab('Profile');
  await phone.sees('This screen has not been downloaded yet');
  await phone.page.evaluate(() =>
    window.addEventListener('click', () => (window.tapped = true), { capture: true }),
  );
  await phone.tap('Try again');
  await phone.sees('Marta Ruiz');
});

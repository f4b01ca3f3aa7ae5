import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { after, afterEach, before } from 'node:test';
import { chromium } from 'playwright-core';
import { startTestServer } from '../../server/test/support/server.js';
import { phoneOn } from './phone.js';

const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Madrid',
  // Storing the app's files takes time, so only the tests about that allow it.
  serviceWorkers: 'block',
  permissions: ['clipboard-read', 'clipboard-write'],
};

const PLAIN_HOST = 'sales.test';

/** The same loopback address, under a name that browsers do not trust as they do localhost. */
export const overPlainHttp = (url) => `http://${PLAIN_HOST}:${new URL(url).port}`;

const UNUSED_FEATURES = [
  // Chromium would draw its address bar's pop-ups for each phone, at more cost than the app.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'],
  // This list replaces Playwright's own, so it repeats what tests need of that.
  ...[
    'AimEnabled',
    'DestroyProfileOnBrowserClose',
    'HttpsFirstBalancedModeAutoEnable',
    'HttpsUpgrades',
  ],
  ...[
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'PaintHolding',
    'PreconnectToSearch',
    'SuppressFullscreenFromUnfocusedView',
  ],
];

const onPath = (name) => spawnSync('which', [name], { encoding: 'utf8' }).stdout.trim();

/**
 * A `light` browser costs a third less: it optimizes no script, and is Chromium's headless shell if
 * that is installed. The shell has no notifications and installs no apps.
 */
export const launchBrowser = ({ light } = {}) =>
  chromium.launch({
    executablePath: (light && onPath('chromium-headless-shell')) || onPath('chromium'),
    args: [
      ...(light ? ['--js-flags=--no-maglev --no-turbofan'] : []),
      `--host-resolver-rules=MAP ${PLAIN_HOST} 127.0.0.1`,
      '--no-proxy-server',
      '--disable-gpu',
      `--disable-features=${UNUSED_FEATURES}`,
    ],
  });

/** A phone-sized page with storage of its own. Its uncaught errors gather in `errors`. */
export async function newPhone(browser, serverUrl, options) {
  const context = await browser.newContext({ ...PHONE, ...options });
  context.setDefaultTimeout(Number(process.env.E2E_TIMEOUT_MS ?? 60_000));
  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  return { ...phoneOn(page, serverUrl), errors };
}

/**
 * The real server and Chromium for one test file. `env` is the server's settings, or a function
 * that resolves to them. `openPhone(person?, {path, url, …browser options})` opens the app, signed
 * in if given a person. Phones close after each test, which fails if a page threw.
 */
export function useApp({ env, setUp, light = true } = {}) {
  const server = {};
  const phones = [];
  let browser;

  before(async () => {
    Object.assign(server, await startTestServer(typeof env === 'function' ? await env() : env));
    browser = await launchBrowser({ light });
    await setUp?.(server);
  });
  afterEach(async () => {
    const used = phones.splice(0);
    await Promise.all(used.map(({ page }) => page.context().close()));
    assert.deepEqual(
      used.flatMap(({ errors }) => errors),
      [],
    );
  });
  after(() => Promise.all([browser?.close(), server.close()]));

  async function openPhone(person, { path, url = server.url, ...options } = {}) {
    const phone = await newPhone(browser, url, options);
    phones.push(phone);
    if (person) {
      await phone.open();
      await phone.signIn(person);
    }
    if (!person) await phone.open(path);
    else if (path) await phone.goTo(path);
    return phone;
  }

  return { server, openPhone };
}

import assert from 'node:assert/strict';
import { mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { PASSWORD } from '../../server/test/support/world.js';

const AXE = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

// Runs in the page.
function goTo(address) {
  window.history.replaceState(window.history.state, '', address);
  window.dispatchEvent(new PopStateEvent('popstate'));
}

/** Ways to act on a page as a person would. They match only what is showing, by its exact name. */
export function phoneOn(page, serverUrl) {
  const showing = (locator) => locator.filter({ visible: true });
  const role = (kind, name) => showing(page.getByRole(kind, { name, exact: true }));
  const text = (words) => showing(page.getByText(words, { exact: true }));
  const field = (label) => showing(page.getByLabel(label, { exact: true }));
  const urlOf = (address) => new URL(address, `${serverUrl}/app/`).href;

  const phone = {
    page,
    role,
    text,
    field,
    /** A screen's path under /app/, or a whole link. */
    open: (address = '') => page.goto(urlOf(address)),
    /** The same with no reload, as the browser's Back does it. */
    goTo: (address) => page.evaluate(goTo, urlOf(address)),
    /** Of two buttons with one name, the later is the one in the dialog or sheet on top. */
    tap: (name, kind = 'button') => role(kind, name).last().click(),
    tab: (name) => phone.tap(name, 'tab'),
    /** A list row, whose name is its title followed by its subtitle. */
    tapRow: (title) =>
      showing(page.getByRole('button', { name: title }))
        .last()
        .click(),
    sees: (words) => text(words).first().waitFor(),
    lacks: (words) => text(words).first().waitFor({ state: 'detached' }),
    /** The app fetches most of its screens just after the first one shows. */
    hasAllScreens: () => page.locator('html[data-screens=all]').waitFor({ state: 'attached' }),
    stored: () => page.evaluate(() => JSON.stringify([localStorage, sessionStorage])),

    async setOffline(offline) {
      if (offline && (await role('tablist').count())) await phone.hasAllScreens();
      await page.context().setOffline(offline);
    },

    /** The server gets the next such request to a matching address, but its reply never arrives. */
    async loseReply(pattern, method = 'POST') {
      let lost = false;
      await page.route(pattern, async (route) => {
        if (lost || route.request().method() !== method) return route.fallback();
        lost = true;
        await route.fetch();
        await route.abort();
      });
    },

    async fill(values) {
      for (const [label, value] of Object.entries(values)) await field(label).fill(value);
    },

    async submitSignIn({ email, password = PASSWORD }) {
      await phone.fill({ Email: email, Password: password });
      await phone.tap('Sign in');
    },

    async signIn(person) {
      await phone.submitSignIn(person);
      await role('tablist').waitFor();
    },

    /** Saves a picture if SCREENSHOTS names a folder. */
    async screenshot(name) {
      const folder = process.env.SCREENSHOTS;
      if (!folder) return;
      await mkdir(folder, { recursive: true });
      // Lets sheets and springs come to rest.
      await page.waitForTimeout(500);
      await page.screenshot({ path: path.join(folder, `${name}.png`) });
    },

    /** Fails on any WCAG A or AA violation that axe finds on the current screen. */
    async assertAccessible() {
      await page.route('**/axe.js', (route) => route.fulfill({ path: AXE }));
      await page.addScriptTag({ url: '/axe.js' });
      const { violations } = await page.evaluate(() =>
        window.axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21aa'] }),
      );
      const found = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`),
      );
      assert.deepEqual(found, []);
    },
  };
  return phone;
}

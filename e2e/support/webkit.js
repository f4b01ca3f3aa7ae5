import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { freePort } from '../../server/test/support/cluster.js';
import { until } from '../../server/test/support/until.js';

const ELEMENT = 'element-6066-11e4-a52e-4f735466cecf';
const SHOWING = '[not(ancestor::*[@aria-hidden="true"])]';

/** WebKitGTK through its WebDriver, on a screen of its own, until test `t` ends. */
export async function openWebKit(t) {
  const port = await freePort();
  const driver = spawn('xvfb-run', ['-a', 'WebKitWebDriver', `--port=${port}`], {
    detached: true,
    stdio: 'ignore',
  });
  await once(driver, 'spawn');
  t.after(() => process.kill(-driver.pid));

  async function call(method, route, body) {
    const url = `http://127.0.0.1:${port}${route}`;
    const { value } = await (await fetch(url, { method, body: JSON.stringify(body) })).json();
    if (value?.error) throw new Error(`${value.error}: ${value.message} ${JSON.stringify(body)}`);
    return value;
  }
  await until(() => call('GET', '/status').catch(() => false));
  const timeouts = { implicit: Number(process.env.E2E_TIMEOUT_MS ?? 60_000) };
  const { sessionId } = await call('POST', '/session', {
    capabilities: { alwaysMatch: { timeouts } },
  });
  const post = (route, body = {}) => call('POST', `/session/${sessionId}${route}`, body);
  await post('/window/rect', { width: 390, height: 900 });

  const find = async (test) =>
    (await post('/element', { using: 'xpath', value: `(//*[${test}]${SHOWING})[last()]` }))[
      ELEMENT
    ];
  const named = (label) => find(`@aria-label="${label}"`);
  const sees = (words) => find(`text()="${words}"`);

  return {
    named,
    sees,
    open: (url) => post('/url', { url }),
    tap: async (label) => post(`/element/${await named(label)}/click`),
    tapText: async (words) => post(`/element/${await sees(words)}/click`),
    type: async (label, text) => post(`/element/${await named(label)}/value`, { text }),
    evaluate: (inPage) => post('/execute/sync', { script: `return (${inPage})()`, args: [] }),
    async screenshot(name) {
      const folder = process.env.SCREENSHOTS;
      if (!folder) return;
      await mkdir(folder, { recursive: true });
      const picture = await call('GET', `/session/${sessionId}/screenshot`);
      await writeFile(path.join(folder, `${name}.png`), picture, 'base64');
    },
  };
}

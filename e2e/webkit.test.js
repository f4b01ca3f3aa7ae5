// Safari's engine, as Debian builds it: webkit2gtk-driver, with xvfb and xauth.
import { test } from 'node:test';
import { scratchDeployment } from '../server/test/support/deployment.js';
import { until } from '../server/test/support/until.js';
import { createOrganization, PASSWORD } from '../server/test/support/world.js';
import { openWebKit } from './support/webkit.js';

test('in WebKit: sign-in, a live sale, a sheet, and a start with the server stopped', async (t) => {
  const server = await (await scratchDeployment(t, { migrated: true })).start();
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent();
  const browser = await openWebKit(t);

  await browser.open(`${server.url}/app/`);
  await browser.type('Email', organizer.email);
  await browser.type('Password', PASSWORD);
  await browser.tap('Sign in');
  // The totals push the rows down as they come.
  await browser.sees('Last 7 days');
  await browser.tapText('Noche Eléctrica');
  await browser.named('0 of 100 sold');
  await browser.sees('Live');

  await event.sell({ quantity: 2 });
  await browser.named('2 of 100 sold');
  await browser.named('Revenue: €30.00');
  await browser.screenshot('webkit-dashboard');

  await browser.tap('Profile');
  await browser.tapText('Install the app');
  await browser.sees('Open this page in Safari');
  const hasRisen = () => {
    const last = [...document.querySelectorAll('[aria-modal] [dir]')].at(-1);
    return last.getBoundingClientRect().bottom < innerHeight;
  };
  await until(() => browser.evaluate(hasRisen));
  await browser.screenshot('webkit-sheet');
  await browser.tap('Close');
  await until(() => browser.evaluate(() => !document.querySelector('[aria-modal]')));

  const isStored = () =>
    !!navigator.serviceWorker.controller && localStorage['persist:api'].includes(':3000');
  await until(() => browser.evaluate(isStored));
  await server.stop();
  await browser.open(`${server.url}/app/events/${event.id}`);
  await browser.named('2 of 100 sold');
});

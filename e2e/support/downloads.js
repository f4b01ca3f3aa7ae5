import { until } from '../../server/test/support/until.js';

/** Counts what a page downloads from now on, as it travels: compressed, and with its headers. */
export async function countDownloads(page) {
  const devTools = await page.context().newCDPSession(page);
  const requests = new Map();
  devTools.on('Network.requestWillBeSent', ({ requestId, request: { url }, wallTime }) => {
    if (url.startsWith('http')) requests.set(requestId, { url, askedAt: wallTime * 1000 });
  });
  for (const end of ['Network.loadingFinished', 'Network.loadingFailed']) {
    devTools.on(end, ({ requestId, encodedDataLength = 0 }) => {
      if (requests.has(requestId)) requests.get(requestId).bytes = encodedDataLength;
    });
  }
  await devTools.send('Network.enable');

  return {
    /** The `{ url, bytes }` of every request to `path`, begun before this time on the page's clock. */
    async askedBefore(ms, path = '/') {
      const limit = ms + (await page.evaluate(() => performance.timeOrigin));
      const asked = [...requests.values()].filter(
        ({ url, askedAt }) => askedAt < limit && url.includes(path),
      );
      await until(() => asked.every(({ bytes }) => bytes !== undefined));
      return asked;
    },
  };
}

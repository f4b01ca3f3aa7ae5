import { OLDEST_APP_HEADER, OLDEST_SERVER, VERSION_HEADER } from '@event-sales/core/releases';
import { compare } from 'compare-versions';

import { version as APP_VERSION } from '../../package.json';

/** How this app and the server that sent these headers stand to each other. */
export const releaseFit = (headers) => {
  const server = headers[VERSION_HEADER];
  if (server === APP_VERSION) return 'same';
  if (!server || compare(server, OLDEST_SERVER, '<')) return 'serverTooOld';
  return compare(APP_VERSION, headers[OLDEST_APP_HEADER], '<') ? 'appTooOld' : 'compatible';
};

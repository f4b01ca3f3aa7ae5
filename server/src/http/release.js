import { createRequire } from 'node:module';
import { OLDEST_APP, OLDEST_APP_HEADER, VERSION_HEADER } from '#core/releases';

const { version } = createRequire(import.meta.url)('../../../package.json');
const headers = { [VERSION_HEADER]: version, [OLDEST_APP_HEADER]: OLDEST_APP };

/** An app learns of an upgrade from its next reply, with no request of its own. */
export function announceRelease(app) {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}

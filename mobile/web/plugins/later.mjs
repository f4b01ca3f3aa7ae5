import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { normalizePath } from 'vite';

const inApp = (file) => normalizePath(fileURLToPath(new URL(`../../${file}`, import.meta.url)));

/** The way from a link to the Events list. */
const FIRST = /\/(SignIn|Invitation|Events)Screen$/;
const STAND_INS = {
  laterScreen: /^features\/\w+\/screens\/\w+Screen$/,
  laterSheet: /^components\/overlays\/Sheet$/,
  laterImage: /^components\/StoredImage$/,
};
const DECLARES_ENDPOINTS = /\b(injectEndpoints|liveList|liveQuery|repeatable)\(/;
const STAND_IN = '\0stand-in:';

const laterChunk = (bundle) =>
  Object.values(bundle).find(({ facadeModuleId }) => facadeModuleId === inApp('web/later.js'));

/**
 * Leaves most screens, sheets and stored images to later.js. Whatever else imports one gets a
 * stand-in, so the source that the phones run needs no dynamic import.
 */
export const laterScreens = {
  name: 'later-screens',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^\..*(Screen|Sheet|Image)$/ },
    handler(source, importer) {
      const file = normalizePath(path.relative(inApp('src'), path.resolve(importer, '..', source)));
      const kind = Object.keys(STAND_INS).find((name) => STAND_INS[name].test(file));
      return kind && !FIRST.test(file) ? `${STAND_IN}${kind}:${file}` : null;
    },
  },
  load(id) {
    if (!id.startsWith(STAND_IN)) return null;
    const [, kind, file] = id.split(':');
    return `import { ${kind} } from ${JSON.stringify(inApp('web/standIns.js'))};
      export default ${kind}('./${file}.js');`;
  },
  // Stored writes are repeated and cached replies merged before any later screen is loaded.
  generateBundle(_options, bundle) {
    const late = laterChunk(bundle)
      .moduleIds.filter((id) => id.startsWith(inApp('src/features')))
      .find((id) => DECLARES_ENDPOINTS.test(readFileSync(id, 'utf8')));
    if (late) this.error(`${late} declares endpoints. Move them to its feature's …Api.js.`);
  },
  transformIndexHtml: {
    order: 'post',
    handler: (_html, { bundle }) => [
      {
        tag: 'meta',
        attrs: { name: 'later-screens', content: `/app/${laterChunk(bundle).fileName}` },
        injectTo: 'head',
      },
    ],
  },
};

import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { normalizePath } from 'vite';

const inApp = (file) => normalizePath(fileURLToPath(new URL(`../../${file}`, import.meta.url)));

/** The way from a link to the Events list. */
const FIRST = /\/(SignIn|Invitation|Events)Screen$/;
const FEATURE_INDEX = /src\/features\/(\w+)\/index\.js$/;
const DECLARES_ENDPOINTS = /\b(injectEndpoints|liveList|liveQuery|repeatable)\(/;
const STAND_IN = '\0stand-in:';

const laterChunk = (bundle) =>
  Object.values(bundle).find(({ facadeModuleId }) => facadeModuleId === inApp('web/later.js'));

/**
 * Leaves all but the first screens to later.js. Where a feature's index.js imports one, it gets a
 * stand-in, so the source that the phones run needs no dynamic import.
 */
export const laterScreens = {
  name: 'later-screens',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^\.\/screens\/\w+Screen$/ },
    handler(source, importer) {
      const feature = FEATURE_INDEX.exec(importer)?.[1];
      return feature && !FIRST.test(source) ? `${STAND_IN}./${feature}${source.slice(1)}.js` : null;
    },
  },
  load: (id) =>
    id.startsWith(STAND_IN)
      ? `import { laterScreen } from ${JSON.stringify(inApp('web/laterScreen.js'))};
         export default laterScreen(${JSON.stringify(id.slice(STAND_IN.length))});`
      : null,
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

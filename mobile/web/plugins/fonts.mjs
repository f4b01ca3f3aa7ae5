import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const inApp = (file) => new URL(`../../${file}`, import.meta.url);

const ICONS = '@react-native-vector-icons/material-design-icons';
const GLYPH_MAP = `${ICONS}/glyphmaps/MaterialDesignIcons.json`;

// A browser fetches a part only when a text needs it. The first covers English and Spanish.
const PARTS = {
  latin: [
    [0x20, 0xff],
    [0x2000, 0x206f],
    [0x20ac, 0x20ac],
    [0x2212, 0x2212],
  ],
  extended: [
    [0x100, 0x1fff],
    [0x2070, 0x20ab],
    [0x20ad, 0x2211],
    [0x2213, 0x25ff],
  ],
};

const LEAN = {
  targetFormat: 'woff2',
  noHinting: true,
  keepFeatures: ['ccmp', 'kern', 'liga', 'mark', 'tnum'],
};

const charactersIn = (ranges) =>
  ranges.flatMap(([from, to]) => Array.from({ length: to - from + 1 }, (_, step) => from + step));

/** Any quoted word that names an icon counts, so no way of passing a name around can lose one. */
async function glyphsInUse() {
  const files = (await readdir(inApp('src'), { recursive: true })).map((file) => `src/${file}`);
  const sources = [...files.filter((file) => file.endsWith('.js')), 'web/laterScreen.js'];
  const texts = await Promise.all(sources.map((file) => readFile(inApp(file), 'utf8')));
  const words = new Set(texts.join().match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  return Object.fromEntries(Object.entries(require(GLYPH_MAP)).filter(([name]) => words.has(name)));
}

async function face(family, part, source, characters, rules) {
  const text = String.fromCodePoint(...characters);
  const font = await subsetFont(await readFile(source), text, LEAN);
  const file = `${family}-${part}.woff2`;
  await writeFile(inApp(`web/.fonts/${file}`), font);
  return `@font-face { font-family: ${family}; src: url('./${file}'); ${rules} }`;
}

/** Writes web/.fonts/, which page.css imports: these weights, and the icons that the source names. */
export function cutFonts(families) {
  let glyphs;
  return {
    name: 'cut-fonts',
    enforce: 'pre',
    async buildStart() {
      glyphs = await glyphsInUse();
      await mkdir(inApp('web/.fonts'), { recursive: true });
      const iconFont = require.resolve(`${ICONS}/fonts/MaterialDesignIcons.ttf`);
      const faces = await Promise.all([
        face('MaterialDesignIcons', 'used', iconFont, Object.values(glyphs), 'font-display: block'),
        ...families.flatMap((family) =>
          Object.entries(PARTS).map(([part, ranges]) => {
            const range = ranges.map(
              (ends) => `U+${ends.map((end) => end.toString(16)).join('-')}`,
            );
            const rules = `font-display: swap; unicode-range: ${range}`;
            const source = inApp(`assets/fonts/${family}.ttf`);
            return face(family, part, source, charactersIn(ranges), rules);
          }),
        ),
      ]);
      await writeFile(inApp('web/.fonts/faces.css'), faces.join('\n'));
    },
    load: (id) => (id.endsWith(GLYPH_MAP) ? JSON.stringify(glyphs) : null),
  };
}

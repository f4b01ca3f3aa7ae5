import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const inApp = (file) => new URL(`../../${file}`, import.meta.url);

const ICONS = '@react-native-vector-icons/material-design-icons';
const GLYPH_MAP = `${ICONS}/glyphmaps/MaterialDesignIcons.json`;
const GIVEN_AS_ICON = /(?:\bicon(?:=\{?|: | = )|<Icon name=\{?)['"`]([^'"`]+)/g;
const FIRST_SCREENS = /^(web|src\/(?!features)|src\/features.(auth|events|install))/;
const WEIGHTS = { Regular: 400, Medium: 500, SemiBold: 600, Bold: 700, ExtraBold: 800 };

// Name, source and Unicode ranges. A browser takes a character from the last part that has it, and
// fetches only the parts that it needs. The last one covers English and Spanish.
const PARTS = [
  ['extended', 'latin-ext', '100-2FF 1E00-1EFF 20A0-20C0'],
  ['western', 'latin', '20-FF 131 152-153 2BB-329 2000-206F 2122 2191-2193'],
  [
    'common',
    'latin',
    '20-5A 5F 61-7A A0-A1 B7 BF D7 E1 E9 ED F1 F3 FA 2013-2019 2022 2026 20AC 2212',
  ],
];

const charactersIn = (range) => {
  const [from, to = from] = range.split('-').map((end) => parseInt(end, 16));
  return Array.from({ length: to - from + 1 }, (_, step) => from + step);
};

/** Any quoted word that names an icon counts, so no way of passing a name around can lose one. */
async function glyphsIn(places) {
  const files = (await readdir(inApp('src'), { recursive: true })).map((file) => `src/${file}`);
  const sources = [...files, 'web/standIns.js'].filter(
    (file) => file.endsWith('.js') && places.test(file),
  );
  const texts = await Promise.all(sources.map((file) => readFile(inApp(file), 'utf8')));
  const words = new Set(texts.join().match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  const used = Object.entries(require(GLYPH_MAP)).filter(([name]) => words.has(name));
  const glyphs = Object.fromEntries(used);
  texts.forEach((text, at) => {
    const [, missing] = [...text.matchAll(GIVEN_AS_ICON)].find(([, name]) => !glyphs[name]) ?? [];
    if (missing) throw new Error(`${sources[at]}: "${missing}" is not the whole name of an icon`);
  });
  return glyphs;
}

async function cut(name, source, characters, options) {
  const font = await subsetFont(
    await readFile(require.resolve(source)),
    String.fromCodePoint(...characters),
    { targetFormat: 'woff2', noHinting: true, ...options },
  );
  await writeFile(inApp(`web/.fonts/${name}.woff2`), font);
  return (family, rules) =>
    `@font-face { font-family: ${family}; src: url('./${name}.woff2'); ${rules} }`;
}

async function iconFace(name, glyphs) {
  const face = await cut(`icons-${name}`, `${ICONS}/fonts/MaterialDesignIcons.ttf`, glyphs);
  const range = glyphs.map((glyph) => `U+${glyph.toString(16)}`);
  return face('MaterialDesignIcons', `font-display: block; unicode-range: ${range}`);
}

/** One variable font serves every weight, in far fewer bytes than the phones' file for each. */
async function textFaces(families, [name, source, ranges]) {
  const weights = families.map((family) => WEIGHTS[family.split('-')[1]]);
  const face = await cut(
    `outfit-${name}`,
    `@fontsource-variable/outfit/files/outfit-${source}-wght-normal.woff2`,
    ranges.split(' ').flatMap(charactersIn),
    {
      keepFeatures: ['ccmp', 'kern', 'liga', 'mark', 'tnum'],
      // The outlines are stored as changes to weight 100, and grow if they start anywhere else.
      variationAxes: { wght: { min: 100, max: Math.max(...weights) } },
    },
  );
  const rules = `font-display: swap; unicode-range: U+${ranges.replaceAll(' ', ', U+')}`;
  return families.map((family, at) => face(family, `font-weight: ${weights[at]}; ${rules}`));
}

/** Writes web/.fonts/, which page.css imports: these weights, and the icons that the source names. */
export function cutFonts(families) {
  let glyphs;
  return {
    name: 'cut-fonts',
    enforce: 'pre',
    async buildStart() {
      glyphs = await glyphsIn(/./);
      await mkdir(inApp('web/.fonts'), { recursive: true });
      const faces = await Promise.all(PARTS.map((part) => textFaces(families, part)));
      const first = Object.values(await glyphsIn(FIRST_SCREENS));
      const later = Object.values(glyphs).filter((glyph) => !first.includes(glyph));
      // The face that covers the space gives the line its height, so it is always fetched.
      faces.push(await iconFace('later', later), await iconFace('first', [0x20, ...first]));
      await writeFile(inApp('web/.fonts/faces.css'), faces.flat().join('\n'));
    },
    load: (id) => (id.endsWith(GLYPH_MAP) ? JSON.stringify(glyphs) : null),
    // A part of Paper that the app does not use brings in the whole icon font.
    generateBundle(_options, bundle) {
      for (const file of Object.keys(bundle)) if (file.endsWith('.ttf')) delete bundle[file];
    },
  };
}

// The lint rule that keeps imports pointing down between folders.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const RELATIVE_IMPORT = /\b(?:from|import)\s*\(?'(\.[^']*)'/g;

/** Where a path is under `root`: its top folder or file, and its feature if it is in one. */
function placeOf(root, file) {
  const parts = path.relative(root, file).replace(/\.js$/, '').split(path.sep);
  if (parts.length > 1 && parts.at(-1) === 'index') parts.pop();
  const feature = parts[0] === 'features' ? parts[1] : undefined;
  return { folder: parts[0], feature, isIndex: parts.length === (feature ? 2 : 1) };
}

/** Each feature → the other features that it imports. */
function readUses(root) {
  const uses = new Map();
  for (const name of readdirSync(path.join(root, 'features'), { recursive: true })) {
    if (!name.endsWith('.js')) continue;
    const file = path.join(root, 'features', name);
    const { feature } = placeOf(root, file);
    for (const [, source] of readFileSync(file, 'utf8').matchAll(RELATIVE_IMPORT)) {
      const used = placeOf(root, path.resolve(file, '..', source)).feature;
      if (used && used !== feature) uses.set(feature, new Set(uses.get(feature)).add(used));
    }
  }
  return uses;
}

function wayBetween(uses, start, end) {
  const ways = new Map([[start, [start]]]);
  for (const [feature, way] of ways) {
    for (const next of uses.get(feature) ?? []) if (!ways.has(next)) ways.set(next, [...way, next]);
  }
  return ways.get(end);
}

function faultOf({ root, layers, sealed = [] }, from, to) {
  if (to.folder === '..') return null;
  const depthOf = ({ folder }) => layers.findIndex((layer) => [layer].flat().includes(folder));
  if (from.folder !== to.folder) {
    const unlisted = [from, to].find((place) => depthOf(place) < 0);
    if (unlisted) return `Give ${unlisted.folder} its place among the layers in eslint.config.js.`;
    if (depthOf(to) <= depthOf(from)) {
      return `Imports point down, and ${to.folder} is not below ${from.folder}.`;
    }
    if (sealed.includes(to.folder) && !to.isIndex) return `Use ${to.folder} through its index.js.`;
  }
  if (!to.feature || to.feature === from.feature) return null;
  if (!to.isIndex) return `Use ${to.feature} through its index.js.`;
  const wayBack = from.feature && wayBetween(readUses(root), to.feature, from.feature);
  return wayBack && `Features form a ring: ${[from.feature, ...wayBack].join(' → ')}.`;
}

/**
 * Options: `root`, an absolute path; `layers`, the folders and files in it from the top down, where
 * an array holds equals that do not use each other; `sealed`, folders used only through their index.
 */
export const layersRule = {
  meta: { type: 'problem', schema: [{ type: 'object', required: ['root', 'layers'] }] },
  create({ filename, options: [options], report }) {
    const check = ({ source }) => {
      if (!source?.value?.startsWith('.')) return;
      const [from, to] = [filename, path.resolve(filename, '..', source.value)];
      const message = faultOf(options, placeOf(options.root, from), placeOf(options.root, to));
      if (message) report({ node: source, message });
    };
    return {
      'ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration': check,
    };
  },
};

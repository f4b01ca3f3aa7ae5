// Tells eslint-plugin-import where an import points, as Node, Metro and Vite would.
const { existsSync, statSync } = require('node:fs');
const { createRequire, isBuiltin } = require('node:module');
const path = require('node:path');

const CORE = /^(#core|@event-sales\/core)\//;
const PACKAGE_NAME = /^(@[^/]+\/)?[^/]+/;

function firstFile(candidates) {
  const file = candidates.find((name) => existsSync(name) && statSync(name).isFile());
  return { found: Boolean(file), path: file };
}

exports.interfaceVersion = 2;

exports.resolve = (source, importer, { endings }) => {
  if (CORE.test(source)) {
    return firstFile([path.join(__dirname, '../core/src', `${source.replace(CORE, '')}.js`)]);
  }
  if (source.startsWith('.') || path.isAbsolute(source)) {
    return firstFile(endings.map((ending) => path.resolve(importer, '..', source) + ending));
  }
  if (isBuiltin(source)) return { found: true, path: null };
  const [name] = source.match(PACKAGE_NAME);
  const folders = createRequire(importer).resolve.paths(name) ?? [];
  return firstFile(folders.map((folder) => path.join(folder, name, 'package.json')));
};

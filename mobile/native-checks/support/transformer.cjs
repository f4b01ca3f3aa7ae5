// Metro compiles every file once for each platform, though only those that ask for it can differ.
const { hash } = require('node:crypto');
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const metro = require('metro-transform-worker');

async function transform(config, root, file, source, options) {
  const differs = options.type === 'asset' || /Platform|EXPO_OS/.test(source);
  const name = hash('md5', `${file} ${options.type} ${differs && options.platform}`);
  const kept = path.join(process.env.COMPILED_FOLDER, name);
  if (existsSync(kept)) return JSON.parse(readFileSync(kept));
  const result = await metro.transform(config, root, file, source, options);
  writeFileSync(kept, JSON.stringify(result));
  return result;
}

module.exports = { getCacheKey: metro.getCacheKey, transform };

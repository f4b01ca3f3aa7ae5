/** What has been written, by path. */
export const files = new Map();

const under = (path) => [...files.keys()].filter((file) => `${file}/`.startsWith(`${path}/`));

export const CachesDirectoryPath = '/caches';
export const DocumentDirectoryPath = '/documents';
export const ExternalDirectoryPath = '/external';
export const TemporaryDirectoryPath = '/temporary';
export const readDir = jest.fn(async (folder) => {
  const names = new Set(under(folder).map((file) => file.slice(folder.length).split('/')[1]));
  return [...names].map((name) => ({ name, path: `${folder}/${name}` }));
});
export const pathForGroup = jest.fn(async (group) => `/groups/${group}`);
export const mkdir = jest.fn(async () => {});
export const exists = jest.fn(async (path) => under(path).length > 0);
export const writeFile = jest.fn(async (path, text) => {
  files.set(path, text);
});
export const unlink = jest.fn(async (path) => under(path).forEach((file) => files.delete(file)));
export const readFile = jest.fn(async (path) => {
  if (!files.has(path)) throw new Error(`ENOENT: ${path}`);
  return files.get(path);
});

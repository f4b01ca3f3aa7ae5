import { accessSync, constants } from 'node:fs';

const TLS_FILES = ['sslrootcert', 'sslcert', 'sslkey'];

/**
 * An unescaped `#`, `/` or `?` ends the login early, and the user's name is then read as the host.
 * The rest of the password shows up as a bad port, a fragment, or an `@` where none belongs.
 */
export function checkedUrl(name, text) {
  // A Unix socket's URL has a user and no host.
  const url = URL.parse(text.replace('@/', '@localhost/'));
  const after = url && [url.pathname, ...url.searchParams.keys()].join('');
  if (url && !url.hash && !after.includes('@')) return text;
  throw new Error(
    `${name} must be a well-formed URL. In its user and password, ` +
      'write # as %23, / as %2F, ? as %3F and % as %25.',
  );
}

/** DATABASE_URL as `pg` needs it, which would take `sslrootcert=system` for the name of a file. */
export function checkedDatabaseUrl(text) {
  const [address, search] = checkedUrl('DATABASE_URL', text).split(/\?(.*)/);
  const query = new URLSearchParams(search);
  const trustsSystem = query.get('sslrootcert') === 'system';
  if (trustsSystem) {
    query.delete('sslrootcert');
    query.set('sslmode', 'verify-full');
  }
  for (const file of TLS_FILES.map((name) => query.get(name)).filter(Boolean)) {
    try {
      accessSync(file, constants.R_OK);
    } catch ({ code }) {
      throw new Error(`DATABASE_URL names the file ${file}, which cannot be read (${code}).`);
    }
  }
  return trustsSystem ? `${address}?${query}` : text;
}

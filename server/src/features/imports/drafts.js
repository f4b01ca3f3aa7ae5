import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { hashToken } from '../../http/tokens.js';

const CIPHER = 'aes-256-gcm';
const [IV_BYTES, TAG_BYTES] = [12, 16];
const PART_BYTES = 256 * 1024;
const NOTES = 0;

/**
 * Where a file waits between its preview and its confirmation, so that any server process can go on
 * with it. It is encrypted under the draft's id, of which the database has only a hash.
 */
export function draftAt(database, id) {
  const hash = hashToken(id);
  const key = Buffer.from(hkdfSync('sha256', id, '', 'import draft', 32));

  function write(place, bytes) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(CIPHER, key, iv);
    const sealed = Buffer.concat([iv, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
    return database.query('select private.save_draft_part($1, $2, $3)', [hash, place, sealed]);
  }

  async function read(place) {
    const { rows } = await database.query('select private.draft_part($1, $2) as sealed', [
      hash,
      place,
    ]);
    const [{ sealed }] = rows;
    if (!sealed) return null;
    const decipher = createDecipheriv(CIPHER, key, sealed.subarray(0, IV_BYTES));
    decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]);
  }

  return {
    hash,
    /** `{name, parts, mapping, answers, review}`, or null if a crash of the database has lost them. */
    readNotes: async () => JSON.parse(await read(NOTES)),
    writeNotes: (notes) => write(NOTES, JSON.stringify(notes)),

    /** Resolves to the number of parts that the file took. */
    async writeFile(bytes) {
      const parts = Math.ceil(bytes.length / PART_BYTES);
      for (let part = 0; part < parts; part++) {
        await write(part + 1, bytes.subarray(part * PART_BYTES, (part + 1) * PART_BYTES));
      }
      return parts;
    },
    async readFile(parts) {
      const chunks = [];
      while (chunks.length < parts) chunks.push(await read(chunks.length + 1));
      return chunks.includes(null) ? null : Buffer.concat(chunks);
    },
    drop: () => database.query('select private.drop_import_draft($1)', [hash]),
  };
}

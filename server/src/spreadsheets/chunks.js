const CHUNK_ROWS = 500;

/** Lists of rows, each short enough to work on without holding up other requests. */
export async function* inChunks(rows) {
  let chunk = [];
  for await (const row of rows) {
    if (chunk.push(row) < CHUNK_ROWS) continue;
    yield chunk;
    chunk = [];
  }
  if (chunk.length > 0) yield chunk;
}

/** How many rows `work()` takes, in `query`'s transaction, from the matching tables and indexes. */
export async function countRowsRead(query, relations, work) {
  async function counted() {
    const { rows } = await query(
      'select sum(pg_stat_get_xact_tuples_returned(oid)) as count from pg_class where relname ~ $1',
      [relations],
    );
    return rows[0].count;
  }
  const before = await counted();
  await work();
  return (await counted()) - before;
}

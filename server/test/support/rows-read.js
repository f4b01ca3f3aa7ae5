/**
 * How many rows `work()` takes, in `query`'s transaction, from the matching tables and indexes.
 * The counter 'fetched' leaves out dead rows that no vacuum has removed yet.
 */
export async function countRowsRead(query, relations, work, counter = 'returned') {
  async function counted() {
    const { rows } = await query(
      `select sum(pg_stat_get_xact_tuples_${counter}(oid)) as count from pg_class where relname ~ $1`,
      [relations],
    );
    return rows[0].count;
  }
  const before = await counted();
  await work();
  return (await counted()) - before;
}

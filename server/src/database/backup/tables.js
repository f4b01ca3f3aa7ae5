/** The schemas that migrations create, and so what a backup holds, but for unlogged tables. */
export const SCHEMAS = ['app', 'private'];

/** Each table's quoted name and its columns in order; `stored` leaves out the generated ones. */
export async function listTables({ query }) {
  const { rows } = await query(
    `SELECT format('%I.%I', n.nspname, c.relname) AS name, n.nspname AS schema,
       array_agg(quote_ident(a.attname) ORDER BY a.attnum) AS columns,
       array_agg(quote_ident(a.attname) ORDER BY a.attnum)
         FILTER (WHERE a.attgenerated = '') AS stored
     FROM pg_class c
     JOIN pg_namespace n ON n.oid = c.relnamespace
     JOIN pg_attribute a ON a.attrelid = c.oid AND a.attnum > 0 AND NOT a.attisdropped
     WHERE c.relkind = 'r' AND c.relpersistence = 'p' AND n.nspname = ANY($1)
     GROUP BY 1, 2 ORDER BY 1`,
    [SCHEMAS],
  );
  return rows;
}

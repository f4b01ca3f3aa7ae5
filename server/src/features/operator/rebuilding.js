import { rollups } from './rollups.js';

// Only rows that are wrong are written.
function mendingSql({ name, keys, figures, expected }) {
  const of = (table, columns) => `row(${columns.map((column) => `${table}.${column}`)})`;
  return `
    with wanted (${keys}, ${figures}) as (
      select ${keys}, ${figures.map((figure) => `sum(${figure})`)}
      from (${expected}) e (${keys}, ${figures}) group by ${keys}
    ), removed as (
      delete from app.${name} t
      where event_id = $1 and ${of('t', figures)} <> row(${figures.map(() => 0)})
        and not exists (select from wanted where ${of('wanted', keys)} = ${of('t', keys)})
      returning 1
    ), written as (
      insert into app.${name} as t (organization_id, event_id, ${keys}, ${figures})
      select (select organization_id from app.events where id = $1), $1, * from wanted
      on conflict (event_id, ${keys}) do update set (${figures}) = ${of('excluded', figures)}
      where ${of('t', figures)} <> ${of('excluded', figures)}
      returning 1
    )
    select from removed union all select from written limit 1`;
}

async function rebuildEvent({ query }, { id }) {
  await query('select from app.events where id = $1 for no key update', [id]);
  // A door does not wait for the event's lock.
  await query('select from app.arrivals where event_id = $1 order by audience for update', [id]);
  const mended = [];
  for (const rollup of rollups.filter(({ records }) => !records)) {
    if ((await query(mendingSql(rollup), [id])).rowCount > 0) mended.push(rollup.name);
  }
  if (mended.length > 0) {
    await query(
      `update app.events e set sold_out = capacity <= (
         select coalesce(sum(quantity), 0) from app.sales where event_id = e.id)
       where id = $1 returning private.announce_resync(id)`,
      [id],
    );
  }
  return mended;
}

/**
 * Works every rollup out again from the sales, yielding `{done, total, event, mended}`. Each event
 * has its own transaction, so the others go on selling.
 */
export async function* rebuildRollups(database) {
  const { rows: events } = await database.asOwner(({ query }) =>
    query('select id, name from app.events order by id'),
  );
  for (const [index, event] of events.entries()) {
    const mended = await database.asOwner((connection) => rebuildEvent(connection, event), {
      lane: 'bulk',
    });
    yield { done: index + 1, total: events.length, event, mended };
  }
}

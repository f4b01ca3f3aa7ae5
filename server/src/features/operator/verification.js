import { rollups } from './rollups.js';

const SHOWN_PER_TABLE = 20;

// Summing both sides by key makes a missing row and a row of zeros the same thing.
function differencesSql({ name, keys, figures, expected, stored }) {
  const columns = [...keys, ...figures];
  const sum = (side, figure) => `coalesce(sum(${figure}) filter (where side = '${side}'), 0)`;
  const sums = (side) => `array[${figures.map((figure) => sum(side, figure))}]::bigint[]`;
  return `
    select ${keys}, ${sums('stored')} as stored, ${sums('expected')} as expected
    from (
      select 'stored', * from (${stored ?? `select ${columns} from app.${name} where event_id = $1`}) t
      union all select 'expected', * from (${expected}) t
    ) sides (side, ${columns})
    group by ${keys} having ${sums('stored')} <> ${sums('expected')}
    order by ${keys} limit ${SHOWN_PER_TABLE}`;
}

async function differencesIn({ query }, event, rollup) {
  const { rows } = await query(differencesSql(rollup), [event.id]);
  return rows.flatMap(({ stored, expected, ...key }) =>
    rollup.figures
      .map((figure, at) => ({ figure, stored: stored[at], expected: expected[at] }))
      .filter((difference) => difference.stored !== difference.expected)
      .map((difference) => ({ event, table: rollup.name, key, ...difference })),
  );
}

/** Checks every rollup of every event, yielding `{done, total, differences}` after each. */
export async function* verifyRollups(connection) {
  const { rows: events } = await connection.query('select id, name from app.events order by id');
  const total = events.length * rollups.length;
  let done = 0;
  yield { done, total, differences: [] };
  for (const event of events) {
    for (const rollup of rollups) {
      yield { done: ++done, total, differences: await differencesIn(connection, event, rollup) };
    }
  }
}

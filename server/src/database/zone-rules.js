import moment from 'moment-timezone';

// No sale is dated before 2000, and rules this far ahead will have been replaced long before.
const [FROM, UNTIL] = [Date.UTC(1999, 0), Date.UTC(2070, 0)];

function rulesOf(name) {
  const zone = moment.tz.zone(name);
  const changes = zone.untils.filter((at) => at > FROM && at < UNTIL);
  const offsets = [FROM, ...changes].map((at) => -zone.utcOffset(at) * 60);
  // The old offset holds through a repeated or skipped stretch, as when moment reads a wall clock.
  const onTheWall = (at, index) => at + Math.max(offsets[index], offsets[index + 1]) * 1000;
  const asDates = (times) => times.map((at) => new Date(at));
  return {
    name,
    offsets,
    changes: asDates(changes),
    wall_changes: asDates(changes.map(onTheWall)),
  };
}

/**
 * The app and the server tell local time by moment's rules. A database has its own, often older
 * ones, so it is given these instead.
 */
export async function loadZoneRules({ query }) {
  const version = moment.tz.dataVersion;
  const loaded = await query('select from private.zone_rules where version = $1 limit 1', [
    version,
  ]);
  if (loaded.rowCount > 0) return;
  const rules = moment.tz.names().map((name) => ({ ...rulesOf(name), version }));
  await query('select private.load_zone_rules($1)', [JSON.stringify(rules)]);
}

import { readFileSync } from 'node:fs';
import moment from 'moment-timezone/moment-timezone-utils.js';

// The server takes no date before 2000, and the rules of earlier years are most of the bytes.
const FIRST_YEAR = 1999;
const LAST_YEAR = 9999;

export const recentZoneRules = {
  name: 'recent-zone-rules',
  enforce: 'pre',
  load(id) {
    const [file, part] = id.split('?');
    if (!file.endsWith('moment-timezone/data/packed/latest.json')) return null;
    const { filterLinkPack, unpack } = moment.tz;
    const data = JSON.parse(readFileSync(file));
    if (part === 'countries') {
      return `export default ${JSON.stringify({ ...data, zones: [], links: [] })}`;
    }
    const zones = new Map(data.zones.map(unpack).map((zone) => [zone.name, zone]));
    for (const [target, name] of data.links.map((link) => link.split('|'))) {
      zones.set(name, { ...zones.get(target), name, population: 0 });
    }
    const all = { ...data, zones: [...zones.values()], links: [], countries: [] };
    return JSON.stringify(filterLinkPack(all, FIRST_YEAR, LAST_YEAR));
  },
};

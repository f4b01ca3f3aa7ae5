import { readFileSync } from 'node:fs';
import moment from 'moment-timezone/moment-timezone-utils.js';

// The server takes no date before 2000, and the rules of earlier years are most of the bytes.
const FIRST_YEAR = 1999;
const LAST_YEAR = 9999;

export const recentZoneRules = {
  name: 'recent-zone-rules',
  enforce: 'pre',
  load(id) {
    if (!id.endsWith('moment-timezone/data/packed/latest.json')) return null;
    const { filterYears, pack, unpack } = moment.tz;
    const data = JSON.parse(readFileSync(id));
    const zones = data.zones.map((zone) => pack(filterYears(unpack(zone), FIRST_YEAR, LAST_YEAR)));
    return JSON.stringify({ ...data, zones });
  },
};

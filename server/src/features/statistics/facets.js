import { NOTHING, plus, sum } from '#core/figures';
import { CHANNEL_TOTALS, readerOf } from '../dashboard/index.js';

export const DEVICES = ['ios', 'android', 'desktop', 'other'];
const TOP_PROVINCES = 10;

// The empty value gathers the names past an event's limit.
const facetsWhere = (condition) => `
  select facet, value, sold, revenue_cents as "revenueCents" from app.sales_facets
  where event_id = $1 and audience = $2 and ${condition} and value <> ''
  order by sold desc, value`;

export const FACETS = facetsWhere(`facet <> 'source' and sold > 0`);

/** Names that differ only in case, accents or spaces become one row, under the first of them. */
function mergeSpellings(spellings) {
  const merged = new Map();
  for (const spelling of spellings) {
    const name = spelling.value.replace(/\s+/g, ' ');
    const key = name
      .normalize('NFKD')
      .replace(/[\p{M}\s]/gu, '')
      .toLowerCase();
    merged.set(key, plus(merged.get(key) ?? { name, ...NOTHING }, spelling));
  }
  return [...merged.values()].sort((a, b) => b.sold - a.sold || a.name.localeCompare(b.name, 'en'));
}

export function fromFacets(rows) {
  const soldFor = (facet, value) =>
    rows.find((row) => row.facet === facet && row.value === value)?.sold ?? 0;
  const hours = Array.from({ length: 24 }, (_, hour) => soldFor('hour_of_day', String(hour)));
  const most = Math.max(...hours);
  const provinces = mergeSpellings(rows.filter(({ facet }) => facet === 'province'));
  return {
    hours,
    peakHour: most > 0 ? hours.indexOf(most) : null,
    devices: Object.fromEntries(DEVICES.map((device) => [device, soldFor('device', device)])),
    provinces: provinces.slice(0, TOP_PROVINCES),
  };
}

const readSourceParts = readerOf('statistics-sources', {
  spellings: facetsWhere(`facet = 'source' and (sold > 0 or revenue_cents > 0)`),
  totals: CHANNEL_TOTALS,
});

/** The rows add up to the Online channel. */
export async function readSources(query, scope) {
  const { spellings, totals } = await readSourceParts(query, scope);
  const online = totals.find(({ channel }) => channel === 'online') ?? NOTHING;
  const named = sum(spellings);
  const [sold, revenueCents] = [online.sold - named.sold, online.revenueCents - named.revenueCents];
  const rest = sold || revenueCents ? [{ name: null, sold, revenueCents }] : [];
  return [...mergeSpellings(spellings), ...rest];
}

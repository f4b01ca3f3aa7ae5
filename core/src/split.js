// A `measure` is the figure that is compared: 'sold' or 'revenueCents'.
import { CHANNELS } from './channels.js';
import { sum } from './figures.js';
import { shares } from './shares.js';

/** The total, and one row for each of the four channels with its whole percentage. */
export function split(channels, measure) {
  const rows = CHANNELS.map((channel) => ({ channel, ...channels[channel] }));
  const percentages = shares(rows.map((row) => row[measure]));
  return {
    total: sum(rows),
    rows: rows.map((row, index) => ({ ...row, share: percentages[index] })),
  };
}

/** Best first. Equal figures share a `rank`, and those at zero have none. */
export function rankSellers(sellers, measure) {
  const sorted = [...sellers].sort(
    (a, b) =>
      b[measure] - a[measure] ||
      b.revenueCents - a.revenueCents ||
      b.sold - a.sold ||
      a.name.localeCompare(b.name),
  );
  let rank;
  return sorted.map((seller, index) => {
    if (seller[measure] !== sorted[index - 1]?.[measure]) rank = index + 1;
    // A spread that adds a field is several times slower, which shows at 500 sellers.
    return Object.assign({}, seller, { rank: seller[measure] > 0 ? rank : null });
  });
}

import { formatRate } from './money.js';

/**
 * Whole percentages that total 100, by largest remainder; equal remainders favour the earlier
 * value. Values that are all zero have no shares.
 */
export function shares(values) {
  const total = values.reduce((sum, value) => sum + value, 0);
  if (total === 0) return values.map(() => 0);

  const remainders = values.map((value) => (value * 100) % total);
  const result = values.map((value, index) =>
    Math.round((value * 100 - remainders[index]) / total),
  );
  const missing = result.reduce((rest, share) => rest - share, 100);
  const order = values.map((_, index) => index);
  order.sort((a, b) => remainders[b] - remainders[a] || a - b);
  for (const index of order.slice(0, missing)) result[index] += 1;
  return result;
}

/** The change to one decimal, halves away from zero; null when there is nothing to compare with. */
export function changePercent(current, previous) {
  if (previous === 0) return null;
  const tenths = Math.round((Math.abs(current - previous) * 1000) / previous);
  return current < previous && tenths > 0 ? -tenths / 10 : tenths / 10;
}

/** 20 → "+20.0%", null → "—" */
export function formatChange(percent) {
  if (percent === null) return '—';
  const sign = ['−', '', '+'][Math.sign(percent) + 1];
  return `${sign}${formatRate(Math.abs(percent).toFixed(1))}`;
}

import { byChannel } from '../src/figures.js';

export const NOW = Date.parse('2026-10-25T12:00:30Z');

export const emptyDashboard = (fields) => ({
  seq: 0,
  sold: 0,
  revenueCents: 0,
  capacity: 10,
  ownSales: false,
  soldOut: false,
  quota: null,
  quotaUsed: 0,
  timezone: 'Europe/Madrid',
  updatedAt: new Date(NOW).toISOString(),
  channels: byChannel([]),
  ticketTypes: [],
  minutes: [],
  days: [],
  cumulativeStep: 'minute',
  cumulative: [],
  latestSales: [],
  ...fields,
});

/** Two General tickets for 30.00, sold online at `time`. */
export const sale = (seq, time = NOW, fields = {}) => ({
  type: 'sale',
  seq,
  saleId: `sale-${seq}`,
  ticketTypeId: 'general',
  ticketTypeName: 'General',
  channel: 'online',
  quantity: 2,
  amountCents: 3000,
  sellerId: null,
  sellerName: null,
  createdAt: new Date(time).toISOString(),
  ...fields,
});

/** One of that sale's tickets comes back. */
export const reversal = (seq, sold) => ({
  ...sold,
  type: 'reversal',
  seq,
  quantity: 1,
  amountCents: 1500,
});

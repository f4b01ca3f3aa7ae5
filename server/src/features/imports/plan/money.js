import { formatMoney } from '#core/money';
import { headerSays } from '../columns/synonyms.js';
import { groupBy, sumOf } from './groups.js';
import { optionsOf } from './interview.js';

const PRICES_KEPT = 20;

/** Splits cents by weight, so that the parts add up. */
export function spread(cents, weights) {
  const even = weights.every((weight) => weight === 0);
  const total = even ? weights.length : sumOf(weights, Number);
  let [passed, given] = [0, 0];
  return weights.map((weight) => {
    passed += even ? 1 : weight;
    const part = Math.round(cents * (passed / total)) - given;
    given += part;
    return part;
  });
}

/** What one ticket of a row's type is known to cost: by the event's prices, or bought alone. */
export function knownPrices(rows, listPriceOf) {
  const alone = new Map();
  for (const [row, other] of groupBy(rows, ({ order, number }) => order || number).values()) {
    const price = row.amount ?? row.unitPrice;
    if (other || row.quantity !== 1 || !(price > 0)) continue;
    alone.set(row.typeKey, (alone.get(row.typeKey) ?? new Set()).add(price));
  }
  const prices = new Map();
  return (typeKey) => {
    if (!prices.has(typeKey)) {
      const seen = [...(alone.get(typeKey) ?? [])].sort((a, b) => b - a).slice(0, PRICES_KEPT);
      prices.set(typeKey, [listPriceOf(typeKey), ...seen].filter(Number.isFinite));
    }
    return prices.get(typeKey);
  };
}

// Fees and discounts move an amount a little. The readings to be told apart differ twofold.
const isNear = (cents, expected) => cents >= expected * 0.8 && cents <= expected * 1.25;

/** The reading that some of the cases bear out, if none bears out the other. */
function borneOut(cases, readings) {
  const names = Object.keys(readings);
  const shown = new Set();
  for (const one of cases) {
    const fitting = names.filter((name) => readings[name](one));
    if (fitting.length === 1) shown.add(fitting[0]);
  }
  return shown.size === 1 ? [...shown][0] : undefined;
}

// A column called "Price" is the price of one ticket in some exports, and of the row in others.
function priceCovers(rows, { sheet, event, pricesOf, interview, corrections }) {
  const several = rows.filter(({ quantity, unitPrice }) => quantity > 1 && unitPrice > 0);
  const header = sheet.mapping.unitPrice;
  if (!several.length || corrections.unitPrice || !headerSays.vaguePrice(header)) return 'ticket';
  const costs = (row, cents) => pricesOf(row.typeKey).some((price) => isNear(cents, price));
  const [{ quantity, unitPrice }] = several;
  return interview.ask({
    id: 'priceCovers',
    label: `“${header}” is for`,
    message: `A row of ${quantity} tickets has ${formatMoney(unitPrice, event)} under “${header}”. What is that the price of?`,
    options: optionsOf({ ticket: 'One ticket', row: 'The whole row' }),
    assumed: borneOut(several, {
      ticket: (row) => costs(row, row.unitPrice),
      row: (row) => costs(row, row.unitPrice / row.quantity),
    }),
  });
}

function amountCovers(orders, { sheet, event, pricesOf, interview }) {
  const filled = orders.filter((rows) => rows.every(({ amount }) => amount !== null));
  const repeats = (rows) => rows.every(({ amount }) => amount === rows[0].amount);
  const repeating = filled.filter(([{ amount }]) => amount > 0);
  const header = sheet.mapping.amount;
  if (!filled.every(repeats) || !repeating.length || headerSays.lineTotal(header)) return 'row';

  const prices = (row) => (row.unitPrice === null ? pricesOf(row.typeKey) : [row.unitPrice]);
  const atPrices = (rows, pick) => sumOf(rows, (row) => row.quantity * pick(...prices(row)));
  const [{ orderName, amount }] = repeating[0];
  return interview.ask({
    id: 'amountCovers',
    label: `“${header}” is for`,
    message: `Every row of order ${orderName} has ${formatMoney(amount, event)} under “${header}”. What was that paid for?`,
    options: optionsOf({ row: 'Each row', order: 'The whole order' }),
    assumed: headerSays.orderTotal(header)
      ? 'order'
      : borneOut(repeating, {
          row: (rows) =>
            rows.every((row) => prices(row).some((one) => isNear(row.amount, one * row.quantity))),
          order: (rows) =>
            rows[0].amount >= atPrices(rows, Math.min) * 0.8 &&
            rows[0].amount <= atPrices(rows, Math.max) * 1.25,
        }),
  });
}

/** How the parts of an order weigh: by their prices if all are known, or else by their tickets. */
export function weightsOf(parts, pricesOf) {
  const prices = parts.map((part) => part.unitPrice ?? pricesOf(part.typeKey)[0]);
  const priced = prices.every((price) => price >= 0);
  return parts.map(({ quantity }, at) => quantity * (priced ? prices[at] : 1));
}

const sortKey = (row) => [row.typeKey, row.line, row.barcode, row.quantity, row.holderName].join();

function shareOut(rows, pricesOf) {
  rows.sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
  const weights = weightsOf(rows, pricesOf);
  // A refund written for the order belongs to its refunded rows, if it has any.
  const isBack = ({ state }) => state === 'refunded' || state === 'cancelled';
  const refunded = rows.map((row, at) => (isBack(row) ? weights[at] || 1 : 0));
  for (const field of ['amount', 'fee', 'refund']) {
    const written = [...new Set(rows.map((row) => row[field]).filter(Boolean))];
    if (written.length > 1) continue;
    const by = field === 'refund' && rows.some(isBack) ? refunded : weights;
    spread(written[0] ?? 0, by).forEach((part, at) => (rows[at][field] = part));
  }
  for (const row of rows) row.isShare = true;
}

// An amount on one row only is the order's, unless it is just that row's price beside a gap.
function paysForAll(row, order, { pricesOf }) {
  if (order.some(({ problem }) => problem)) return false;
  if (order.every(({ unitPrice }) => unitPrice !== null)) return true;
  return !pricesOf(row.typeKey).some(
    (price) => price > 0 && isNear(row.amount, price * row.quantity),
  );
}

/** Makes each row's `amount`, `fee` and `refund` its own, so that an order's total counts once. */
export function settleAmounts(rows, reading) {
  if (reading.sheet.mapping.amount) {
    const orders = [...groupBy(rows, ({ order }) => order).values()].filter((all) => all[1]);
    const coversOrder = amountCovers(orders, reading) === 'order';
    const fillsEveryRow = orders.some((order) => order.every(({ amount }) => amount > 0));
    for (const order of orders) {
      const written = order.filter(({ amount }) => amount !== null);
      const isOnce =
        !fillsEveryRow && written.length === 1 && paysForAll(written[0], order, reading);
      if (isOnce || (coversOrder && written.length > 0)) shareOut(order, reading.pricesOf);
    }
  }
  const perTicket = reading.sheet.mapping.amount || priceCovers(rows, reading) !== 'row';
  for (const row of rows) {
    if (row.unitPrice !== null) row.amount ??= row.unitPrice * (perTicket ? row.quantity : 1);
  }
}

// An event's sales travel from the database as JSON arrays, in the order of `private.known_sales`.

function saleOf(entry) {
  const [id, key, order, layout, trait, quantity, amount, ticketsLeft, centsLeft, at] = entry;
  const [reportedOrders, barcodes = []] = entry.slice(10);
  return {
    id,
    key,
    order,
    layout,
    quantity,
    amount,
    at,
    trait: trait.replaceAll('-', ''),
    refundedTickets: quantity - ticketsLeft,
    refund: amount - centsLeft,
    reportedOrders: reportedOrders ?? [],
    barcodes: barcodes.filter(Boolean),
  };
}

/** Known sales, with the same names for things as a file's rows have. */
export const readKnown = (pages) => pages.flatMap((page) => JSON.parse(page).map(saleOf));

/** Cancelled rows as such a page: sales with no id, and nothing left. */
export const cancelledPage = (rows, layout) =>
  JSON.stringify(
    rows.map(({ key, order, trait, quantity, amount, at }) => {
      return [null, key, order, layout, trait, quantity, amount, 0, 0, at];
    }),
  );

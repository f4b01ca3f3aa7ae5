const PAGE_ORDERS = 500;

function compare(one, other) {
  if (one === null || other === null) return (one === null) - (other === null);
  return (one > other) - (one < other);
}

/**
 * The id of every order that still has a ticket. Those with no name come last. They are read in
 * pages and sorted here, so that selling goes on meanwhile.
 */
export async function ordersByName(request, eventId) {
  const orders = [];
  let last;
  do {
    const { rows } = await request.sql(
      'select * from app.order_names($1, $2, $3, $4)',
      [eventId, last?.createdAt, last?.id, PAGE_ORDERS],
      { lane: 'bulk' },
    );
    orders.push(...rows.filter(({ quantity }) => quantity > 0));
    last = rows[PAGE_ORDERS - 1];
  } while (last);
  return orders
    .reverse()
    .sort((a, b) => compare(a.name, b.name) || compare(a.reference, b.reference))
    .map(({ id }) => id);
}

const PAGE_SALES = 500;

export const CHANNEL_NAMES = {
  online: 'Online',
  link: 'Link',
  generated: 'Generated',
  guest: 'Guests',
};

export const isFromShop = ({ channel }) => channel === 'online' || channel === 'link';

/**
 * Every sale of an event, as it stood at the instant `asOf`. Each page has its own transaction, so
 * that selling goes on between them.
 */
export async function* bookedSales(request, eventId, asOf) {
  let last;
  do {
    const { rows } = await request.sql(
      {
        name: 'booked-sales',
        text: 'select * from app.booked_sales($1, $2, $3, $4, $5)',
      },
      [eventId, asOf, last?.createdAt, last?.id, PAGE_SALES],
      { lane: 'bulk' },
    );
    yield* rows;
    last = rows[PAGE_SALES - 1];
  } while (last);
}

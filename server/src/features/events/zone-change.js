import { fromWallClock, toWallClock } from '#core/time';
import { invalidField } from '../../http/errors.js';

/** A price change was scheduled by the venue's clock, so it keeps its local time in a new zone. */
export async function moveScheduledPrices(query, event, { timezone = event.timezone }) {
  if (timezone === event.timezone) return;
  const { rows } = await query(
    `select c.id, c.ticket_type_id as "typeId", c.effective_at as "from", t.name
     from app.scheduled_price_changes c join app.ticket_types t on t.id = c.ticket_type_id
     where t.event_id = $1 and c.status = 'pending' and c.effective_at > now()
     order by c.effective_at for no key update of c`,
    [event.id],
  );
  const taken = new Set();
  const moves = rows.map(({ id, typeId, from, name }) => {
    const to = new Date(fromWallClock(toWallClock(from, event.timezone), timezone).instant);
    to.setUTCSeconds(from.getUTCSeconds(), from.getUTCMilliseconds());
    const slot = `${typeId} ${to.getTime()}`;
    if (!(to > event.updatedAt) || taken.has(slot)) {
      throw invalidField(
        'timezone',
        `A price change of ${name} cannot keep its local time in this zone. Cancel it in Prices first`,
      );
    }
    taken.add(slot);
    return { id, to, later: to > from };
  });
  // In this order none lands on the instant of one that has yet to move.
  const earlier = moves.filter((move) => !move.later);
  for (const { id, to } of [...earlier, ...moves.filter((move) => move.later).reverse()]) {
    await query('update app.scheduled_price_changes set effective_at = $2 where id = $1', [id, to]);
  }
}

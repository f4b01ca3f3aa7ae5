// Parts for `readerOf`. Each stays within bounds that do not depend on the number of sales.
import { isoText } from './parts.js';

export const SUMS = `coalesce(sum(sold), 0) as sold, coalesce(sum(revenue_cents), 0) as "revenueCents"`;
export const MEMBER_NAME = `coalesce(display_name, 'Former member')`;

/** A member `m` in a list. Their email is given only if another in it has the same name. */
export const LISTED_MEMBER = `m.id, ${MEMBER_NAME} as name,
  case when count(*) over (partition by app.plain_name(display_name) collate "C") > 1
    then m.email end as email`;
export const RANKED_MEMBER = `${LISTED_MEMBER}, m.photo_path as "photoPath", m.active`;

// As text, the channels filter rows. Otherwise an index might be searched once for each.
const IN_CHANNELS = 'channel::text = any($3::text[])';

export const CHANNEL_TOTALS = `
  select channel, ${SUMS} from app.sales_totals
  where event_id = $1 and audience = $2 group by channel`;

export const TICKET_TYPES = `
  select t.id, t.name, t.capacity, t.active, sums.*
  from app.ticket_types t, lateral (
    select ${SUMS} from app.sales_totals
    where event_id = $1 and audience = $2 and ticket_type_id = t.id and ${IN_CHANNELS}
  ) sums
  where t.event_id = $1 order by t.sort, t.id`;

/** `{at, sold, revenueCents}` for each of the chosen minutes, hours or days, earliest first. */
export const bucketsWhere = (condition) => `
  select ${isoText('starts_at')} as at, ${SUMS} from app.sales_buckets
  where event_id = $1 and audience = $2 and ${condition} and ${IN_CHANNELS}
  group by starts_at order by starts_at`;

export const DAYS = bucketsWhere(`grain = 'day'`);

/** The same for each channel by itself. */
export const channelBucketsWhere = (condition) => `
  select ${isoText('starts_at')} as at, channel, sold, revenue_cents as "revenueCents"
  from app.sales_buckets where event_id = $1 and audience = $2 and ${condition}
  order by starts_at, channel`;

/** Each channel's minutes or days within the last so many hours. */
export const recent = (grain, hours) =>
  channelBucketsWhere(`grain = '${grain}' and starts_at > now() - interval '${hours} hours'`);

export const NEWS = `
  select news_sold as sold, news_cents as "revenueCents" from app.tallies
  where event_id = $1 and audience = $2`;

export const PLACE = `
  select door, guest_quota as "guestQuota" from app.event_assignments
  where event_id = $1 and membership_id = $2`;

export const TARGETS = 'select measure, amount from app.event_targets where event_id = $1';

export const MILESTONES = `
  select kind, value, ticket_type_id as "ticketTypeId", ${isoText('reached_at')} as "reachedAt"
  from app.milestones where event_id = $1 order by reached_at, kind, value`;

/** A row of the list of sales, from the sale `s`. */
export const SALE_COLUMNS = `
  s.id, s.channel, s.quantity, s.amount_cents as "amountCents",
  s.original_quantity - s.quantity as "reversedQuantity", ${isoText('s.created_at')} as "createdAt",
  (select name from app.ticket_types where id = s.ticket_type_id) as "ticketTypeName",
  (select ${MEMBER_NAME} from app.members where id = s.seller_membership_id) as "sellerName"`;

/** The newest `limit` sales, before the one with that time and id if there is one. */
export const newestSales = (limit, [createdAt, id] = ['null', 'null']) => `
  select ${SALE_COLUMNS}
  from app.newest_sales($1, $2, $3, ${createdAt}, ${id}, ${limit + 1}) s
  where s.id is distinct from ${id} order by s.created_at desc, s.id desc limit ${limit}`;

/** Everyone in organization $4 who sold in the channels, and the event's active sellers. */
export const SELLERS = `
  select ${RANKED_MEMBER}, sums.sold, sums."revenueCents"
  from app.members m, lateral (
    select ${SUMS}, count(*) > 0 as has_sold from app.sales_totals
    where event_id = $1 and audience = m.id and ${IN_CHANNELS}
  ) sums
  where m.organization_id = $4 and (sums.has_sold or (m.active and m.role = 'seller'
    and m.id in (select membership_id from app.event_assignments where event_id = $1)))`;

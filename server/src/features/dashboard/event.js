import { boolean, instant, integer, listOf, nullable, string, uuid } from '../../http/schemas.js';

export const eventFields = {
  id: uuid,
  organizationId: uuid,
  organizationName: string,
  venue: string,
  status: string,
  startsAt: instant,
  endsAt: instant,
  capacity: integer,
  sold: integer,
  revenueCents: integer,
  seq: integer,
  role: string,
  soldOut: boolean,
  quota: nullable(integer),
  quotaUsed: nullable(integer),
  sellerCode: nullable(string),
  shopUrl: nullable(string),
  imagePaths: listOf(string),
};

/** What a dashboard tells of its event beyond the scope. */
export async function findEvent(query, id) {
  const { rows } = await query({
    name: 'dashboard-event',
    text: `select organization_name as "organizationName", venue, status, starts_at as "startsAt",
             role, sold_out as "soldOut", quota, quota_used as "quotaUsed",
             seller_code as "sellerCode", shop_url as "shopUrl", image_paths as "imagePaths"
           from app.my_events where id = $1`,
    values: [id],
  });
  return rows[0];
}

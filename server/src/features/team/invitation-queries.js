import { pageOf, readCursor } from '../../http/paging.js';
import { PAGE_SIZE } from './schemas.js';

/** What inviting each of `people` would do, in their order. */
export async function readOutcomes(query, organizationId, { people, role, assignments }) {
  const { rows } = await query(
    `select person.email, outcome, coalesce(member_role, $3) as role, kept_quotas as "keptQuotas",
       m.id as "membershipId", m.display_name as "displayName"
     from unnest($2::text[]) with ordinality person (email, place)
     cross join app.invitation_outcome($1, person.email, $3, $4) o
     left join lateral (
       select * from app.members where id = o.member_id and email is not null offset 0
     ) m on true
     order by place`,
    [organizationId, people.map(({ email }) => email), role, JSON.stringify(assignments)],
  );
  return rows.map((row, place) => ({ ...people[place], ...row }));
}

/** Stores an invitation under the link `offer`, or adds that link to an identical one. */
export async function storeInvitation(query, organizationId, invitation, offer) {
  const { email, name, role, assignments } = invitation;
  const { rows } = await query(
    `select invited as id, repeated, mailed_lately as "mailedLately",
       (select name from app.organizations where id = $1) as "organizationName"
     from app.invite($1, $2, $3, $4, $5, $6)`,
    [organizationId, email, name || null, role, JSON.stringify(assignments), offer.tokenHash],
  );
  return { ...rows[0], ...offer };
}

export async function listInvitations({ query }, organizationId, { cursor }) {
  const { rows } = await query(
    `select id, email, name, role, assignments, is_own as "isOwn", created_at as "createdAt",
       expires_at as "expiresAt"
     from app.pending_invitations where id = any(array(
       select id from app.pending_invitations
       where organization_id = $1 and ($2::timestamptz is null or (created_at, id) < ($2, $3::uuid))
       order by created_at desc, id desc limit ${PAGE_SIZE + 1}))
     order by created_at desc, id desc`,
    [organizationId, ...readCursor(cursor, 2)],
  );
  return pageOf(rows, PAGE_SIZE, (invitation) => [invitation.createdAt, invitation.id]);
}

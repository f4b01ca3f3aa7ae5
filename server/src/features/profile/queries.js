import { invalidField, unauthorized } from '../../http/errors.js';

/** The signed-in person's account and settings. */
export async function readAccount({ query }) {
  const { rows } = await query(
    `select a.id, a.email, a.pending_email as "pendingEmail", a.created_at as "createdAt",
       p.display_name as "displayName", p.followed_event_id as "followedEventId",
       p.notify_sales as "notifySales", p.push_token as "pushToken",
       p.rights_version as "rightsVersion",
       p.alert_style as "alertStyle", p.summary_minutes as "summaryMinutes",
       p.hide_amounts as "hideAmounts", p.follow_next as "followNext", p.language,
       case when p.quiet_from is not null then json_build_object(
         'from', left(p.quiet_from::text, 5), 'until', left(p.quiet_until::text, 5)
       ) end as "quietHours",
       (select '/photos/' || id from app.photos where user_id = a.id) as "photoPath",
       (select sign_out_key from app.my_session) as "signOutKey"
     from app.my_account a join app.profiles p on p.user_id = a.id`,
  );
  // The session ended after this request was let in.
  if (!rows.length) throw unauthorized();
  return rows[0];
}

export async function readProfile(db) {
  const account = await readAccount(db);
  const { rows } = await db.query(
    `select m.id, o.id as "organizationId", o.name as "organizationName", o.currency,
       o.currency_digits as "currencyDigits", o.timezone, m.role, m.seller_code as "sellerCode",
       exists (select from app.shop_keys k
         where k.organization_id = o.id and k.paused and k.revoked_at is null) as "hasPausedKeys",
       m.role = 'organizer' and not exists (
         select from app.memberships other
         where other.organization_id = o.id and other.id <> m.id
           and other.role = 'organizer' and other.active
       ) as "soleOrganizer"
     from app.memberships m join app.organizations o on o.id = m.organization_id
     where m.id = any(array(select app.own_membership_ids())) order by m.created_at`,
  );
  return { ...account, memberships: rows };
}

const COLUMNS = {
  displayName: 'display_name',
  followedEventId: 'followed_event_id',
  notifySales: 'notify_sales',
  pushToken: 'push_token',
  alertStyle: 'alert_style',
  summaryMinutes: 'summary_minutes',
  hideAmounts: 'hide_amounts',
  followNext: 'follow_next',
  language: 'language',
  from: 'quiet_from',
  until: 'quiet_until',
};

export async function updateProfile({ query }, { quietHours, ...fields }) {
  if (quietHours && quietHours.from === quietHours.until) {
    throw invalidField('quietHours', 'Quiet hours cannot start and end at the same time');
  }
  const changes = {
    // Otherwise the next event would be followed a moment later.
    ...(fields.followedEventId === null && { followNext: false }),
    ...fields,
    ...(quietHours === null ? { from: null, until: null } : quietHours),
  };
  const settings = Object.keys(changes).map((field, index) => `${COLUMNS[field]} = $${index + 1}`);
  if (!settings.length) return;
  await query(
    `update app.profiles set ${settings} where user_id = (select app.viewer_id())`,
    Object.values(changes),
  );
}

export async function listDevices({ query }) {
  const { rows } = await query(
    `select id, device_name as "deviceName", created_at as "createdAt",
       last_used_at as "lastUsedAt", current
     from app.my_devices order by current desc, last_used_at desc`,
  );
  return rows;
}

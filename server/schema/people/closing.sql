create function private.all_organizations()
returns table (id uuid, name text, closed_at timestamptz, organizer_emails text[],
  members bigint, events_on_sale bigint)
language sql stable security definer set search_path = '' as $$
  select o.id, o.name, o.closed_at,
    array(
      select a.email from app.memberships m join private.accounts a on a.id = m.user_id
      where m.organization_id = o.id and m.role = 'organizer' and m.active order by a.email),
    (select count(*) from app.memberships m where m.organization_id = o.id and m.active),
    (select count(*) from app.events e
      where e.organization_id = o.id and app.status_now(e.status, e.ends_at) = 'on_sale')
  from app.organizations o
$$;

-- Everyone leaves and nothing more can be sold. The books stay, for the operator's statements.
create function private.close_organization(organization uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  update app.organizations set closed_at = coalesce(closed_at, now()) where id = organization;
  if not found then
    perform app.refuse(404, 'not_found', 'Organization not found');
  end if;
  update app.events set status = 'closed'
  where organization_id = organization and status = 'on_sale';
  delete from private.shop_key_secrets
  where shop_key_id in (select id from app.shop_keys where organization_id = organization);
  update app.shop_keys set revoked_at = now()
  where organization_id = organization and revoked_at is null;
  delete from private.invitations where organization_id = organization;
  perform private.depart(id)
  from app.memberships where organization_id = organization and left_at is null;
end $$;

grant execute on function private.all_organizations, private.close_organization
  to event_sales_gateway;

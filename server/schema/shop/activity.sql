-- When a shop last reported a sale of each event, and the last that was refused. A refusal that names
-- none of the organization's events is kept in its row with no event.
create table app.shop_activity (
  organization_id uuid not null references app.organizations,
  event_id uuid,
  sold_at timestamptz,
  refused_at timestamptz,
  refusal jsonb,
  unique nulls not distinct (organization_id, event_id),
  foreign key (organization_id, event_id) references app.events (organization_id, id) on delete cascade
) with (fillfactor = 70);

alter table app.shop_activity enable row level security;
create policy member_select on app.shop_activity for select to event_sales_member
  using (organization_id = any(array(select app.organization_ids('organizer'))));
grant select on app.shop_activity to event_sales_member;

create function private.note_refusals(key_id uuid, refusals jsonb) returns void
language plpgsql security definer set search_path = '' as $$
declare
  organization constant uuid := private.shop_organization(key_id);
begin
  insert into app.shop_activity (organization_id, event_id, refused_at, refusal)
  select distinct on (e.id) organization, e.id, now(), r.value - 'eventId'
  from jsonb_array_elements(refusals) with ordinality r
  left join app.events e on e.id = (r.value ->> 'eventId')::uuid and e.organization_id = organization
  order by e.id, r.ordinality desc
  on conflict (organization_id, event_id) do update
  set refused_at = excluded.refused_at, refusal = excluded.refusal;
end $$;
grant execute on function private.note_refusals to event_sales_gateway;

-- Each type's seats are counted once, and its schedule is consulted only if a change is due, which
-- the timed job leaves true for a second at most.
create function private.catalogue(key_id uuid) returns setof json
language plpgsql security definer set search_path = '' as $$
declare
  organization constant uuid := private.shop_organization(key_id);
begin
  return query
  with offer as materialized (
    select s.event_id, s.event_left, s.type_left, t.id, t.name, t.sort, case
      when t.id in (
        select ticket_type_id from app.scheduled_price_changes
        where status = 'pending' and effective_at <= now())
      then app.due_price(t.id) else t.price_cents end as price_cents
    from private.stock s join app.ticket_types t on t.id = s.ticket_type_id
    where s.organization_id = organization and s.status = 'on_sale' and s.active
  )
  select json_build_object('id', e.id, 'name', e.name, 'venue', e.venue,
    'description', e.description, 'startsAt', e.starts_at, 'endsAt', e.ends_at,
    'timezone', e.timezone, 'currency', o.currency, 'currencyDigits', o.currency_digits,
    'seatsLeft', seats_left, 'ticketTypes', types)
  from (
    select event_id, greatest(min(event_left), 0) as seats_left,
      json_agg(json_build_object('id', id, 'name', name, 'priceCents', price_cents,
        'seatsLeft', greatest(least(event_left, type_left), 0)) order by sort, id) as types
    from offer group by event_id
  ) by_event
  join app.events e on e.id = event_id
  join app.organizations o on o.id = e.organization_id
  order by e.starts_at, e.id;
end $$;
grant execute on function private.catalogue to event_sales_gateway;

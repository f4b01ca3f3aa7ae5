-- Locks the event and gives the viewer's membership for it, or nothing if they cannot see it.
create function private.lock_event_as_member(event uuid) returns app.memberships
language plpgsql as $$
declare
  member app.memberships;
begin
  select m.* into member
  from app.events e join private.viewer_memberships m using (organization_id)
  where e.id = event and (m.role = 'organizer' or exists (
    select from app.event_assignments where event_id = event and membership_id = m.id))
  for no key update of e;
  return member;
end $$;

create function private.check_quotas(member app.memberships, event uuid, invitation boolean, wanted int)
returns void language plpgsql as $$
declare
  allowed int;
  guests_allowed int;
  used bigint;
  guests bigint;
begin
  select coalesce(quota, member.generation_quota), case when invitation then guest_quota end
  into allowed, guests_allowed
  from app.event_assignments where event_id = event and membership_id = member.id;
  select coalesce(sum(sold) filter (where not app.from_shop(channel)), 0),
    coalesce(sum(sold) filter (where channel = 'guest'), 0)
  into used, guests from app.sales_totals where event_id = event and audience = member.id;

  if guests + wanted > guests_allowed and (guests_allowed - guests < allowed - used) is not false then
    perform app.refuse(403, 'quota_reached', case when guests >= guests_allowed
      then format('Guest quota reached (%s of %s)', guests, guests_allowed)
      else format('Only %s left of your guest quota of %s', guests_allowed - guests, guests_allowed) end);
  elsif used + wanted > allowed then
    perform app.refuse(403, 'quota_reached', case when used >= allowed
      then format('Quota reached (%s of %s)', used, allowed)
      else format('Only %s left of your quota of %s', allowed - used, allowed) end);
  end if;
end $$;

-- Refuses what the member may not hand out, or gives the price of one. The caller holds the event's lock.
create function private.check_handout(member app.memberships, event uuid, ticket_type uuid,
  invitation boolean, wanted int, expected_price int) returns int language plpgsql as $$
declare
  stock private.stock;
  offer app.priced_ticket_types;
begin
  select * into stock from private.stock
  where ticket_type_id = ticket_type and event_id = event and member.id is not null;
  perform private.raise(private.unless_on_sale(stock.status, stock.active));

  select * into offer from app.priced_ticket_types where id = ticket_type;
  if member.role = 'seller' and not offer.for_sellers then
    perform app.refuse(403, 'closed_to_sellers', 'This ticket type is closed to sellers');
  elsif not invitation and offer.price_cents <> expected_price then
    perform app.refuse(409, 'price_changed', 'The price has changed. Check it and try again');
  elsif member.role = 'seller' then
    perform private.check_quotas(member, event, invitation, wanted);
  end if;
  perform private.raise(private.unless_seats(wanted, least(stock.event_left, stock.type_left)));
  return case when invitation then 0 else offer.price_cents end;
end $$;

create function private.check_order_size(wanted int) returns void language sql
return case when wanted not between 1 and 20
  then app.refuse(400, 'invalid_input', 'Choose from 1 to 20 tickets', 'quantity') end;

create function app.generate_tickets(event uuid, ticket_type uuid, invitation boolean, wanted int,
  holder text, holder_address text, expected_price int, key text,
  out sale_id uuid, out repeated boolean)
language plpgsql security definer set search_path = '' as $$
declare
  digest constant uuid := md5(
    row(event, ticket_type, invitation, wanted, holder, holder_address, expected_price)::text)::uuid;
  member constant app.memberships := private.lock_event_as_member(event);
  sale app.sales;
  price int;
begin
  if member.id is null then
    perform app.refuse(404, 'not_found', 'Event not found');
  end if;

  select * into sale from app.sales where request_key = key
    and seller_membership_id = any(array(select app.own_membership_ids()));
  repeated := found;
  if sale.fingerprint <> digest then
    perform app.refuse(409, 'reference_conflict', 'This key was used for a different request');
  elsif not repeated then
    price := private.check_handout(member, event, ticket_type, invitation, wanted, expected_price);
    perform private.check_order_size(wanted);
    sale := private.new_sale(member.organization_id, event, ticket_type, wanted,
      price::bigint * wanted, digest);
    sale.channel := case when invitation then 'guest' else 'generated' end;
    sale.seller_membership_id := member.id;
    sale.request_key := key;
    perform private.store_sales(array[sale], array[(holder, holder_address, null)::private.holder]);
  end if;
  sale_id := sale.id;
end $$;
grant execute on function app.generate_tickets to event_sales_member;

create function app.void_ticket(ticket_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  member constant app.memberships := private.lock_event_as_member((
    select s.event_id from app.tickets t join app.sales s on s.id = t.sale_id where t.id = ticket_id));
  ticket app.tickets;
  sale app.sales;
begin
  select * into ticket from app.tickets where id = ticket_id and member.id is not null
  for no key update;
  select * into sale from app.sales where id = ticket.sale_id;
  if not found or (member.role = 'seller' and sale.seller_membership_id is distinct from member.id)
  then
    perform app.refuse(404, 'not_found', 'Ticket not found');
  elsif member.role = 'seller' then
    perform app.refuse(403, 'forbidden', 'Only an organizer or a promoter can void a ticket');
  elsif app.from_shop(sale.channel) or ticket.status <> 'valid' then
    perform app.refuse(409, 'wrong_status', 'Only a valid ticket made in the app can be voided');
  end if;

  perform private.reverse('void',
    array[private.reversal(sale.id, codes => array[ticket.code], voided_by => member.id)]);
end $$;
grant execute on function app.void_ticket to event_sales_member;

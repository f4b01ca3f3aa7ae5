-- What may be sold, and how many seats are left. Read it only while holding the event's lock.
create view private.stock as
select t.id as ticket_type_id, t.event_id, t.organization_id, t.active,
  app.status_now(e.status, e.ends_at) as status,
  e.capacity - coalesce((select sold from app.tallies
    where event_id = e.id and audience = app.whole_event()), 0) as event_left,
  t.capacity - (select coalesce(sum(sold), 0)::bigint from app.sales_totals
    where event_id = e.id and audience = app.whole_event() and ticket_type_id = t.id) as type_left
from app.ticket_types t join app.events e on e.id = t.event_id where not t.discarded;

create type private.refusal as (status int, code text, message text);

create function private.unless_on_sale(status app.event_status, active boolean)
returns private.refusal language sql immutable
return case
  when status is null then (404, 'not_found', 'Event or ticket type not found')::private.refusal
  when status <> 'on_sale' then (409, 'not_on_sale', 'This event is not on sale')::private.refusal
  when not active then (409, 'not_on_sale', 'This ticket type is not on sale')::private.refusal
end;

create function private.unless_seats(wanted int, seats_left bigint)
returns private.refusal language sql immutable
return case when wanted > seats_left
  then (409, 'not_enough_capacity', 'Not enough capacity')::private.refusal end;

create function private.raise(refusal private.refusal) returns void language sql strict
return app.refuse(refusal.status, refusal.code, refusal.message);

create type private.holder as (name text, email text, barcodes text[]);

-- Books and stores sales of one organization, with their tickets. holders[n] is that of sales[n].
-- With `owing`, the tickets are left to issue_owed. The caller holds the events' locks.
create function private.store_sales(sales app.sales[], holders private.holder[], owing boolean = false)
returns void language plpgsql as $$
declare
  organization constant uuid := sales[1].organization_id;
  closed constant date[] := private.closed_months(organization);
  recorded constant timestamptz := clock_timestamp();
  zone constant text := (select timezone from app.organizations where id = organization);
  dated constant date[] := array(
    select month from unnest(sales) with ordinality s, private.local_time(s.created_at, zone)
    order by s.ordinality);
  booked app.sales[] := '{}';
  orders private.owed_tickets[];
  sale app.sales;
  holder private.holder;
  place int := 0;
begin
  foreach sale in array sales loop
    place := place + 1;
    holder := holders[place];
    sale.booked_month := private.open_month(dated[place], closed);
    sale.carried_from := nullif(dated[place], sale.booked_month);
    sale.recorded_at := recorded;
    sale.by_manager := false;
    if sale.channel = 'generated' then
      select role <> 'seller' into sale.by_manager from app.memberships where id = sale.seller_membership_id;
    end if;
    booked[place] := sale;
    orders[place] := (sale.id, organization, sale.event_id, sale.quantity,
      holder.name, holder.email, holder.barcodes, now())::private.owed_tickets;
  end loop;

  insert into app.sales select * from unnest(booked);
  if owing then
    insert into private.owed_tickets select * from unnest(orders);
  else
    perform private.add_tickets(orders);
  end if;
  perform private.roll_up('sale', booked);
end $$;

create function private.new_sale(organization uuid, event uuid, ticket_type uuid,
  quantity int, amount_cents bigint, fingerprint uuid) returns app.sales language plpgsql as $$
declare
  sale app.sales;
begin
  sale.id := gen_random_uuid();
  sale.organization_id := organization;
  sale.event_id := event;
  sale.ticket_type_id := ticket_type;
  sale.quantity := quantity;
  sale.original_quantity := quantity;
  sale.amount_cents := amount_cents;
  sale.original_amount_cents := amount_cents;
  sale.fee_cents := 0;
  sale.device := 'other';
  sale.status := 'paid';
  sale.created_at := date_trunc('milliseconds', clock_timestamp());
  sale.fingerprint := fingerprint;
  return sale;
end $$;

create type app.change_kind as enum ('sale', 'refund', 'void');

-- Append-only: no role may update or delete a row.
create table app.sale_reversals (
  id uuid primary key default gen_random_uuid(),
  organization_id uuid not null,
  sale_id uuid not null,
  kind app.change_kind not null check (kind <> 'sale'),
  quantity int not null check (quantity > 0),
  amount_cents bigint not null check (amount_cents >= 0),
  codes text[] not null,
  reversed_at timestamptz(3) not null,
  booked_month date not null,
  reference text collate "C",
  fingerprint uuid,
  voided_by_membership_id uuid,
  unique (reference, organization_id),
  foreign key (sale_id, organization_id) references app.sales (id, organization_id),
  foreign key (organization_id, voided_by_membership_id)
    references app.memberships (organization_id, id)
);
create index on app.sale_reversals (sale_id);

alter table app.sale_reversals enable row level security;
create policy member_select on app.sale_reversals for select to event_sales_member
  using ((select true from app.sales s where s.id = sale_id));
grant select (id, organization_id, sale_id, kind, quantity, amount_cents, reversed_at,
  voided_by_membership_id) on app.sale_reversals to event_sales_member;

-- Takes tickets that the caller has checked out of their sale.
create function private.reverse(sale app.sales, reversal app.sale_reversals) returns void
language plpgsql as $$
begin
  reversal.id := gen_random_uuid();
  reversal.organization_id := sale.organization_id;
  reversal.sale_id := sale.id;
  reversal.quantity := cardinality(reversal.codes);
  reversal.amount_cents := case when reversal.quantity = sale.quantity then sale.amount_cents
    else sale.original_amount_cents * reversal.quantity / sale.original_quantity end;
  reversal.booked_month := private.booking_month(sale.organization_id,
    case reversal.kind when 'refund' then reversal.reversed_at else sale.created_at end);
  insert into app.sale_reversals select reversal.*;

  update app.tickets set status = 'void' where code = any(reversal.codes);
  update app.sales set quantity = quantity - reversal.quantity,
    amount_cents = amount_cents - reversal.amount_cents,
    status = case when reversal.kind = 'refund' and quantity = reversal.quantity
      then 'refunded' else status end
  where id = sale.id;

  sale.quantity := reversal.quantity;
  sale.amount_cents := reversal.amount_cents;
  sale.booked_month := reversal.booked_month;
  perform private.roll_up(reversal.kind, array[sale]);
end $$;

-- A shop's clock may be a little behind, or count whole seconds, so a refund dated up to a minute
-- before its sale takes the sale's time.
create function private.record_refund(key_id uuid, own_reference text, sale_reference text,
  wanted int, named text[], refunded_at timestamptz, out codes text[], out repeated boolean)
language plpgsql security definer set search_path = '' as $$
declare
  organization constant uuid := private.shop_organization(key_id);
  digest constant uuid := md5(row(sale_reference, wanted, array(select unnest(named) order by 1),
    extract(epoch from refunded_at))::text)::uuid;
  sale app.sales;
  refund app.sale_reversals;
begin
  perform from app.events where id = (
    select event_id from app.sales where reference = sale_reference and organization_id = organization
  ) for no key update;

  select * into refund from app.sale_reversals
  where reference = own_reference and organization_id = organization;
  repeated := found;
  if refund.fingerprint <> digest then
    perform app.refuse(409, 'reference_conflict', 'This reference was used for a different refund');
  elsif not repeated then
    select * into sale from app.sales
    where reference = sale_reference and organization_id = organization;
    if not found then
      perform app.refuse(404, 'not_found', 'Sale not found');
    elsif refunded_at < sale.created_at - interval '1 minute' then
      perform app.refuse(400, 'invalid_input', 'refundedAt cannot be before the sale', 'refundedAt');
    end if;

    wanted := coalesce(cardinality(named), wanted, greatest(sale.quantity, 1));
    refund.codes := array(
      select code from app.tickets
      where sale_id = sale.id and status <> 'void' and (named is null or code = any(named))
      order by status, position limit wanted);
    if cardinality(refund.codes) < wanted then
      perform app.refuse(409, 'nothing_to_refund', case when named is null
        then format('This sale has %s left to refund', sale.quantity)
        else 'A code is not of this sale, or has been refunded already' end);
    end if;

    refund.kind := 'refund';
    refund.reference := own_reference;
    refund.fingerprint := digest;
    refund.reversed_at := greatest(coalesce(refunded_at, now()), sale.created_at);
    perform private.reverse(sale, refund);
  end if;
  codes := refund.codes;
end $$;
grant execute on function private.record_refund to event_sales_gateway;

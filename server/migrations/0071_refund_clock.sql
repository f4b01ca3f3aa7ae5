-- A shop's clock may be a little behind, or count whole seconds, so a refund dated up to a minute
-- before its sale takes the sale's time.
create or replace function private.record_refund(key_id uuid, own_reference text, sale_reference text,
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

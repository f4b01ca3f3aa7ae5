-- An invitation for each of `guests`, [{name, quantity}]: all of them or none.
create function app.add_guests(event uuid, ticket_type uuid, guests json) returns void
language plpgsql security definer set search_path = '' as $$
declare
  member constant app.memberships := private.lock_event_as_member(event);
  sales app.sales[];
  holders private.holder[];
  sale app.sales;
  guest record;
begin
  for guest in select * from json_to_recordset(guests) g (name text, quantity int) loop
    perform private.check_order_size(guest.quantity);
    sale := private.new_sale(member.organization_id, event, ticket_type, guest.quantity, 0,
      gen_random_uuid());
    sale.channel := 'guest';
    sale.seller_membership_id := member.id;
    sales := sales || sale;
    holders := holders || (guest.name, null, null)::private.holder;
  end loop;
  perform private.check_handout(member, event, ticket_type, true,
    (select sum(quantity)::int from unnest(sales)), null);
  perform private.store_sales(sales, holders);
end $$;
grant execute on function app.add_guests to event_sales_member;

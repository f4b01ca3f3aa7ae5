-- Tells the server processes of changes that the tallies have just counted. `milestones` holds those
-- that they reached, by event, which go out with that event's last change.
create function private.announce_changes(kind app.change_kind, changes app.sales[], milestones jsonb)
returns void language plpgsql as $$
declare
  -- Past this many changes to one event, fetching again is cheaper for a reader than hearing each.
  most_told constant int := 200;
  busy_event uuid;
  audiences uuid[];
begin
  if cardinality(changes) > most_told then
    for busy_event, audiences in
      select event_id, array_agg(distinct seller_membership_id) || app.whole_event()
      from unnest(changes) group by event_id having count(*) > most_told
    loop
      perform private.announce_resync(busy_event, audience::text)
      from unnest(audiences) audience where audience is not null;
      changes := array(select c from unnest(changes) c where event_id <> busy_event);
    end loop;
  end if;

  perform private.announce(row_to_json(message))
  from (
    select id, event_id, ticket_type_id, channel, seller_membership_id as seller, quantity,
      amount_cents, created_at, withdrawn_at, recorded_at, by_manager, ordinality as place,
      row_number() over (partition by event_id order by ordinality desc) - 1 as later,
      row_number() over (partition by event_id, seller_membership_id order by ordinality desc)
        - 1 as later_of_seller
    from unnest(changes) with ordinality
  ) c, lateral (
    select case kind when 'sale' then 'sale' else 'reversal' end as type,
      (select seq from app.tallies t
        where t.event_id = c.event_id and audience = app.whole_event()) - later as seq,
      private.seq_of(event_id, seller) - later_of_seller as "sellerSeq",
      seller as "sellerId", private.seller_name(seller) as "sellerName",
      id as "saleId", ticket_type_id as "ticketTypeId",
      (select name from app.ticket_types t where t.id = ticket_type_id) as "ticketTypeName",
      channel::text, quantity, amount_cents as "amountCents",
      kind = 'sale' and app.is_news(created_at, recorded_at) as news, by_manager as "byManager",
      case when later = 0 then milestones -> event_id::text end as milestones,
      withdrawn_at is not null as withdrawn, created_at as "createdAt"
  ) item, lateral (
    select 'changes' as kind, event_id as "eventId", array[row_to_json(item)] as items
  ) message
  -- No message undoes a refund. The gap that this leaves in seq makes readers fetch again.
  where amount_cents >= 0 order by place;
end $$;

create function private.seq_of(event uuid, member uuid) returns bigint
language plpgsql stable strict as $$
begin
  return (select seq from app.tallies where event_id = event and audience = member);
end $$;

create function private.seller_name(member uuid) returns text language plpgsql stable strict as $$
begin
  return (select display_name from app.profiles
    where user_id = (select user_id from app.memberships where id = member));
end $$;

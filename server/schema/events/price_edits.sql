-- Prices that a person set while the event was on sale. Scheduled ones have their own table.
create table app.price_edits (
  organization_id uuid not null,
  event_id uuid not null,
  ticket_type_id uuid not null,
  edited_at timestamptz not null default clock_timestamp(),
  new_price_cents int not null,
  primary key (event_id, ticket_type_id, edited_at),
  foreign key (event_id, ticket_type_id, organization_id)
    references app.ticket_types (event_id, id, organization_id) on delete cascade
);
alter table app.price_edits enable row level security;
create policy member_select on app.price_edits for select to event_sales_member
  using (organization_id = any(array(select app.organization_ids('organizer')))
    or event_id in (select app.assigned_event_ids('promoter')));
grant select on app.price_edits to event_sales_member;

-- Triggers fire in name order: a scheduled change that is being applied is still due here.
create function private.note_price_edit() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into app.price_edits (organization_id, event_id, ticket_type_id, new_price_cents)
  select organization_id, id, new.id, new.price_cents from app.events
  where id = new.event_id and app.status_now(status, ends_at) = 'on_sale'
    and new.price_cents <> coalesce(app.due_price(new.id), old.price_cents);
  return null;
end $$;
create trigger note_price_edit after update of price_cents on app.ticket_types
  for each row execute function private.note_price_edit();

-- The chart and the list of events show what is scheduled.
create function private.announce_schedule() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.announce_resync(new.event_id, app.whole_event()::text);
  return null;
end $$;
create trigger announce_schedule after insert or update of status on app.scheduled_price_changes
  for each row when (new.status <> 'applied') execute function private.announce_schedule();

-- A file that waits for its preview to be confirmed. Only the organizer holds its id.
create table private.import_drafts (
  id_hash bytea primary key,
  organization_id uuid not null,
  event_id uuid not null,
  membership_id uuid not null references app.memberships on delete cascade,
  created_at timestamptz not null default now(),
  foreign key (organization_id, event_id) references app.events (organization_id, id) on delete cascade
);
create index on private.import_drafts (event_id);
alter table private.import_drafts enable row level security;

-- Its content, encrypted under that id. Unlogged, so no log, replica or backup ever has it.
create unlogged table private.import_draft_parts (
  id_hash bytea not null references private.import_drafts on delete cascade,
  place int not null,
  sealed bytea not null,
  primary key (id_hash, place)
);
alter table private.import_draft_parts enable row level security;

create function app.add_import_draft(draft bytea, event uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  most_waiting constant int := 10;
  organizer constant app.memberships := private.lock_for_import(event);
begin
  insert into private.import_drafts values (draft, organizer.organization_id, event, organizer.id);
  delete from private.import_drafts where id_hash in (
    select id_hash from private.import_drafts where membership_id = organizer.id
    order by created_at desc offset most_waiting);
end $$;
grant execute on function app.add_import_draft to event_sales_member;

create function app.import_draft_event(draft bytea) returns uuid
language sql stable security definer set search_path = '' as $$
  select event_id from private.import_drafts
  where id_hash = draft and organization_id = any(array(select app.organization_ids('organizer')))
$$;
grant execute on function app.import_draft_event to event_sales_member;

create function private.save_draft_part(draft bytea, part int, content bytea) returns void
language sql security definer set search_path = '' as $$
  insert into private.import_draft_parts
  select id_hash, part, content from private.import_drafts where id_hash = draft for key share
  on conflict (id_hash, place) do update set sealed = excluded.sealed
$$;
grant execute on function private.save_draft_part to event_sales_gateway;

create function private.draft_part(draft bytea, part int) returns bytea
language sql stable security definer set search_path = '' as $$
  select sealed from private.import_draft_parts where id_hash = draft and place = part
$$;
grant execute on function private.draft_part to event_sales_gateway;

create function private.drop_import_draft(draft bytea) returns void
language sql security definer set search_path = '' as $$
  delete from private.import_drafts where id_hash = draft
$$;
grant execute on function private.drop_import_draft to event_sales_gateway;

-- Drafts that nobody confirmed, steps whose import never began, and notes that no import needs.
create function private.drop_abandoned_imports() returns void
language sql security definer set search_path = '' as $$
  delete from private.import_drafts where created_at < now() - interval '1 hour';
  delete from private.import_steps where staged_at < now() - interval '1 hour'
    and plan_id not in (select plan_id from app.imports where status = 'running');
  delete from private.reported_meanwhile where event_id not in (
    select event_id from private.import_drafts
    union all select event_id from app.imports where status = 'running');
$$;
grant execute on function private.drop_abandoned_imports to event_sales_gateway;

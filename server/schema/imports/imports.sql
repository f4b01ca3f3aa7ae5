create type app.import_status as enum ('running', 'done', 'failed', 'undone');

-- A confirmed import. While it runs, `goal` is the status that it is working towards.
create table app.imports (
  id uuid primary key,
  organization_id uuid not null,
  event_id uuid not null,
  name text not null,
  status app.import_status not null default 'running',
  goal app.import_status not null default 'done',
  work int not null,
  work_done int not null default 0,
  worked_at timestamptz not null default now(),
  membership_id uuid not null,
  created_at timestamptz(3) not null default now(),
  undone_by_membership_id uuid,
  undone_at timestamptz(3),
  mapping jsonb not null,
  preview jsonb not null,
  plan_id uuid not null,
  -- Which kind of export it was, and the rows that it had as cancelled and so did not add.
  layout text not null,
  cancelled_rows json not null,
  new_type_ids uuid[] not null default '{}',
  has_refunded boolean not null default false,
  foreign key (organization_id, event_id) references app.events (organization_id, id) on delete cascade,
  foreign key (organization_id, membership_id) references app.memberships (organization_id, id),
  foreign key (organization_id, undone_by_membership_id)
    references app.memberships (organization_id, id)
);
create index on app.imports (event_id, created_at, id);
create unique index on app.imports (event_id) where status = 'running';

alter table app.imports enable row level security;
create policy member_select on app.imports for select to event_sales_member
  using (organization_id = any(array(select app.organization_ids('organizer'))));
grant select (id, organization_id, event_id, name, status, goal, work, work_done, membership_id,
  created_at, undone_by_membership_id, undone_at, mapping, preview)
on app.imports to event_sales_member;

-- How a later file knows each imported sale again.
create table private.imported_rows (
  sale_id uuid primary key,
  organization_id uuid not null,
  import_id uuid not null references app.imports,
  key text not null,
  order_name text,
  order_key text collate "C",
  foreign key (sale_id, organization_id) references app.sales (id, organization_id)
);
create index on private.imported_rows (import_id, order_key);
alter table private.imported_rows enable row level security;

-- What an organization chose for its last file with these headers.
create table private.import_layouts (
  organization_id uuid not null references app.organizations on delete cascade,
  signature text not null,
  choices jsonb not null,
  used_at timestamptz not null default now(),
  primary key (organization_id, signature)
);
alter table private.import_layouts enable row level security;

-- Rises whenever an import of the event ends or is undone. Null while one runs.
create function private.imports_version(event uuid) returns bigint language sql stable as $$
  select case when count(*) filter (where status = 'running') = 0
    then count(*) + count(undone_at) end
  from app.imports where event_id = event
$$;

create function private.lock_for_import(event uuid) returns app.memberships language plpgsql as $$
declare
  organizer constant app.memberships :=
    app.require_role((select organization_id from app.events where id = event), 'organizer');
begin
  perform from app.events where id = event for no key update;
  return organizer;
end $$;

create function private.refuse_second_import() returns void language sql
return app.refuse(409, 'import_running',
  'Another import of this event is under way. Try again when it has finished');

-- The moment at which an import happens: its steps are staged, and from here on they will all be
-- taken, by whichever server process is alive. `version` is that from which they were worked out.
create function app.begin_import(import_id uuid, draft bytea, event uuid, version bigint,
  file_name text, staged_plan uuid, plan json, cancelled json) returns void
language plpgsql security definer set search_path = '' as $$
declare
  organizer constant app.memberships := private.lock_for_import(event);
begin
  if exists (select from app.imports where id = import_id) then
    delete from private.import_steps where plan_id = staged_plan
      and not exists (select from app.imports where plan_id = staged_plan and status = 'running');
    return;
  elsif (version = private.imports_version(event)) is not true then
    perform private.refuse_second_import();
  end if;
  delete from private.import_drafts where id_hash = draft and event_id = event;
  if not found then
    perform app.refuse(404, 'not_found', 'Import not found');
  end if;

  insert into app.imports (id, organization_id, event_id, name, work, membership_id, mapping, preview,
    plan_id, layout, cancelled_rows, new_type_ids)
  values (import_id, organizer.organization_id, event, file_name,
    (select count(*) from private.import_steps where plan_id = staged_plan), organizer.id,
    plan -> 'mapping', plan -> 'preview', staged_plan, plan ->> 'layout', cancelled,
    array(select (value ->> 'id')::uuid from json_array_elements(plan -> 'newTypes')));

  insert into app.ticket_types (id, organization_id, event_id, name, price_cents, active, sort)
  select (type ->> 'id')::uuid, organizer.organization_id, event, type ->> 'name',
    (type ->> 'priceCents')::int, false,
    (select coalesce(max(sort), 0) from app.ticket_types where event_id = event) + place
  from json_array_elements(plan -> 'newTypes') with ordinality types (type, place);

  insert into private.import_layouts (organization_id, signature, choices)
  values (organizer.organization_id, plan ->> 'signature', plan -> 'lessons')
  on conflict (organization_id, signature) do update set choices = excluded.choices, used_at = now();
end $$;
grant execute on function app.begin_import to event_sales_member;

create function private.turn_import_back(import uuid, outcome app.import_status) returns void
language sql as $$
  update app.imports set status = 'running', goal = outcome, work_done = 0, cancelled_rows = '[]',
    work = (select count(*) from private.imported_rows where import_id = import), worked_at = now()
  where id = import and goal = 'done'
$$;

create function app.undo_import(import uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  event constant uuid := (select event_id from app.imports where id = import);
  organizer constant app.memberships := private.lock_for_import(event);
begin
  if (select goal from app.imports where id = import) <> 'done' then
    return;
  elsif private.imports_version(event) is null then
    perform private.refuse_second_import();
  end if;
  perform private.turn_import_back(import, 'undone');
  update app.imports set undone_by_membership_id = organizer.id, undone_at = now() where id = import;
end $$;
grant execute on function app.undo_import to event_sales_member;

alter table app.imports
  add column new_type_ids uuid[] not null default '{}',
  add column has_refunded boolean not null default false;
alter table app.ticket_types add column discarded boolean not null default false;
create index on private.import_drafts (event_id);

create table private.reported_meanwhile (
  event_id uuid not null references app.events on delete cascade,
  mark text collate "C" not null,
  sale_id uuid not null,
  primary key (event_id, mark, sale_id)
);
alter table private.reported_meanwhile enable row level security;

create table private.displaced_tickets (
  ticket_id uuid primary key references app.tickets,
  event_id uuid not null,
  order_key text collate "C" not null,
  stood boolean not null
);
create index on private.displaced_tickets (event_id, order_key);
alter table private.displaced_tickets enable row level security;

create type app.import_status as enum ('running', 'done', 'failed', 'undone');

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
  layout text not null,
  cancelled_rows json not null,
  foreign key (organization_id, event_id) references app.events (organization_id, id) on delete cascade,
  foreign key (organization_id, membership_id) references app.memberships (organization_id, id),
  foreign key (organization_id, undone_by_membership_id)
    references app.memberships (organization_id, id)
);

create index on app.imports (event_id, created_at, id);

create unique index on app.imports (event_id) where status = 'running';

alter table app.imports enable row level security;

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

create table private.import_layouts (
  organization_id uuid not null references app.organizations on delete cascade,
  signature text not null,
  choices jsonb not null,
  used_at timestamptz not null default now(),
  primary key (organization_id, signature)
);

alter table private.import_layouts enable row level security;

create table private.import_drafts (
  id_hash bytea primary key,
  organization_id uuid not null,
  event_id uuid not null,
  membership_id uuid not null references app.memberships on delete cascade,
  created_at timestamptz not null default now(),
  foreign key (organization_id, event_id) references app.events (organization_id, id) on delete cascade
);

alter table private.import_drafts enable row level security;

create unlogged table private.import_draft_parts (
  id_hash bytea not null references private.import_drafts on delete cascade,
  place int not null,
  sealed bytea not null,
  primary key (id_hash, place)
);

alter table private.import_draft_parts enable row level security;

create table private.import_steps (
  plan_id uuid not null,
  place int not null,
  changes json not null,
  staged_at timestamptz not null default now(),
  primary key (plan_id, place)
);

alter table private.import_steps enable row level security;

create type private.imported_sale as (
  id uuid, key text, "orderName" text, "orderKey" text, trait uuid, "ticketTypeId" uuid, quantity int,
  cents bigint, "feeCents" bigint, "refundedTickets" int, "refundedCents" bigint, "soldAt" timestamptz,
  "sellerId" uuid, "sellerIsChosen" boolean, source text, province text, device app.device,
  "holderName" text, "holderEmail" text, barcodes text[]);

-- Index columns are domains over text: under row security, enum equality cannot use an index.
create domain app.channel as text collate "C"
  check (value in ('online', 'link', 'generated', 'guest'));
create type app.device as enum ('ios', 'android', 'desktop', 'other');
create type app.sale_status as enum ('paid', 'refunded');
create type app.ticket_status as enum ('valid', 'used', 'void');
create type app.change_kind as enum ('sale', 'refund', 'void');

create function app.from_shop(channel app.channel) returns boolean language sql immutable
return channel in ('online', 'link');
grant execute on function app.from_shop to event_sales_member;

-- quantity and amount_cents hold what remains after refunds and voids.
create table app.sales (
  id uuid not null,
  organization_id uuid not null,
  event_id uuid not null,
  ticket_type_id uuid not null,
  channel app.channel not null,
  seller_membership_id uuid,
  quantity int not null,
  amount_cents bigint not null,
  fee_cents bigint not null,
  original_quantity int not null,
  original_amount_cents bigint not null,
  device app.device not null,
  buyer_province text,
  status app.sale_status not null,
  created_at timestamptz(3) not null,
  booked_month date not null,
  -- The shop's name for the sale, or the app's idempotency key, and a digest of what was asked.
  reference text collate "C",
  request_key text collate "C",
  fingerprint uuid not null,
  primary key (id, organization_id),
  constraint figures check (
    quantity between 0 and original_quantity and amount_cents between 0 and original_amount_cents
    and fee_cents >= 0 and (channel = 'online') = (seller_membership_id is null)
    and (channel <> 'guest' or original_amount_cents = 0)),
  foreign key (event_id, ticket_type_id, organization_id)
    references app.ticket_types (event_id, id, organization_id),
  foreign key (organization_id, seller_membership_id)
    references app.memberships (organization_id, id)
);
create unique index on app.sales (reference, organization_id) where reference is not null;
create unique index on app.sales (request_key, seller_membership_id) where request_key is not null;
create index on app.sales (event_id, channel, created_at, id);
create index on app.sales (seller_membership_id, event_id, channel, created_at, id)
  where seller_membership_id is not null;

create table app.tickets (
  id uuid primary key default gen_random_uuid(),
  organization_id uuid not null,
  sale_id uuid not null,
  position smallint not null,
  code text collate "C" not null unique default private.random_code() check (length(code) = 10),
  holder_name text,
  holder_email text,
  status app.ticket_status not null default 'valid',
  foreign key (sale_id, organization_id) references app.sales (id, organization_id)
);
create index on app.tickets (sale_id);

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

alter table app.sales enable row level security;
alter table app.tickets enable row level security;
alter table app.sale_reversals enable row level security;

create table app.commission_terms (
  organization_id uuid not null,
  event_id uuid not null,
  position int not null,
  membership_id uuid,
  percent numeric(5, 2) check (percent between 0 and 100),
  per_ticket_cents int check (per_ticket_cents between 0 and 100000000),
  set_by_membership_id uuid not null,
  set_at timestamptz(3) not null default clock_timestamp(),
  primary key (event_id, position),
  constraint whole_terms check ((percent is null) = (per_ticket_cents is null)
    and (percent is not null or membership_id is not null)),
  foreign key (organization_id, event_id) references app.events (organization_id, id)
    on delete cascade,
  foreign key (organization_id, membership_id) references app.memberships (organization_id, id),
  foreign key (organization_id, set_by_membership_id)
    references app.memberships (organization_id, id)
);
create index on app.commission_terms (event_id, membership_id, position);

create table app.payments (
  id uuid primary key,
  organization_id uuid not null,
  event_id uuid not null,
  membership_id uuid not null,
  position int not null,
  amount_cents bigint not null check (amount_cents <> 0),
  balance_after_cents bigint not null,
  note text,
  corrects_payment_id uuid unique references app.payments,
  recorded_by_membership_id uuid not null,
  recorded_at timestamptz(3) not null default clock_timestamp(),
  unique (event_id, membership_id, position),
  foreign key (organization_id, event_id) references app.events (organization_id, id),
  foreign key (organization_id, membership_id) references app.memberships (organization_id, id),
  foreign key (organization_id, recorded_by_membership_id)
    references app.memberships (organization_id, id)
);

create table app.balances (
  organization_id uuid not null,
  event_id uuid not null,
  membership_id uuid not null,
  sold_as_seller boolean not null default false,
  has_own_terms boolean not null default false,
  percent numeric(5, 2) not null default 0,
  per_ticket_cents int not null default 0,
  sold bigint not null default 0,
  revenue_cents bigint not null default 0,
  cash_cents bigint not null default 0,
  commission_cents bigint not null default 0,
  paid_cents bigint not null default 0,
  balance_cents bigint not null default 0,
  was_settled boolean not null default false,
  is_open boolean not null generated always as (balance_cents <> 0) stored,
  primary key (event_id, membership_id),
  foreign key (organization_id, event_id) references app.events (organization_id, id)
    on delete cascade,
  foreign key (organization_id, membership_id) references app.memberships (organization_id, id)
) with (fillfactor = 70);
create index on app.balances (membership_id, event_id);
create index on app.balances (organization_id) where is_open;

alter table app.commission_terms enable row level security;
alter table app.payments enable row level security;
alter table app.balances enable row level security;

-- Earlier roles were not kept, so today's stands in for the one that a ticket was generated in.
insert into app.balances (organization_id, event_id, membership_id, sold_as_seller, sold,
  revenue_cents, cash_cents, balance_cents)
select *, cash from (
  select t.organization_id, t.event_id, m.id, m.role = 'seller' or bool_or(channel = 'link'),
    sum(sold) as sold, sum(revenue_cents) as revenue,
    coalesce(sum(revenue_cents) filter (where channel = 'generated'), 0) as cash
  from app.sales_totals t join app.memberships m on m.id = t.audience
  where channel <> 'guest' group by 1, 2, 3
) totals;

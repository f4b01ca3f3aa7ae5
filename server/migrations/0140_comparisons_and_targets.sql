create table app.comparison_choices (
  organization_id uuid not null,
  event_id uuid not null,
  membership_id uuid not null,
  -- Null compares with nothing.
  compared_with uuid check (compared_with <> event_id),
  primary key (event_id, membership_id),
  foreign key (organization_id, event_id) references app.events (organization_id, id)
    on delete cascade,
  foreign key (organization_id, compared_with) references app.events (organization_id, id)
    on delete cascade,
  foreign key (organization_id, membership_id) references app.memberships (organization_id, id)
    on delete cascade
);

create table app.event_targets (
  organization_id uuid not null,
  event_id uuid primary key,
  measure text not null check (measure in ('sold', 'revenueCents')),
  amount bigint not null check (amount > 0),
  foreign key (organization_id, event_id) references app.events (organization_id, id)
    on delete cascade
);

-- In the order that a feed lists those of one moment.
create type app.milestone_kind as enum
  ('share', 'type_sold_out', 'ticket_target', 'revenue_target', 'sold_out');

-- value is the percentage of a share, or the amount of a target.
create table app.milestones (
  id uuid primary key default gen_random_uuid(),
  organization_id uuid not null,
  event_id uuid not null,
  kind app.milestone_kind not null,
  value bigint,
  ticket_type_id uuid,
  reached_at timestamptz(3) not null,
  unique nulls not distinct (event_id, kind, value, ticket_type_id),
  foreign key (organization_id, event_id) references app.events (organization_id, id)
    on delete cascade,
  foreign key (event_id, ticket_type_id, organization_id)
    references app.ticket_types (event_id, id, organization_id) on delete cascade
);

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

-- Finds the events that sold lately, however many an organization has had.
create index sales_buckets_recent_days on app.sales_buckets (organization_id, audience, starts_at)
  where grain = 'day';

alter table app.comparison_choices enable row level security;
alter table app.event_targets enable row level security;
alter table app.milestones enable row level security;
alter table app.price_edits enable row level security;

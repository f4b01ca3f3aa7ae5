create table private.owed_tickets (
  sale_id uuid primary key,
  organization_id uuid not null,
  event_id uuid not null,
  quantity int not null,
  holder_name text,
  holder_email text,
  barcodes text[],
  owed_since timestamptz not null
);
alter table private.owed_tickets enable row level security;

alter table app.sales add source text, add carried_from date, add withdrawn_at timestamptz;
alter table app.tickets add barcode text collate "C";
create index on app.tickets (barcode, organization_id) where barcode is not null;

create type private.holder as (name text, email text, barcodes text[]);
alter type private.shop_sale add attribute source text, add attribute "holderName" text,
  add attribute "holderEmail" text, add attribute barcodes text[];

alter table app.sale_reversals add carried_from date,
  drop constraint sale_reversals_quantity_check, drop constraint sale_reversals_amount_cents_check,
  add constraint figures check (quantity >= 0 and (amount_cents >= 0 or quantity = 0));

create table private.selling_spells (
  membership_id uuid not null references app.memberships on delete cascade,
  event_id uuid not null references app.events on delete cascade,
  since timestamptz not null,
  until timestamptz,
  primary key (membership_id, event_id, since)
);
alter table private.selling_spells enable row level security;

-- When they were assigned was not kept, so today's sellers count from when they joined.
insert into private.selling_spells
select m.id, a.event_id, m.created_at
from app.event_assignments a join app.memberships m on m.id = a.membership_id
where m.active and m.role = 'seller';

-- Money by statement month. team_cents is what generated tickets brought in, less voids.
-- dated_month is an earlier month for what came after that one was invoiced.
create table app.ledger (
  organization_id uuid not null,
  event_id uuid not null,
  ticket_type_id uuid not null,
  month date not null,
  shop_gross_cents bigint not null,
  fee_cents bigint not null,
  refund_cents bigint not null,
  team_cents bigint not null,
  dated_month date not null,
  primary key (event_id, ticket_type_id, month, dated_month),
  foreign key (event_id, ticket_type_id, organization_id)
    references app.ticket_types (event_id, id, organization_id)
) with (fillfactor = 70);
create index on app.ledger (organization_id, month);

alter table app.ledger enable row level security;
create policy member_select on app.ledger for select to event_sales_member
  using (organization_id = any(array(select app.organization_ids('organizer'))));
grant select on app.ledger to event_sales_member;

create type app.statement_status as enum ('open', 'invoiced', 'paid');

create table app.statement_months (
  id uuid primary key default gen_random_uuid(),
  organization_id uuid not null references app.organizations,
  month date not null,
  status app.statement_status not null default 'open',
  unique (organization_id, month)
);

alter table app.statement_months enable row level security;
create policy member_select on app.statement_months for select to event_sales_member
  using (organization_id = any(array(select app.organization_ids('organizer'))));
grant select on app.statement_months to event_sales_member;

create view app.statements with (security_invoker) as
select s.id, s.organization_id, s.month, s.status, sums.*,
  sums.gross_cents - sums.fee_cents - sums.refund_cents as net_cents
from app.statement_months s, lateral (
  select sum(l.shop_gross_cents)::bigint as gross_cents, sum(l.fee_cents)::bigint as fee_cents,
    sum(l.refund_cents)::bigint as refund_cents, sum(l.team_cents)::bigint as team_cents
  from app.ledger l where l.organization_id = s.organization_id and l.month = s.month
) sums;
grant select on app.statements to event_sales_member;

create view app.described_statements with (security_invoker) as
select s.*, o.name as organization_name, o.currency, o.currency_digits
from app.statements s join app.organizations o on o.id = s.organization_id;
grant select on app.described_statements to event_sales_member;

-- Bookings hold this advisory lock shared, and marking a statement holds it alone.
create function private.books_lock(organization uuid) returns bigint language sql immutable
return uuid_hash_extended(organization, 0);

-- The months that take no more bookings. No other closes until this transaction ends.
create function private.closed_months(organization uuid) returns date[] language plpgsql as $$
begin
  perform pg_advisory_xact_lock_shared(private.books_lock(organization));
  return array(
    select month from app.statement_months where organization_id = organization and status <> 'open');
end $$;

-- An invoiced month never changes, so what is dated in it goes to the next open one.
create function private.open_month(dated date, closed date[]) returns date
language plpgsql immutable as $$
begin
  while dated = any(closed) loop
    dated := dated + interval '1 month';
  end loop;
  return dated;
end $$;

-- For the operator, who sees every organization's.
create function private.all_statements(
  only_organization uuid, only_status app.statement_status,
  after_month date, after_id uuid, most int)
returns setof app.described_statements
language sql stable security definer set search_path = '' as $$
  select * from app.described_statements s
  where (only_organization is null or s.organization_id = only_organization)
    and (only_status is null or s.status = only_status)
    and (after_month is null or (s.month, s.id) < (after_month, after_id))
  order by s.month desc, s.id desc limit most
$$;
grant execute on function private.all_statements to event_sales_gateway;

create function private.mark_statement(statement_id uuid, wanted app.statement_status)
returns setof app.described_statements
language plpgsql security definer set search_path = '' as $$
declare
  was app.statement_status;
  is_over boolean;
begin
  -- Waits for bookings under way, and makes later ones see the new status.
  perform pg_advisory_xact_lock(private.books_lock(organization_id))
  from app.statement_months where id = statement_id;
  if not found then
    perform app.refuse(404, 'not_found', 'Statement not found');
  end if;

  select s.status, s.month < today.month into was, is_over
  from app.statement_months s join app.organizations o on o.id = s.organization_id,
    private.local_time(now(), o.timezone) today
  where s.id = statement_id;
  if wanted <> was and (was::text, wanted::text) not in (('open', 'invoiced'), ('invoiced', 'paid'))
  then
    perform app.refuse(409, 'wrong_status', format(
      'This statement is %s. A statement goes from open to invoiced to paid', was));
  elsif was = 'open' and wanted = 'invoiced' and not is_over then
    perform app.refuse(409, 'month_not_over',
      'This month is not over in the organization''s time zone, so it cannot be invoiced yet');
  elsif was = 'open' and wanted = 'invoiced' then
    perform private.require_no_import(organization_id, null) from app.statement_months where id = statement_id;
  end if;

  update app.statement_months set status = wanted where id = statement_id;
  return query select * from app.described_statements where id = statement_id;
end $$;
grant execute on function private.mark_statement to event_sales_gateway;

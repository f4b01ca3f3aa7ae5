create view app.described_statements with (security_invoker) as
select s.*, o.name as organization_name, o.currency, o.currency_digits
from app.statements s join app.organizations o on o.id = s.organization_id;
grant select on app.described_statements to event_sales_member;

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

create function private.mark_statement(statement_id uuid, wanted app.statement_status)
returns setof app.described_statements
language plpgsql security definer set search_path = '' as $$
declare
  was app.statement_status;
begin
  -- Waits for bookings under way, and makes later ones see the new status.
  perform pg_advisory_xact_lock(private.books_lock(organization_id))
  from app.statement_months where id = statement_id;
  if not found then
    perform app.refuse(404, 'not_found', 'Statement not found');
  end if;

  select status into was from app.statement_months where id = statement_id;
  if wanted <> was and (was::text, wanted::text) not in (('open', 'invoiced'), ('invoiced', 'paid'))
  then
    perform app.refuse(409, 'wrong_status', format(
      'This statement is %s. A statement goes from open to invoiced to paid', was));
  end if;

  update app.statement_months set status = wanted where id = statement_id;
  return query select * from app.described_statements where id = statement_id;
end $$;

grant execute on function private.all_statements, private.mark_statement to event_sales_gateway;

-- Append-only. An amount is positive when the member hands money in, and negative when they are paid.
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

alter table app.payments enable row level security;
create policy member_select on app.payments for select to event_sales_member
  using (organization_id = any(array(select app.organization_ids('organizer')))
    or event_id in (select app.assigned_event_ids('promoter'))
    or (membership_id = any(array(select app.own_membership_ids()))
      and event_id in (select app.assigned_event_ids('seller'))));
grant select on app.payments to event_sales_member;

-- expected_paid is the sum of payments that the caller saw. A caller who does not say is still
-- stopped from repeating the payment with which a colleague has settled the balance.
create function app.record_payment(payment uuid, event uuid, member uuid, amount bigint,
  remark text, expected_paid bigint, corrected uuid)
returns void language plpgsql security definer set search_path = '' as $$
declare
  manager constant app.memberships := private.lock_to_settle(event, member);
  balance app.balances;
  latest app.payments;
begin
  if amount = 0 then
    perform app.refuse(400, 'invalid_input', 'Enter an amount other than 0', 'amountCents');
  elsif (select status from app.events where id = event) = 'draft' then
    perform app.refuse(409, 'wrong_status', 'Put the event on sale before you record a payment');
  end if;

  perform private.rebalance(array[event], array[member]);
  select * into balance from app.balances where event_id = event and membership_id = member;
  select * into latest from app.payments where event_id = event and membership_id = member
  order by position desc limit 1;
  if coalesce(balance.paid_cents <> expected_paid, balance.balance_cents = 0
    and latest.amount_cents = amount and latest.recorded_by_membership_id <> manager.id)
  then
    perform app.refuse(409, 'balance_changed', format(
      '%s has just recorded a payment for this person, so yours was not recorded',
      coalesce(app.recorder_name(latest.recorded_by_membership_id), 'Someone')));
  end if;

  if corrected is not null and not exists (
    select from app.payments
    where id = corrected and event_id = event and membership_id = member and amount_cents = -amount
  ) then
    perform app.refuse(400, 'invalid_input',
      'A correction is the opposite of one of this person''s payments', 'correctsPaymentId');
  elsif exists (select from app.payments where corrects_payment_id = corrected) then
    perform app.refuse(409, 'already_corrected', 'This payment has been corrected already');
  end if;

  insert into app.payments
  values (payment, manager.organization_id, event, member, coalesce(latest.position, 0) + 1, amount,
    balance.balance_cents - amount, nullif(remark, ''), corrected, manager.id);
  perform private.rebalance(array[event], array[member]);
  perform private.announce_balance(event, member);
end $$;
grant execute on function app.record_payment to event_sales_member;

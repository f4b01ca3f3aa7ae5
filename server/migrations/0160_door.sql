alter table app.event_assignments add guest_quota int check (guest_quota >= 0),
  add door boolean not null default false;
alter table private.invited_assignments add guest_quota int check (guest_quota >= 0),
  add door boolean;
alter table app.ticket_types add for_sellers boolean not null default true;

alter table app.tickets add event_id uuid;
update app.tickets t set event_id = s.event_id from app.sales s where s.id = t.sale_id;
alter table app.tickets alter event_id set not null;

create type private.ticket_reader as (id uuid, organization_id uuid, manages boolean, admits boolean);

create function private.search_words(prefix text, words text) returns text[] language sql immutable
return array_remove(array_remove(string_to_array(regexp_replace(
  ' ' || replace(translate(app.plain_name(words), 'øØłŁđĐı''’‘`´ʼ', 'oollddi'), 'ß', 'ss'),
  '[\s\u00a0!-/:-@\[-`{-~]+', ' ' || prefix, 'g'), ' '), ''), prefix);

create function private.word_prefix(event uuid, field text) returns text language sql immutable
return left(event::text, 8) || left(field, 1);

create function private.holder_words(event uuid, name text, email text) returns tsvector
language sql immutable
return array_to_tsvector(
  private.search_words(private.word_prefix(event, 'name'),
    name || coalesce(' ' || nullif(translate(name, '''’‘`´ʼ', '      '), name), ''))
  || private.search_words(private.word_prefix(event, 'email'), email));

create index tickets_holder_words on app.tickets
  using gin (private.holder_words(event_id, holder_name, holder_email))
  with (gin_pending_list_limit = 256)
  where position = 1 and coalesce(holder_name, holder_email) is not null;

create table private.check_ins (
  id uuid not null,
  ticket_id uuid not null references app.tickets,
  organization_id uuid not null,
  membership_id uuid,
  admitted_at timestamptz(3) not null default now(),
  undone_at timestamptz(3),
  undone_by_membership_id uuid,
  primary key (id, ticket_id),
  foreign key (organization_id, membership_id) references app.memberships (organization_id, id),
  foreign key (organization_id, undone_by_membership_id)
    references app.memberships (organization_id, id)
);
create unique index on private.check_ins (ticket_id) where undone_at is null;
create index on private.check_ins (membership_id) where membership_id is not null;
alter table private.check_ins enable row level security;

create table app.arrivals (
  organization_id uuid not null,
  event_id uuid not null,
  audience uuid not null,
  channel app.channel not null,
  admitted bigint not null,
  primary key (event_id, audience, channel),
  foreign key (organization_id, event_id) references app.events (organization_id, id)
) with (fillfactor = 70);

alter table app.arrivals enable row level security;

insert into app.arrivals
select s.organization_id, s.event_id, audience, s.channel, count(*)
from app.tickets t join app.sales s on s.id = t.sale_id,
  unnest(array[app.whole_event(), s.seller_membership_id]) audience
where t.status = 'used' and audience is not null group by 1, 2, 3, 4;

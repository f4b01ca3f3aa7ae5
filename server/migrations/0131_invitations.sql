alter table private.invitations add name text,
  add user_id uuid references private.accounts on delete set null,
  add mailed_at timestamptz;
create index on private.invitations (organization_id);

create table private.invitation_links (
  token_hash bytea primary key,
  invitation_id uuid not null references private.invitations on delete cascade
);
create index on private.invitation_links (invitation_id);
alter table private.invitation_links enable row level security;

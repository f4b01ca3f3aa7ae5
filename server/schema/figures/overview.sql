-- Finds the events that sold lately, however many an organization has had.
create index sales_buckets_recent_days on app.sales_buckets (organization_id, audience, starts_at)
  where grain = 'day';

drop index app.sales_event_id_channel_created_at_id_idx;
create index sales_event_in_order on app.sales (event_id, channel, (withdrawn_at is null), created_at, id);

-- Daily totals only: no anonymous ID, address or time of day is kept.
create table event_counts (
  day date not null,
  name text not null,
  properties jsonb not null,
  count bigint not null,
  primary key (day, name, properties)
);

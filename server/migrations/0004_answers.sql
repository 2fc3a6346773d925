-- period is a UTC month (YYYY-MM) for a reader's quota, and a UTC date for the daily cap.
create table answer_counts (
  quota_key text not null,
  period text not null,
  count integer not null,
  primary key (quota_key, period)
);

-- One row per model call in progress. A crashed instance's rows lapse at expires_at.
create table answer_reservations (
  id uuid primary key default gen_random_uuid(),
  quota_key text not null,
  month text not null,
  day text not null,
  expires_at timestamptz not null
);

create table subscriptions (
  -- SHA-256 of store and reference: a purchase token can be too long to index.
  id text primary key,
  store text not null check (store in ('appStore', 'googlePlay')),
  reference text not null,
  -- Shared by the purchases of one subscription, so that a plan switch keeps its answer count.
  quota_key text not null,
  plan text check (plan in ('monthly', 'yearly')),
  expires_at timestamptz,
  is_trial boolean not null,
  renewal_plan text check (renewal_plan in ('monthly', 'yearly')),
  is_superseded boolean not null default false,
  checked_at timestamptz not null,
  refresh_at timestamptz not null,
  check ((plan is null) = (expires_at is null)),
  check (plan is null or not is_superseded)
);

create table subscription_links (
  anonymous_id_hash text not null,
  subscription_id text not null references subscriptions on delete cascade,
  primary key (anonymous_id_hash, subscription_id)
);
create index on subscription_links (subscription_id);

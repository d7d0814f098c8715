create table handover (
  code text primary key,
  -- Text, because jsonb refuses a NUL in a string.
  payload text not null,
  -- False where the POST named no files, so that any may follow.
  files_declared boolean not null,
  -- Of the payload and the files that have arrived.
  stored_bytes bigint not null,
  created_at timestamptz not null default now(),
  expires_at timestamptz not null default now() + interval '168 hours'
);

create table handover_file (
  code text not null references handover on delete cascade,
  name text not null,
  size integer not null,
  sha256 text not null,
  arrived boolean not null default false,
  primary key (code, name)
);
create index handover_file_awaited on handover_file (code) where not arrived;

-- The one definition of "not expired", by the database's clock. An unfinished handover has a day.
create view valid_handover as
select * from handover
where expires_at > now()
  and (created_at > now() - interval '24 hours'
    or not exists (select from handover_file where code = handover.code and not arrived));

-- In the shape that rate-limiter-flexible asks for.
create table rate_limit (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

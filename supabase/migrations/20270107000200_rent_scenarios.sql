create table public.rent_scenarios (
  id uuid primary key,
  user_id uuid not null references public.profiles on delete cascade,
  name text not null check (char_length(name) <= 60 and name ~ '\S'),
  rx_revenue bigint not null default 0 check (rx_revenue between 0 and 1e11),
  otc_revenue bigint not null default 0 check (otc_revenue between 0 and 1e11),
  margin_pct numeric(7, 4) not null default 0 check (margin_pct between 0 and 100),
  rent bigint not null default 0 check (rent between 0 and 1e11),
  maintenance bigint not null default 0 check (maintenance between 0 and 1e11),
  deposit bigint not null default 0 check (deposit between 0 and 1e11),
  key_money bigint not null default 0 check (key_money between 0 and 1e11),
  loan_amount bigint not null default 0 check (loan_amount between 0 and 1e11),
  loan_rate_pct numeric(7, 4) not null default 0 check (loan_rate_pct between 0 and 100),
  labor bigint not null default 0 check (labor between 0 and 1e11),
  other bigint not null default 0 check (other between 0 and 1e11),
  amort_months integer not null default 0 check (amort_months between 0 and 240),
  -- No foreign key: a copy may arrive before its source.
  source_id uuid,
  updated_at timestamptz(3) not null default now() check (isfinite(updated_at)),
  -- A deleted row stays as a mark, or another device would bring it back.
  deleted_at timestamptz(3) check (isfinite(deleted_at)),
  unique (user_id, id)
);

alter table public.rent_scenarios enable row level security;
revoke all on public.rent_scenarios from anon, authenticated;
grant select, insert, update on public.rent_scenarios to authenticated;

create policy "Members own their scenarios" on public.rent_scenarios
  for all to authenticated
  using (user_id = (select auth.uid())) with check (user_id = (select auth.uid()));

-- For any table that devices stamp. One wrong clock would otherwise win for ever.
create function private.refuse_future_stamp() returns trigger
language plpgsql set search_path = '' as $$
begin
  if new.updated_at > now() + interval '5 minutes' then
    raise exception 'updated_at is ahead of the server''s clock' using errcode = 'datetime_field_overflow';
  end if;
  return new;
end $$;

create trigger refuse_future_stamp before insert or update on public.rent_scenarios
  for each row execute function private.refuse_future_stamp();

-- Returning the old row puts the winner into the reply, where the device adopts it.
create function private.keep_later_edit() returns trigger
language plpgsql set search_path = '' as $$
begin
  if new.updated_at <= old.updated_at then
    return old;
  end if;
  return new;
end $$;

create trigger keep_later_edit before update on public.rent_scenarios
  for each row execute function private.keep_later_edit();

create function public.server_time() returns timestamptz
language sql stable set search_path = '' as $$ select now() $$;

revoke all on function private.refuse_future_stamp, private.keep_later_edit, public.server_time
  from public, anon, authenticated;
grant execute on function public.server_time to authenticated;

-- When each member last had photos counted. Instances of the function share no memory, so the limit lives here.
create table private.count_turns (
  user_id uuid primary key references auth.users on delete cascade,
  -- The latest first.
  taken_at timestamptz[] not null
);

alter table private.count_turns enable row level security;
revoke all on private.count_turns from public, anon, authenticated;

-- One statement, so the row's lock settles calls that race. The minute slides: a fixed window would let twice
-- the limit through around its end. A refused call takes no turn.
create function public.take_count_turn(member uuid, per_minute int) returns boolean
language sql security definer set search_path = '' as $$
  with taken as (
    insert into private.count_turns as turns (user_id, taken_at) values (member, array[now()])
    on conflict (user_id) do update set taken_at = (now() || turns.taken_at)[1:per_minute]
    where coalesce(turns.taken_at[per_minute] <= now() - interval '1 minute', true)
    returning 1
  )
  select exists (select from taken)
$$;

revoke all on function public.take_count_turn from public, anon, authenticated;
grant execute on function public.take_count_turn to service_role;

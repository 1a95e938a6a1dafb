create type public.site_type as enum ('clinic_building', 'street', 'hospital_gate');
create type public.consultation_status as enum ('open', 'assigned', 'answered', 'closed');

create table public.consultations (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references public.profiles on delete cascade,
  advisor_id uuid references public.profiles on delete set null,
  region text not null check (char_length(region) <= 60 and region ~ '\S'),
  site_type public.site_type not null,
  budget bigint not null check (budget between 0 and 1e11),
  question text not null check (char_length(question) <= 2000 and question ~ '\S'),
  scenario_id uuid,
  -- The linked scenario's name and figures as they were sent. An advisor cannot read the original.
  scenario jsonb,
  status public.consultation_status not null default 'open',
  created_at timestamptz(3) not null default now(),
  closed_at timestamptz(3),
  -- Since when the member has been waiting for a reply, if they are.
  waiting_since timestamptz(3) default now(),
  -- Messages are numbered from 1. The question counts as 0, so a new advisor has read up to -1.
  last_number integer not null default 0,
  member_read integer not null default 0,
  advisor_read integer not null default -1,
  -- Goes up when a device's copy needs more than the new messages: another advisor, or erased messages.
  revision integer not null default 0,
  constraint advisor_is_not_the_asker check (advisor_id <> user_id),
  foreign key (user_id, scenario_id) references public.rent_scenarios (user_id, id) on delete set null (scenario_id)
);
create index on public.consultations (user_id, scenario_id);
create index on public.consultations (advisor_id);

create table public.messages (
  id uuid primary key default gen_random_uuid(),
  consultation_id uuid not null references public.consultations on delete cascade,
  sender_id uuid not null references public.profiles on delete cascade,
  number integer not null,
  body text not null check (char_length(body) <= 2000 and body ~ '\S'),
  created_at timestamptz(3) not null default now(),
  unique (consultation_id, number)
);
create index on public.messages (sender_id);

alter table public.consultations enable row level security;
alter table public.messages enable row level security;
revoke all on public.consultations, public.messages from anon, authenticated;
grant select, insert (id, user_id, region, site_type, budget, question, scenario_id)
  on public.consultations to authenticated;
grant select, insert (id, consultation_id, sender_id, body) on public.messages to authenticated;

create policy "The two parties read a consultation" on public.consultations
  for select to authenticated using (user_id = (select auth.uid()) or advisor_id = (select auth.uid()));
create policy "Members ask in their own name" on public.consultations
  for insert to authenticated with check (user_id = (select auth.uid()));

-- A scalar subquery is always one look-up by key. `exists` may be planned as a scan of consultations.
create policy "The two parties read its messages" on public.messages
  for select to authenticated using ((select true from public.consultations where id = consultation_id));
create policy "The two parties write in their own names" on public.messages
  for insert to authenticated
  with check (sender_id = (select auth.uid()) and (select true from public.consultations where id = consultation_id));

-- Runs with the member's rights, so it finds none but their own scenarios.
create function private.copy_scenario() returns trigger
language plpgsql set search_path = '' as $$
begin
  select to_jsonb(linked) - '{id,user_id,source_id,updated_at,deleted_at}'::text[] into new.scenario
  from public.rent_scenarios linked
  where id = new.scenario_id and user_id = new.user_id and deleted_at is null;
  if not found then
    raise exception 'The member has no such scenario' using errcode = 'foreign_key_violation';
  end if;
  return new;
end $$;

create trigger copy_scenario before insert on public.consultations
  for each row when (new.scenario_id is not null) execute function private.copy_scenario();

create function private.hand_over() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if new.advisor_id is not distinct from old.advisor_id then
    return new;
  end if;
  if new.advisor_id is not null then
    if old.status = 'closed' then
      raise exception 'A closed consultation takes no new advisor' using errcode = 'check_violation';
    end if;
    if not exists (select from public.profiles where id = new.advisor_id and role = 'advisor') then
      raise exception 'This member is not an advisor' using errcode = 'check_violation';
    end if;
  end if;
  if new.status <> 'closed' then
    new.status := case when new.advisor_id is null then 'open' else 'assigned' end;
  end if;
  new.advisor_read := -1;
  new.revision := new.revision + 1;
  return new;
end $$;

create trigger hand_over before insert or update of advisor_id on public.consultations
  for each row execute function private.hand_over();

create function private.stamp_status() returns trigger
language plpgsql set search_path = '' as $$
begin
  if old.status = 'closed' then
    raise exception 'A closed consultation stays closed' using errcode = 'check_violation';
  end if;
  new.closed_at := case when new.status = 'closed' then now() end;
  new.waiting_since := case when new.status in ('open', 'assigned') then coalesce(new.waiting_since, now()) end;
  return new;
end $$;

-- Triggers run in the order of their names, so this one sees the status that `hand_over` set.
create trigger stamp_status before update on public.consultations
  for each row when (new.status <> old.status) execute function private.stamp_status();

-- The update locks the thread until the message commits. That settles a race with closing or a
-- change of advisor, and numbers become visible in order, so a poll by number skips nothing.
create function private.number_message() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.consultations
  set last_number = last_number + 1,
    status = case
      when status in ('open', 'closed') then status
      when new.sender_id = advisor_id then 'answered'
      else 'assigned'
    end
  where id = new.consultation_id and new.sender_id in (user_id, advisor_id)
  returning last_number into new.number;
  if not found then
    raise exception 'The sender is no party to this consultation' using errcode = 'insufficient_privilege';
  end if;
  new.created_at := clock_timestamp();
  return new;
end $$;

create trigger number_message before insert on public.messages
  for each row execute function private.number_message();

-- The API answers the code PT423 with HTTP 423, Locked.
create function private.refuse_closed_thread() returns trigger
language plpgsql set search_path = '' as $$
begin
  if (select status from public.consultations where id = new.consultation_id) = 'closed' then
    raise exception 'This consultation is closed' using errcode = 'PT423';
  end if;
  return null;
end $$;

-- After the insert, so that the retry of a message that got in before the closing hears "duplicate".
create trigger refuse_closed_thread after insert on public.messages
  for each row execute function private.refuse_closed_thread();

create function private.note_erased_messages() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.consultations set revision = revision + 1 where id in (select consultation_id from erased);
  return null;
end $$;

create trigger note_erased_messages after delete on public.messages
  referencing old table as erased for each statement execute function private.note_erased_messages();

create function public.close_consultation(consultation_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  update public.consultations set status = 'closed' where id = consultation_id and advisor_id = auth.uid();
  if not found then
    raise exception 'Only its advisor closes a consultation' using errcode = 'insufficient_privilege';
  end if;
end $$;

-- The mark is kept here so that a user's devices agree. It never moves back.
create function public.mark_read(consultation_id uuid, up_to integer) returns void
language sql strict security definer set search_path = '' as $$
  update public.consultations set member_read = least(up_to, last_number)
  where id = consultation_id and user_id = auth.uid() and member_read < up_to;
  update public.consultations set advisor_read = least(up_to, last_number)
  where id = consultation_id and advisor_id = auth.uid() and advisor_read < up_to;
$$;

-- All that one party learns of the other's profile.
create function public.other_party_name(consultation_id uuid) returns text
language sql stable security definer set search_path = '' as $$
  select display_name from public.profiles
  where id = (
    select case auth.uid() when user_id then advisor_id when advisor_id then user_id end
    from public.consultations where id = consultation_id
  )
$$;

revoke all on function private.copy_scenario, private.hand_over, private.stamp_status, private.number_message,
  private.refuse_closed_thread, private.note_erased_messages,
  public.close_consultation, public.mark_read, public.other_party_name
  from public, anon, authenticated;
grant execute on function public.close_consultation, public.mark_read, public.other_party_name to authenticated;

-- Consultations as the signed-in party sees them.
create view public.my_consultations with (security_invoker) as
select thread.id, user_id, advisor_id, region, site_type, budget, question, scenario_id, scenario, status,
  thread.created_at, closed_at, waiting_since, revision,
  public.other_party_name(thread.id) as other_name,
  left(coalesce(latest.body, question), 120) as last_text,
  coalesce(latest.sender_id, user_id) as last_sender_id,
  coalesce(latest.created_at, thread.created_at) as last_at,
  coalesce(latest.number, 0) as last_number,
  mark.read as read_up_to,
  (mark.read < 0)::integer + (
    -- The app shows no more than "99+".
    select count(*)::integer from (
      select from public.messages
      where consultation_id = thread.id and number > mark.read and sender_id <> (select auth.uid())
      order by number limit 100
    ) unread
  ) as unread
from public.consultations thread
cross join lateral (
  select case when user_id = (select auth.uid()) then member_read else advisor_read end as read
) mark
left join lateral (
  select body, sender_id, created_at, number from public.messages
  where consultation_id = thread.id order by number desc limit 1
) latest on true;

revoke all on public.my_consultations from anon, authenticated;
grant select on public.my_consultations to authenticated;

create view admin.unassigned_consultations as
select consultations.id, waiting_since, users.email, display_name, region, site_type, budget, question
from public.consultations
join public.profiles on profiles.id = user_id
join auth.users on users.id = user_id
where advisor_id is null and status = 'open'
order by waiting_since;

create view admin.advisor_load as
select users.email, display_name,
  count(*) filter (where status = 'assigned') as waiting,
  count(*) filter (where status = 'answered') as answered,
  count(*) filter (where status = 'closed') as closed,
  min(waiting_since) filter (where status = 'assigned') as longest_wait_since
from public.profiles
join auth.users using (id)
left join public.consultations on advisor_id = profiles.id
where profiles.role = 'advisor'
group by users.email, profiles.id
order by waiting, answered;

create view admin.role_requests as
select users.email, display_name, profiles.created_at as joined_at
from public.profiles join auth.users using (id)
where profiles.role = 'pharmacist' and requested_role = 'advisor'
order by joined_at;
